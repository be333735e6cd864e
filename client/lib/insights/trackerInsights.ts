import type { Entry } from "@/api/types";
import {
  type AuthorShare,
  computeAuthorShares,
} from "@/lib/insights/authorShares";
import { computeDayBuckets, type DayBucket } from "@/lib/insights/dayBuckets";
import { computeHourCounts } from "@/lib/insights/hourCounts";
import {
  type IntervalSummary,
  summarizeIntervals,
} from "@/lib/insights/intervals";
import {
  listOccurrenceTimes,
  selectEntriesInRange,
} from "@/lib/insights/selectEntries";
import { computeTotals, type Totals } from "@/lib/insights/totals";
import type { DayRange } from "@/lib/time/dayRange";

export interface TrackerInsights {
  days: DayBucket[];
  totals: Totals;
  intervals: IntervalSummary | null;
  authorShares: AuthorShare[];
  hourCounts: number[];
}

/** Summarizes one tracker's `entries`, sorted newest first, over `range` in `timeZone`. */
export function computeTrackerInsights(
  entries: readonly Entry[],
  range: DayRange,
  timeZone: string,
): TrackerInsights {
  const entriesInRange = selectEntriesInRange(entries, range, timeZone);
  const times = listOccurrenceTimes(entriesInRange);
  return {
    days: computeDayBuckets(entriesInRange, range, timeZone),
    totals: computeTotals(entriesInRange),
    intervals: summarizeIntervals(times),
    authorShares: computeAuthorShares(entriesInRange),
    hourCounts: computeHourCounts(times, timeZone),
  };
}
