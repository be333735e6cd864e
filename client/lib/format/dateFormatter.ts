import type { TFunction } from "i18next";

import { createUtcFormat } from "@/lib/format/createUtcFormat";
import { DAY_MS, MINUTE_MS } from "@/lib/time/durations";
import {
  type DayNumber,
  formatIsoDay,
  getZonedDay,
  getZonedMinuteOfDay,
} from "@/lib/time/zonedDays";

/** 1970-01-04. */
const FIRST_SUNDAY: DayNumber = 3;

interface DateFormatterOptions {
  locale: string;
  uses24HourClock: boolean;
  timeZone: string;
  t: TFunction;
}

/** `Mar 8, 2026`, `Mar 8`, `Sun, Mar 8` and `Mar`. */
type DayStyle = "date" | "monthDay" | "weekdayMonthDay" | "month";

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
  locale,
  uses24HourClock,
  timeZone,
  t,
}: DateFormatterOptions): DateFormatter {
  const ns = "time";
  const clockFormat = createUtcFormat(locale, {
    hour: uses24HourClock ? "2-digit" : "numeric",
    minute: "2-digit",
    hourCycle: uses24HourClock ? "h23" : "h12",
  });
  const dayFormats = {
    date: createUtcFormat(locale, {
      year: "numeric",
      month: "short",
      day: "numeric",
    }),
    monthDay: createUtcFormat(locale, { month: "short", day: "numeric" }),
    weekdayMonthDay: createUtcFormat(locale, {
      weekday: "short",
      month: "short",
      day: "numeric",
    }),
    month: createUtcFormat(locale, { month: "short" }),
  };
  const weekdayFormats = {
    long: createUtcFormat(locale, { weekday: "long" }),
    short: createUtcFormat(locale, { weekday: "short" }),
    narrow: createUtcFormat(locale, { weekday: "narrow" }),
  };

  function formatClockTime(time: number): string {
    return clockFormat(getZonedMinuteOfDay(time, timeZone) * MINUTE_MS);
  }

  function formatDay(day: DayNumber, style: DayStyle = "date"): string {
    return dayFormats[style](day * DAY_MS);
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
      return weekdayFormats.long(day * DAY_MS);
    }
    return formatDay(
      day,
      getYear(day) === getYear(today) ? "weekdayMonthDay" : "date",
    );
  }

  return {
    formatClockTime,
    formatMinuteOfDay: (minuteOfDay) => clockFormat(minuteOfDay * MINUTE_MS),
    formatDate: (time) => formatDay(getZonedDay(time, timeZone)),
    formatDay,
    formatWeekday: (weekday, width = "long") =>
      weekdayFormats[width]((FIRST_SUNDAY + weekday) * DAY_MS),
    formatDayHeading,
    formatDateTime: (time, now) =>
      t("dayAndTime", {
        ns,
        day: formatDayHeading(getZonedDay(time, timeZone), now),
        time: formatClockTime(time),
      }),
  };
}

function getYear(day: DayNumber): string {
  return formatIsoDay(day).slice(0, 4);
}
