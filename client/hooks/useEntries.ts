import { useShallow } from "zustand/react/shallow";

import { useNest } from "@/hooks/useNest";
import { useSyncState } from "@/hooks/useSyncState";
import { selectEntryView, type EntryView } from "@/stores/nestView";
import type { LocalEntry } from "@/sync/types";

const NO_ENTRIES: readonly LocalEntry[] = [];
const EMPTY_VIEW: EntryView = {
  entries: NO_ENTRIES,
  entriesByTrackerId: new Map(),
  completeFrom: "",
};

/** The current nest's cached entries, with the outbox applied. */
export function useEntryView(): EntryView {
  const { nest } = useNest();
  return useSyncState((state) => selectEntryView(state, nest.id) ?? EMPTY_VIEW);
}

/** Newest first. The array keeps its identity while only other trackers' entries change. */
export function useTrackerEntries(trackerId: string): readonly LocalEntry[] {
  const { nest } = useNest();
  return useSyncState(
    useShallow(
      (state) =>
        selectEntryView(state, nest.id)?.entriesByTrackerId.get(trackerId) ??
        NO_ENTRIES,
    ),
  );
}
