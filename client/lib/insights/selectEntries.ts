import type { Entry } from "@/api/types";
import { type DayRange, getRangeBounds } from "@/lib/time/dayRange";

/** Returns the entries that occurred within `range` in `timeZone` and are not deleted, in their input order. */
export function selectEntriesInRange(
  entries: readonly Entry[],
  range: DayRange,
  timeZone: string,
): Entry[] {
  const { from, before } = getRangeBounds(range, timeZone);
  return entries.filter((entry) => {
    const time = Date.parse(entry.occurredAt);
    return entry.deletedAt === null && time >= from && time < before;
  });
}

/** Groups `entries` by `trackerId`, each group in its input order. */
export function groupEntriesByTracker<Item extends Entry>(
  entries: readonly Item[],
): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const entry of entries) {
    const group = groups.get(entry.trackerId);
    if (group) {
      group.push(entry);
    } else {
      groups.set(entry.trackerId, [entry]);
    }
  }
  return groups;
}

/** Returns the `occurredAt` of entries sorted newest first as epoch milliseconds, oldest first. */
export function listOccurrenceTimes(entries: readonly Entry[]): number[] {
  return entries.map((entry) => Date.parse(entry.occurredAt)).reverse();
}
