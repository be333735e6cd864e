import type { Entry, Reminder } from "@/api/types";
import { HOUR_MS } from "@/lib/time/durations";
import { getWeekday, getZonedDay, getZonedTime } from "@/lib/time/zonedDays";

export const ALL_WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
export const WORKDAYS = [1, 2, 3, 4, 5];

export type ReminderRule = Pick<
  Reminder,
  "mode" | "time" | "weekdays" | "overdueHours" | "createdAt"
>;

interface DueTimeContext {
  latestEntry: Pick<Entry, "occurredAt"> | undefined;
  /** The nest's zone. */
  timeZone: string;
  now: number;
}

/** Converts `HH:mm` to minutes since midnight. */
export function parseClockTime(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** Converts minutes since midnight to `HH:mm`. */
export function toClockTime(minuteOfDay: number): string {
  return [Math.floor(minuteOfDay / 60), minuteOfDay % 60]
    .map((part) => String(part).padStart(2, "0"))
    .join(":");
}

/** When the reminder fires next. An overdue reminder that has already fired has a time before `now`. */
export function getDueTime(
  rule: ReminderRule,
  { latestEntry, timeZone, now }: DueTimeContext,
): number {
  if (rule.time === null) {
    return (
      Date.parse(latestEntry?.occurredAt ?? rule.createdAt) +
      (rule.overdueHours ?? 0) * HOUR_MS
    );
  }
  const minuteOfDay = parseClockTime(rule.time);
  const today = getZonedDay(now, timeZone);
  const times = Array.from(
    { length: ALL_WEEKDAYS.length + 1 },
    (_, dayOffset) => today + dayOffset,
  )
    .filter((day) => (rule.weekdays ?? ALL_WEEKDAYS).includes(getWeekday(day)))
    .map((day) => getZonedTime(day, minuteOfDay, timeZone));
  return Math.min(...times.filter((time) => time > now));
}
