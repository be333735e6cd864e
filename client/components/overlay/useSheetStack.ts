import { use, useEffect, useEffectEvent, useId } from "react";
import { BackHandler } from "react-native";

import { SheetStackContext } from "@/components/overlay/overlayContexts";

/** Keeps a sheet on the stack while it is mounted, and returns whether it is topmost and so takes Android's back button. */
export function useSheetStack(onClose: () => void): boolean {
  const stack = use(SheetStackContext);
  if (!stack) {
    throw new Error("Sheet requires an OverlayProvider ancestor");
  }
  const { sheetIds, setSheetIds } = stack;
  const sheetId = useId();
  const isTopmost = sheetIds.at(-1) === sheetId;
  const requestClose = useEffectEvent(onClose);

  useEffect(() => {
    setSheetIds((ids) => [...ids, sheetId]);
    return () => setSheetIds((ids) => ids.filter((id) => id !== sheetId));
  }, [sheetId, setSheetIds]);

  useEffect(() => {
    if (!isTopmost) {
      return;
    }
    const subscription = BackHandler.addEventListener(
      "hardwareBackPress",
      () => {
        requestClose();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isTopmost]);

  return isTopmost;
}
