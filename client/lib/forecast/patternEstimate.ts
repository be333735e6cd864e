import { FORECAST_WINDOW_MS } from "@/lib/forecast/forecast";
import { computeMean, computeMedian } from "@/lib/insights/statistics";
import { DAY_MS, MINUTE_MS } from "@/lib/time/durations";
import { getUtcOffset } from "@/lib/time/utcOffset";
import { getZonedTime } from "@/lib/time/zonedDays";

const CLOCK_TOLERANCE_MS = 90 * MINUTE_MS;
const RECENT_WINDOW_MS = 14 * DAY_MS;
const MIN_MATCH_COUNT = 5;

/** An instant, and the nest's clock reading at that instant as milliseconds since 1970-01-01 00:00. */
export interface Occurrence {
  time: number;
  clockTime: number;
}

/** A past interval that began at about the clock time of the last entry. */
interface Match {
  ageMs: number;
  intervalMs: number;
  /** The clock time at which the interval ended, moved to the day of the last entry. */
  endClockTime: number;
}

export function listOccurrences(
  times: readonly number[],
  timeZone: string,
): Occurrence[] {
  return times.map((time) => ({
    time,
    clockTime: time + getUtcOffset(time, timeZone),
  }));
}

/**
 * Estimates the entry after `occurrences` (oldest first) from what followed that clock time on earlier days.
 * Returns null below five matches.
 *
 * A bottle follows the previous one by a fixed interval, whereas dinner keeps its clock time however late
 * breakfast was. The estimate is the median of whichever of the two varied less among the matches.
 */
export function estimateFromPattern(
  occurrences: readonly Occurrence[],
  timeZone: string,
): number | null {
  const last = occurrences.at(-1);
  if (!last) return null;
  const allMatches = findMatches(occurrences, last);
  const recentMatches = allMatches.filter(
    (match) => match.ageMs <= RECENT_WINDOW_MS,
  );
  const matches =
    recentMatches.length >= MIN_MATCH_COUNT ? recentMatches : allMatches;
  if (matches.length < MIN_MATCH_COUNT) return null;

  const intervals = matches.map((match) => match.intervalMs);
  const endClockTimes = matches.map((match) => match.endClockTime);
  const clockEstimate = convertClockTime(
    computeMedian(endClockTimes),
    timeZone,
  );
  const followsClock =
    clockEstimate > last.time &&
    computeDispersion(endClockTimes) <= computeDispersion(intervals);
  return followsClock
    ? clockEstimate
    : last.time + Math.round(computeMedian(intervals));
}

function findMatches(
  occurrences: readonly Occurrence[],
  last: Occurrence,
): Match[] {
  const matches: Match[] = [];
  occurrences.forEach((start, index) => {
    const end = occurrences[index + 1];
    const ageMs = last.time - start.time;
    const dayShiftMs =
      Math.round((last.clockTime - start.clockTime) / DAY_MS) * DAY_MS;
    const clockDistanceMs = Math.abs(
      start.clockTime + dayShiftMs - last.clockTime,
    );
    if (
      end &&
      ageMs <= FORECAST_WINDOW_MS &&
      clockDistanceMs <= CLOCK_TOLERANCE_MS
    ) {
      matches.push({
        ageMs,
        intervalMs: end.time - start.time,
        endClockTime: end.clockTime + dayShiftMs,
      });
    }
  });
  return matches;
}

/** Returns the mean absolute deviation of `values` from their median. */
function computeDispersion(values: readonly number[]): number {
  const median = computeMedian(values);
  return computeMean(values.map((value) => Math.abs(value - median)));
}

function convertClockTime(clockTime: number, timeZone: string): number {
  const day = Math.floor(clockTime / DAY_MS);
  return getZonedTime(
    day,
    Math.floor((clockTime - day * DAY_MS) / MINUTE_MS),
    timeZone,
  );
}
