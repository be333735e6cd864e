import type { Entry, Tracker } from "@/api/types";
import { MINUTE_MS } from "@/lib/time/durations";

type TimedEntry = Pick<Entry, "id" | "occurredAt" | "valueBool">;

interface Candidate {
  /** Set for a stored entry, which does not conflict with itself. */
  id?: string;
  occurredAt: string;
  valueBool?: boolean | null;
}

/**
 * Returns the latest of the tracker's `entries` (newest first) that is less than
 * its minimum interval before or after `candidate`. A "No" never conflicts.
 */
export function findConflictingEntry<Item extends TimedEntry>(
  { minIntervalMinutes }: Pick<Tracker, "minIntervalMinutes">,
  entries: readonly Item[],
  candidate: Candidate,
): Item | undefined {
  if (minIntervalMinutes === null || candidate.valueBool === false)
    return undefined;

  const time = Date.parse(candidate.occurredAt);
  const intervalMs = minIntervalMinutes * MINUTE_MS;
  const start = new Date(time - intervalMs).toISOString();
  const end = new Date(time + intervalMs).toISOString();
  const latest = entries.find(
    ({ id, occurredAt, valueBool }) =>
      occurredAt < end && valueBool !== false && id !== candidate.id,
  );
  return latest && latest.occurredAt > start ? latest : undefined;
}
