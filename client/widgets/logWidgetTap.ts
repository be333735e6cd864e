import { isNestReadOnly } from "@/lib/nestAccess";
import { findPinnedTracker, isRepeatedTap } from "@/lib/widgets/quickLog";
import type { WidgetState } from "@/lib/widgets/types";
import type { SyncEngine } from "@/sync/SyncEngine";

interface WidgetTap {
  trackerId: string;
  /**
   * Chosen when the tile was drawn. Android repeats a task whose process was killed,
   * and the same id makes that repeat a no-op. Absent on a tile that an earlier version drew.
   */
  entryId?: string;
  time: number;
}

/** `unavailable`: the nest is read-only or the tracker is no longer pinned. */
type TapOutcome = "stored" | "repeated" | "unavailable";

/** Stores a completion in the outbox, without waiting for the network. */
export async function logWidgetTap(
  { trackerId, entryId, time }: WidgetTap,
  engine: SyncEngine,
  state: WidgetState,
): Promise<TapOutcome> {
  if (state.status !== "ready") return "unavailable";
  const { snapshot } = state;
  const pinned = findPinnedTracker(state, trackerId);
  if (!pinned || isNestReadOnly(snapshot.nest, time)) return "unavailable";
  if (isRepeatedTap(snapshot, pinned, time)) return "repeated";

  await engine.entries.createEntries(snapshot.nest.id, [
    { id: entryId, trackerId, loggedAt: new Date(time).toISOString() },
  ]);
  return "stored";
}
