import { createContext, use } from "react";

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
  const controls = use(ToastControlsContext);
  if (!controls) {
    throw new Error("useToast requires an OverlayProvider ancestor");
  }
  return controls;
}
