import { findConflictingEntry } from "@/lib/entries/duplicates";
import { isNestReadOnly } from "@/lib/nestAccess";
import type {
  PinnedTracker,
  WidgetSnapshot,
  WidgetState,
} from "@/lib/widgets/types";

export const QUICK_LOG_TRACKER_COUNT = 4;
/** A widget redraws slowly, so a second tap within this time is taken as a repeat of the first. */
const REPEATED_TAP_WINDOW_MS = 10_000;

/** Inside the minimum interval a tile offers `confirmInApp`, or `reviewDuplicate` once it holds two entries. */
export type QuickLogAction =
  "log" | "confirmInApp" | "reviewDuplicate" | "readOnly";

export function findPinnedTracker(
  state: WidgetState,
  trackerId: string,
): PinnedTracker | undefined {
  if (state.status !== "ready") return undefined;
  return state.snapshot.pinnedTrackers.find(
    ({ tracker }) => tracker.id === trackerId,
  );
}

export function selectQuickLogTrackers(
  snapshot: WidgetSnapshot,
): PinnedTracker[] {
  return snapshot.pinnedTrackers
    .filter(({ tracker }) => tracker.kind === "completion")
    .slice(0, QUICK_LOG_TRACKER_COUNT);
}

export function getQuickLogAction(
  { nest }: WidgetSnapshot,
  { tracker, lastDoneEntry, conflictingEntry }: PinnedTracker,
  now: number,
): QuickLogAction {
  if (isNestReadOnly(nest, now)) return "readOnly";
  const recentEntry = findConflictingEntry(
    tracker,
    lastDoneEntry ? [lastDoneEntry] : [],
    { occurredAt: new Date(now).toISOString() },
  );
  if (!recentEntry) return "log";
  return conflictingEntry ? "reviewDuplicate" : "confirmInApp";
}

export function isRepeatedTap(
  { user }: WidgetSnapshot,
  { lastEntry }: PinnedTracker,
  now: number,
): boolean {
  return (
    lastEntry?.authorUserId === user.id &&
    Math.abs(now - Date.parse(lastEntry.occurredAt)) < REPEATED_TAP_WINDOW_MS
  );
}

export function buildLogUrl(trackerId: string): string {
  return `tended://log/${trackerId}`;
}

export function buildEntryUrl(entryId: string): string {
  return `tended://entries/${entryId}`;
}
