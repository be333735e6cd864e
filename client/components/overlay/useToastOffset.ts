import { use, useEffect } from "react";

import { SetToastOffsetContext } from "@/components/overlay/overlayContexts";
import { useIsScreenFocused } from "@/hooks/useIsScreenFocused";

/** Keeps the toast `offset` points above the bottom of the window while the calling screen is focused. */
export function useToastOffset(offset: number): void {
  const setToastOffset = use(SetToastOffsetContext);
  const isFocused = useIsScreenFocused();

  useEffect(() => {
    if (isFocused) setToastOffset?.(offset);
  }, [isFocused, offset, setToastOffset]);
}
