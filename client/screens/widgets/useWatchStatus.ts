import { useEffect, useState } from "react";

import { useServices } from "@/hooks/useServices";
import type { WatchStatus } from "@/lib/widgets/types";

/** `null` until the bridge has answered. */
export function useWatchStatus(): WatchStatus | null {
  const { widgetBridge } = useServices();
  const [status, setStatus] = useState<WatchStatus | null>(null);
  useEffect(() => {
    void widgetBridge.getWatchStatus().then(setStatus);
    return widgetBridge.onWatchStatusChange(setStatus);
  }, [widgetBridge]);
  return status;
}
