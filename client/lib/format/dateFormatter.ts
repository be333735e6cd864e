import { format } from "date-fns/format";
import type { TFunction } from "i18next";

import type { DateConventions, DayStyle } from "@/lib/format/dateConventions";
import {
  type DayNumber,
  formatIsoDay,
  getZonedDay,
  getZonedMinuteOfDay,
} from "@/lib/time/zonedDays";

/** 1970-01-04. */
const FIRST_SUNDAY: DayNumber = 3;
const WEEKDAY_PATTERNS = { long: "cccc", short: "ccc", narrow: "ccccc" };

interface DateFormatterOptions {
  conventions: DateConventions;
  uses24HourClock: boolean;
  timeZone: string;
  t: TFunction;
}

export interface DateFormatter {
  /** `2:25 PM` or `14:25`, in the formatter's time zone. */
  formatClockTime: (time: number) => string;
  formatMinuteOfDay: (minuteOfDay: number) => string;
  /** `Mar 8, 2026`, in the formatter's time zone. */
  formatDate: (time: number) => string;
  formatDay: (day: DayNumber, style?: DayStyle) => string;
  /** `weekday` is 0 for Sunday through 6 for Saturday. */
  formatWeekday: (
    weekday: number,
    width?: "long" | "short" | "narrow",
  ) => string;
  /** `Today`, `Yesterday`, `Tomorrow`, the weekday within the past week, otherwise the date. */
  formatDayHeading: (day: DayNumber, now: number) => string;
  /** `Yesterday, 2:25 PM`. */
  formatDateTime: (time: number, now: number) => string;
}

export function createDateFormatter({
  conventions: { locale, patterns },
  uses24HourClock,
  timeZone,
  t,
}: DateFormatterOptions): DateFormatter {
  const ns = "time";
  // The no-break space keeps AM and PM on the line of their time.
  const clockPattern = uses24HourClock ? "HH:mm" : "h:mm\u00a0a";
  const textsByKey = new Map<string, string>();

  /** date-fns reads the device's zone, so the date is built in it. Results are cached, as reports repeat them. */
  function formatFields(
    pattern: string,
    day: DayNumber,
    minuteOfDay = 0,
  ): string {
    const key = `${pattern}|${day}|${minuteOfDay}`;
    const text =
      textsByKey.get(key) ??
      format(new Date(1970, 0, 1 + day, 0, minuteOfDay), pattern, { locale });
    textsByKey.set(key, text);
    return text;
  }

  function formatMinuteOfDay(minuteOfDay: number): string {
    return formatFields(clockPattern, FIRST_SUNDAY, minuteOfDay);
  }

  function formatClockTime(time: number): string {
    return formatMinuteOfDay(getZonedMinuteOfDay(time, timeZone));
  }

  function formatDay(day: DayNumber, style: DayStyle = "date"): string {
    return formatFields(patterns[style], day);
  }

  function formatDayHeading(day: DayNumber, now: number): string {
    const today = getZonedDay(now, timeZone);
    switch (day - today) {
      case 1:
        return t("tomorrow", { ns });
      case 0:
        return t("today", { ns });
      case -1:
        return t("yesterday", { ns });
    }
    if (day < today && day > today - 7) {
      return capitalizeText(formatFields(WEEKDAY_PATTERNS.long, day));
    }
    return capitalizeText(
      formatDay(
        day,
        getYear(day) === getYear(today) ? "weekdayMonthDay" : "date",
      ),
    );
  }

  return {
    formatClockTime,
    formatMinuteOfDay,
    formatDate: (time) => formatDay(getZonedDay(time, timeZone)),
    formatDay,
    formatWeekday: (weekday, width = "long") =>
      capitalizeText(
        formatFields(WEEKDAY_PATTERNS[width], FIRST_SUNDAY + weekday),
      ),
    formatDayHeading,
    formatDateTime: (time, now) =>
      t("dayAndTime", {
        ns,
        day: formatDayHeading(getZonedDay(time, timeZone), now),
        time: formatClockTime(time),
      }),
  };
}

/** Spanish weekdays are in lower case, but a label starts with a capital. */
function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function getYear(day: DayNumber): string {
  return formatIsoDay(day).slice(0, 4);
}
