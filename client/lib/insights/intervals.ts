import { computeMean } from "@/lib/insights/statistics";

export interface IntervalSummary {
  meanIntervalMs: number;
  longestGapMs: number;
}

/** Returns the elapsed time between each pair of consecutive `times`, which are sorted oldest first. */
export function listIntervals(times: readonly number[]): number[] {
  const intervals: number[] = [];
  let previousTime: number | undefined;
  for (const time of times) {
    if (previousTime !== undefined) intervals.push(time - previousTime);
    previousTime = time;
  }
  return intervals;
}

/** Returns null when there are fewer than two `times`. */
export function summarizeIntervals(
  times: readonly number[],
): IntervalSummary | null {
  const intervals = listIntervals(times);
  if (intervals.length === 0) return null;
  return {
    meanIntervalMs: computeMean(intervals),
    longestGapMs: intervals.reduce((longest, interval) =>
      Math.max(longest, interval),
    ),
  };
}
