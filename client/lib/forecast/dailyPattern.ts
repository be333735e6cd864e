import {
  estimateFromPattern,
  listOccurrences,
} from "@/lib/forecast/patternEstimate";
import { measureEstimateErrors } from "@/lib/forecast/walkForward";
import { computeMean } from "@/lib/insights/statistics";
import { MINUTE_MS } from "@/lib/time/durations";

const EVALUATED_ENTRY_COUNT = 30;
const MIN_COMPARISON_COUNT = 8;
const MIN_MEAN_GAIN_MS = 10 * MINUTE_MS;
/** The one-sided 5% critical value of the standard normal distribution. */
const SIGN_TEST_CRITICAL_VALUE = 1.645;

/**
 * Returns when the entry after `times` (oldest first) usually occurs, or null unless that estimate has been
 * clearly more accurate than the forecast over the last 30 entries.
 */
export function computeDailyPattern(
  times: readonly number[],
  timeZone: string,
): number | null {
  const gains = measureEstimateErrors(
    times,
    timeZone,
    EVALUATED_ENTRY_COUNT,
  ).map((errors) => errors.forecastErrorMs - errors.patternErrorMs);
  return isClearlyMoreAccurate(gains)
    ? estimateFromPattern(listOccurrences(times, timeZone), timeZone)
    : null;
}

/** The pattern must win more often than chance explains (a sign test), and by enough to notice. */
function isClearlyMoreAccurate(gainsMs: readonly number[]): boolean {
  if (gainsMs.length < MIN_COMPARISON_COUNT) return false;
  const winCount = gainsMs.filter((gain) => gain > 0).length;
  const zScore = (2 * winCount - gainsMs.length) / Math.sqrt(gainsMs.length);
  return (
    zScore >= SIGN_TEST_CRITICAL_VALUE &&
    computeMean(gainsMs) >= MIN_MEAN_GAIN_MS
  );
}
