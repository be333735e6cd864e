import type { Locale } from "date-fns";
import { de } from "date-fns/locale/de";
import { enUS } from "date-fns/locale/en-US";
import { es } from "date-fns/locale/es";

/** `Mar 8, 2026`, `Mar 8`, `Sun, Mar 8` and `Mar`. */
export type DayStyle = "date" | "monthDay" | "weekdayMonthDay" | "month";

export interface DateConventions {
  /** Names the months and weekdays. */
  locale: Locale;
  /** Patterns of date-fns. */
  patterns: Record<DayStyle, string>;
}

const MONTH_FIRST = {
  date: "MMM d, y",
  monthDay: "MMM d",
  weekdayMonthDay: "EEE, MMM d",
  month: "LLL",
};
const DAY_FIRST = {
  date: "d MMM y",
  monthDay: "d MMM",
  weekdayMonthDay: "EEE, d MMM",
  month: "LLL",
};
const ORDINAL_DAY_FIRST = {
  date: "d. MMM y",
  monthDay: "d. MMM",
  weekdayMonthDay: "EEE, d. MMM",
  month: "LLL",
};
const MONTH_FIRST_REGIONS = ["US", "CA", "PH"];

/** English is the one supported language whose date order depends on the device's `region`. */
export function getDateConventions(
  language: string,
  region = "US",
): DateConventions {
  if (language === "de") return { locale: de, patterns: ORDINAL_DAY_FIRST };
  if (language === "es") return { locale: es, patterns: DAY_FIRST };
  return {
    locale: enUS,
    patterns: MONTH_FIRST_REGIONS.includes(region) ? MONTH_FIRST : DAY_FIRST,
  };
}
