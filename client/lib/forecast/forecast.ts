import { listIntervals } from "@/lib/insights/intervals";
import {
  computeMean,
  computePercentile,
  computeSampleStandardDeviation,
} from "@/lib/insights/statistics";
import { DAY_MS } from "@/lib/time/durations";

export const FORECAST_MIN_ENTRY_COUNT = 5;
export const FORECAST_WINDOW_MS = 90 * DAY_MS;
const OUTLIER_PERCENTILE = 0.9;

export interface Forecast {
  expectedAt: number;
  standardDeviationMs: number;
}

/** Returns the `times` of the 90 days before `now`. */
export function selectForecastWindow(
  times: readonly number[],
  now: number,
): number[] {
  return times.filter((time) => time >= now - FORECAST_WINDOW_MS);
}

/**
 * Estimates the next entry as the last one plus the mean interval, ignoring intervals above the 90th percentile.
 * `times` are sorted oldest first. Returns null below five entries in the 90 days before `now`.
 */
export function computeForecast(
  times: readonly number[],
  now: number,
): Forecast | null {
  const recentTimes = selectForecastWindow(times, now);
  const lastTime = recentTimes.at(-1);
  if (lastTime === undefined || recentTimes.length < FORECAST_MIN_ENTRY_COUNT)
    return null;

  const intervals = listIntervals(recentTimes);
  const threshold = computePercentile(intervals, OUTLIER_PERCENTILE);
  const typicalIntervals = intervals.filter(
    (interval) => interval <= threshold,
  );
  return {
    expectedAt: lastTime + Math.round(computeMean(typicalIntervals)),
    standardDeviationMs: computeSampleStandardDeviation(typicalIntervals),
  };
}
