import { type RefObject, useEffect, useEffectEvent, useId } from "react";
import { BackHandler, type Text } from "react-native";

import { SheetStackContext } from "@/components/overlay/overlayContexts";
import { useRequiredContext } from "@/hooks/contexts";
import { useServices } from "@/hooks/useServices";

/** Longer than the entrance animation, since a screen reader ignores a view that is off screen. */
const FOCUS_DELAY_MS = 300;

/**
 * Keeps a sheet on the stack while it is mounted, and returns whether it is topmost. The topmost
 * sheet takes Android's back button, and the screen reader's cursor moves to its `titleRef`.
 */
export function useSheetStack(
  onClose: () => void,
  titleRef: RefObject<Text | null>,
): boolean {
  const { accessibility } = useServices();
  const { sheetIds, setSheetIds } = useRequiredContext(
    SheetStackContext,
    "SheetStackContext",
  );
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

  useEffect(() => {
    if (!isTopmost) {
      return;
    }
    const timer = setTimeout(() => {
      if (titleRef.current) accessibility.focusView(titleRef.current);
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [accessibility, isTopmost, titleRef]);

  return isTopmost;
}
