import { createContext, use } from "react";

export interface ToastOptions {
  message: string;
  tone?: "success" | "info" | "error";
  action?: { label: string; onPress: () => void };
}

export interface ToastControls {
  /** Shows a toast for five seconds, replacing the current one. */
  showToast: (options: ToastOptions) => void;
  hideToast: () => void;
}

export const ToastControlsContext = createContext<ToastControls | null>(null);

export function useToast(): ToastControls {
  const controls = use(ToastControlsContext);
  if (!controls) {
    throw new Error("useToast requires an OverlayProvider ancestor");
  }
  return controls;
}
