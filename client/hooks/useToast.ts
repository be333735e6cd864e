import { createContext } from "react";

import { useRequiredContext } from "@/hooks/contexts";

export interface ToastOptions {
  message: string;
  tone?: "success" | "info" | "error";
  action?: { label: string; onPress: () => void };
}

export interface ToastControls {
  /** Replaces the current toast. It stays for `UNDO_WINDOW_MS`, or longer if accessibility settings ask for it. */
  showToast: (options: ToastOptions) => void;
  hideToast: () => void;
}

export const ToastControlsContext = createContext<ToastControls | null>(null);

export function useToast(): ToastControls {
  return useRequiredContext(ToastControlsContext, "ToastControlsContext");
}
