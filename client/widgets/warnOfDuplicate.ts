import { buildEntryUrl, findPinnedTracker } from "@/lib/widgets/quickLog";
import type { WidgetState } from "@/lib/widgets/types";
import type { SyncEngine } from "@/sync/SyncEngine";
import { openApp } from "@/widgets/openApp";

/**
 * Refreshes the nest after a tap on a tracker with a minimum interval. If another member
 * logged it after the tile was drawn, opens the app on the later of the two entries.
 */
export async function warnOfDuplicate(
  trackerId: string,
  engine: SyncEngine,
  getState: () => WidgetState,
): Promise<void> {
  const state = getState();
  if (state.status !== "ready") return;
  if (!findPinnedTracker(state, trackerId)?.tracker.minIntervalMinutes) return;

  await engine.syncNest(state.snapshot.nest.id);
  const pinned = findPinnedTracker(getState(), trackerId);
  if (pinned?.conflictingEntry && pinned.lastDoneEntry)
    await openApp(buildEntryUrl(pinned.lastDoneEntry.id));
}
