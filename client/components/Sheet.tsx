import { Portal } from "@gorhom/portal";
import { type ReactNode, useEffect, useId } from "react";
import { Keyboard } from "react-native";

import {
  SheetPanel,
  type SheetPanelProps,
} from "@/components/overlay/SheetPanel";

interface SheetProps extends SheetPanelProps {
  /** Mounting and unmounting the sheet opens and closes it too. */
  visible?: boolean;
}

export function Sheet({
  visible = true,
  ...panelProps
}: SheetProps): ReactNode {
  // The portal host renders its nodes as an array, so stacked sheets need keys to keep their state.
  const key = useId();

  useEffect(() => {
    if (visible) {
      Keyboard.dismiss();
    }
  }, [visible]);

  if (!visible) {
    return null;
  }
  return (
    <Portal>
      <SheetPanel key={key} {...panelProps} />
    </Portal>
  );
}
