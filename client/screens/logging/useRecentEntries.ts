import { useEntryLabels } from "@/hooks/useEntryLabels";
import { useSession } from "@/hooks/useSession";
import type { RecentEntry } from "@/screens/logging/useDuplicateText";
import type { IntervalConflict } from "@/stores/loggingStore";

/** Gives `conflicts` the names of the current nest. */
export function useRecentEntries(
  conflicts: readonly IntervalConflict[],
): RecentEntry[] {
  const { user } = useSession();
  const { getAuthorName, getTrackerTitle } = useEntryLabels();

  return conflicts.map(({ tracker, entry }) => ({
    tracker,
    trackerTitle: getTrackerTitle(tracker),
    authorName: entry.authorUserId === user.id ? null : getAuthorName(entry),
    occurredAt: entry.occurredAt,
  }));
}
