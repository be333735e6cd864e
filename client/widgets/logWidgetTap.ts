import { openURL } from "expo-linking";

import {
  buildLogUrl,
  getQuickLogAction,
  isRepeatedTap,
} from "@/lib/widgets/quickLog";
import type {
  PinnedTracker,
  WidgetSnapshot,
  WidgetState,
} from "@/lib/widgets/types";
import type { SyncEngine } from "@/sync/SyncEngine";
import { tolerateFailure } from "@/sync/tolerateFailure";

/** Android ends the task after 30 s, and the tap is not stored until the refresh has ended. */
const REFRESH_TIMEOUT_MS = 4_000;

interface WidgetTap {
  trackerId: string;
  time: number;
}

function findTarget(
  state: WidgetState,
  trackerId: string,
): { snapshot: WidgetSnapshot; pinned: PinnedTracker } | undefined {
  if (state.status !== "ready") return undefined;
  const { snapshot } = state;
  const pinned = snapshot.pinnedTrackers.find(
    ({ tracker }) => tracker.id === trackerId,
  );
  return pinned && { snapshot, pinned };
}

function refreshNest(engine: SyncEngine, nestId: string): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, REFRESH_TIMEOUT_MS);
    void engine.syncNest(nestId).then(() => {
      clearTimeout(timer);
      resolve();
    });
  });
}

/**
 * Stores a completion in the outbox, or opens the app where the user has to decide.
 * A tracker with a minimum interval is refreshed first, since another member may
 * have logged it after the widget was drawn.
 */
export async function logWidgetTap(
  { trackerId, time }: WidgetTap,
  engine: SyncEngine,
  getState: () => WidgetState,
): Promise<void> {
  const cached = findTarget(getState(), trackerId);
  if (cached && isRepeatedTap(cached.snapshot, cached.pinned, time)) return;
  if (cached?.pinned.tracker.minIntervalMinutes)
    await refreshNest(engine, cached.snapshot.nest.id);

  const target = findTarget(getState(), trackerId);
  if (
    target &&
    getQuickLogAction(target.snapshot, target.pinned, time) === "log"
  ) {
    await engine.entries.createEntries(target.snapshot.nest.id, [
      { trackerId, loggedAt: new Date(time).toISOString() },
    ]);
  } else {
    await tolerateFailure("open the app", openURL(buildLogUrl(trackerId)));
  }
}
