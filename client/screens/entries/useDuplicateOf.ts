import type { Entry } from "@/api/types";
import { useSyncState } from "@/hooks/useSyncState";
import { findConflictingEntry } from "@/lib/entries/duplicates";
import { useEntryTracker } from "@/screens/entries/useEntryTracker";
import { selectEntryView } from "@/stores/nestView";

/** The entry that makes `entry` a possible duplicate, if there is one. */
export function useDuplicateOf(entry: Entry): Entry | undefined {
  const tracker = useEntryTracker(entry);
  return useSyncState((state) => {
    const entries = selectEntryView(
      state,
      entry.nestId,
    )?.entriesByTrackerId.get(entry.trackerId);
    return entries && findConflictingEntry(tracker, entries, entry);
  });
}
