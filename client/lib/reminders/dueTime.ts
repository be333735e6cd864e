import type { Entry, Reminder } from "@/api/types";
import { parseClockTime } from "@/lib/time/clockTime";
import { DAYS_PER_WEEK, HOUR_MS } from "@/lib/time/durations";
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
    { length: DAYS_PER_WEEK + 1 },
    (_, dayOffset) => today + dayOffset,
  )
    .filter((day) => (rule.weekdays ?? ALL_WEEKDAYS).includes(getWeekday(day)))
    .map((day) => getZonedTime(day, minuteOfDay, timeZone));
  return Math.min(...times.filter((time) => time > now));
}
