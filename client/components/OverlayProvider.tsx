import { PortalProvider } from "@gorhom/portal";
import { type ReactNode, useState } from "react";

import { SheetStackContext } from "@/components/overlay/overlayContexts";
import { ScreenLayer } from "@/components/overlay/ScreenLayer";
import { ToastProvider } from "@/components/overlay/ToastProvider";

interface OverlayProviderProps {
  children: ReactNode;
}

/** Hosts sheets and toasts above `children`. Sheet content sees only the contexts outside this provider. */
export function OverlayProvider({ children }: OverlayProviderProps): ReactNode {
  const [sheetIds, setSheetIds] = useState<string[]>([]);
  return (
    <ToastProvider>
      <SheetStackContext value={{ sheetIds, setSheetIds }}>
        <PortalProvider>
          <ScreenLayer isCoveredBySheet={sheetIds.length > 0}>
            {children}
          </ScreenLayer>
        </PortalProvider>
      </SheetStackContext>
    </ToastProvider>
  );
}
