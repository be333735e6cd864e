import { DAY_MS, MINUTE_MS } from "@/lib/time/durations";
import { getUtcOffset } from "@/lib/time/utcOffset";

/** A calendar date without a zone, as the number of days since 1970-01-01. The next date is `day + 1`. */
export type DayNumber = number;

/** Returns the calendar date that `timeZone` has at `time`. */
export function getZonedDay(time: number, timeZone: string): DayNumber {
  return Math.floor((time + getUtcOffset(time, timeZone)) / DAY_MS);
}

/** Returns the clock time that `timeZone` has at `time`, in minutes from 0 to 1439. */
export function getZonedMinuteOfDay(time: number, timeZone: string): number {
  const clockTime = time + getUtcOffset(time, timeZone);
  const midnight = Math.floor(clockTime / DAY_MS) * DAY_MS;
  return Math.floor((clockTime - midnight) / MINUTE_MS);
}

/**
 * Returns the instant at which `timeZone` reads `minuteOfDay` on `day`.
 * A skipped clock time moves forward by the gap, and a repeated one resolves to its first occurrence.
 */
export function getZonedTime(
  day: DayNumber,
  minuteOfDay: number,
  timeZone: string,
): number {
  const clockTime = day * DAY_MS + minuteOfDay * MINUTE_MS;
  const offsetBefore = getUtcOffset(clockTime - DAY_MS, timeZone);
  const offsetAfter = getUtcOffset(clockTime + DAY_MS, timeZone);
  const validOffset = [offsetBefore, offsetAfter].find(
    (offset) => getUtcOffset(clockTime - offset, timeZone) === offset,
  );
  return clockTime - (validOffset ?? offsetBefore);
}

/** Returns the first instant of `day` in `timeZone`. The day ends at the start of `day + 1`. */
export function getZonedDayStart(day: DayNumber, timeZone: string): number {
  return getZonedTime(day, 0, timeZone);
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(day: DayNumber): number {
  return new Date(day * DAY_MS).getUTCDay();
}

/** Formats `day` as `2026-03-08`. */
export function formatIsoDay(day: DayNumber): string {
  return new Date(day * DAY_MS).toISOString().slice(0, 10);
}

/** Parses a date of the form `2026-03-08`. */
export function parseIsoDay(isoDate: string): DayNumber {
  return Date.parse(isoDate) / DAY_MS;
}
