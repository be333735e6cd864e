import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { ActiveToastContext } from "@/components/overlay/overlayContexts";
import { UNDO_WINDOW_MS } from "@/constants/timing";
import { useServices } from "@/hooks/useServices";
import {
  type ToastControls,
  ToastControlsContext,
  type ToastOptions,
} from "@/hooks/useToast";

interface ToastProviderProps {
  children: ReactNode;
}

export function ToastProvider({ children }: ToastProviderProps): ReactNode {
  const { t } = useTranslation();
  const { accessibility } = useServices();
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const [controls] = useState<ToastControls>({
    // The copy restarts the timeout when the same options are shown again.
    showToast: (options) => setToast({ ...options }),
    hideToast: () => setToast(null),
  });

  useEffect(() => {
    if (!toast) return;
    const { message, action } = toast;
    accessibility.announceMessage(
      action
        ? t("toastWithAction", { message, action: action.label })
        : message,
    );
  }, [accessibility, t, toast]);

  useEffect(() => {
    if (!toast) return;
    const timer = accessibility
      .getTimeoutMs(UNDO_WINDOW_MS)
      .then((timeoutMs) => setTimeout(controls.hideToast, timeoutMs));
    return () => void timer.then(clearTimeout);
  }, [accessibility, controls, toast]);

  return (
    <ToastControlsContext value={controls}>
      <ActiveToastContext value={toast}>{children}</ActiveToastContext>
    </ToastControlsContext>
  );
}
