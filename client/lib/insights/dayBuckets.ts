import type { Entry } from "@/api/types";
import { computeTotals, type Totals } from "@/lib/insights/totals";
import { type DayRange, listDays } from "@/lib/time/dayRange";
import { type DayNumber, getZonedDay } from "@/lib/time/zonedDays";

export interface DayBucket extends Totals {
  day: DayNumber;
}

/** Returns one bucket for each day of `range`, oldest first. Entries outside `range` are ignored. */
export function computeDayBuckets(
  entries: readonly Entry[],
  range: DayRange,
  timeZone: string,
): DayBucket[] {
  const groups = listDays(range).map((day) => ({
    day,
    dayEntries: [] as Entry[],
  }));
  for (const entry of entries) {
    const day = getZonedDay(Date.parse(entry.occurredAt), timeZone);
    groups[day - range.firstDay]?.dayEntries.push(entry);
  }
  return groups.map(({ day, dayEntries }) =>
    Object.assign(computeTotals(dayEntries), { day }),
  );
}
