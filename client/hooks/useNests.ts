import type { Nest } from "@/api/types";
import { useSyncState } from "@/hooks/useSyncState";

/** The user's nests. A loaded nest's own snapshot is more recent than the list, so it takes precedence. */
export function useNests(): Nest[] {
  const nests = useSyncState((state) => state.nests);
  const cachedNests = useSyncState((state) => state.cachedNests);
  return (nests ?? []).map(
    (nest) => cachedNests[nest.id]?.metadata.nest ?? nest,
  );
}
