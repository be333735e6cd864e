import type { ReactNode } from "react";

import { OverlayPortal } from "@/components/overlay/OverlayPortal";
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
  if (!visible) return null;
  return (
    <OverlayPortal title={panelProps.title}>
      <SheetPanel {...panelProps} />
    </OverlayPortal>
  );
}
