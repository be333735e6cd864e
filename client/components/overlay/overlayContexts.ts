import { createContext, type Dispatch, type SetStateAction } from "react";

import type { ToastOptions } from "@/hooks/useToast";

export const ActiveToastContext = createContext<ToastOptions | null>(null);

/** The distance from the bottom of the window that the toast occupies, or 0 without one. */
export const ToastClearanceContext = createContext(0);

interface SheetStack {
  /** Open sheets, the topmost last. */
  sheetIds: string[];
  setSheetIds: Dispatch<SetStateAction<string[]>>;
}

export const SheetStackContext = createContext<SheetStack | null>(null);
