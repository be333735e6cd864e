import { useState } from "react";

import { useSyncState } from "@/hooks/useSyncState";

/** How often the current nest has been replaced. Learning the first one does not count. */
export function useNestSwitchCount(): number {
  const nestId = useSyncState((state) => state.currentNestId);
  const [last, setLast] = useState({ nestId, switchCount: 0 });
  if (nestId !== last.nestId)
    setLast({
      nestId,
      switchCount: last.switchCount + (last.nestId === null ? 0 : 1),
    });
  return last.switchCount;
}
