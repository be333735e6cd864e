import type { Formatter } from "@/lib/format/createFormatter";
import { DAY_MS } from "@/lib/time/durations";
import { getWeekday, getZonedDay } from "@/lib/time/zonedDays";

/** Past this age a weekday could be read as the current week's. */
const WEEKDAY_MAX_AGE_MS = 5 * DAY_MS;
const YEARLESS_MAX_AGE_MS = 300 * DAY_MS;

/**
 * `Mon 11:50 PM`, `Mar 9` or `Mar 9, 2026`. The system can show a widget for hours
 * without redrawing it, so a label never says "today" or "2 h ago".
 */
export function formatTimeLabel(
  timestamp: string,
  now: number,
  formatter: Formatter,
): string {
  const time = Date.parse(timestamp);
  const day = getZonedDay(time, formatter.timeZone);
  const ageMs = now - time;
  if (ageMs < WEEKDAY_MAX_AGE_MS) {
    const weekday = formatter.formatWeekday(getWeekday(day), "short");
    return `${weekday} ${formatter.formatClockTime(time)}`;
  }
  return formatter.formatDay(
    day,
    ageMs < YEARLESS_MAX_AGE_MS ? "monthDay" : "date",
  );
}
