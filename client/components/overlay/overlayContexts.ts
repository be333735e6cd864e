import { createContext, type Dispatch, type SetStateAction } from "react";

import type { ToastOptions } from "@/hooks/useToast";

export const ActiveToastContext = createContext<ToastOptions | null>(null);

/** Sets the distance between the toast and the bottom of the window. */
export const SetToastOffsetContext = createContext<
  ((offset: number) => void) | null
>(null);

interface SheetStack {
  /** Open sheets, the topmost last. */
  sheetIds: string[];
  setSheetIds: Dispatch<SetStateAction<string[]>>;
}

export const SheetStackContext = createContext<SheetStack | null>(null);
