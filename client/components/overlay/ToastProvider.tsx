import { type ReactNode, useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";

import { ActiveToastContext } from "@/components/overlay/overlayContexts";
import {
  type ToastControls,
  ToastControlsContext,
  type ToastOptions,
} from "@/hooks/useToast";

interface ToastProviderProps {
  children: ReactNode;
}

const TOAST_DURATION_MS = 5000;

export function ToastProvider({ children }: ToastProviderProps): ReactNode {
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const [controls] = useState<ToastControls>({
    // The copy restarts the timeout when the same options are shown again.
    showToast: (options) => setToast({ ...options }),
    hideToast: () => setToast(null),
  });

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    <ToastControlsContext value={controls}>
      <ActiveToastContext value={toast}>{children}</ActiveToastContext>
    </ToastControlsContext>
  );
}
