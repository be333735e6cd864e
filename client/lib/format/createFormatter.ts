import type { TFunction } from "i18next";

import { getDateConventions } from "@/lib/format/dateConventions";
import {
  createDateFormatter,
  type DateFormatter,
} from "@/lib/format/dateFormatter";
import {
  createDurationFormatter,
  type DurationFormatter,
} from "@/lib/format/durationFormatter";
import {
  createValueFormatter,
  type ValueFormatter,
} from "@/lib/format/valueFormatter";

export interface FormatterOptions {
  /** The app's language, such as `en`. It names months and weekdays. */
  language: string;
  /** The device's locale, such as `de-CH`. It sets number separators, and its region sets the date order. */
  locale: string;
  uses24HourClock: boolean;
  timeZone: string;
  /** 0 for Sunday (the default) through 6 for Saturday. */
  weekStart?: number;
  t: TFunction;
}

export interface Formatter
  extends ValueFormatter, DateFormatter, DurationFormatter {
  timeZone: string;
  uses24HourClock: boolean;
  weekStart: number;
  /** The seven weekday numbers in display order, from `weekStart`. */
  weekdays: number[];
}

export function createFormatter({
  language,
  locale,
  uses24HourClock,
  timeZone,
  weekStart = 0,
  t,
}: FormatterOptions): Formatter {
  const { region } = new Intl.Locale(locale);
  return {
    timeZone,
    uses24HourClock,
    weekStart,
    weekdays: Array.from({ length: 7 }, (_, index) => (weekStart + index) % 7),
    ...createValueFormatter(locale, t),
    ...createDateFormatter({
      conventions: getDateConventions(language, region),
      uses24HourClock,
      timeZone,
      t,
    }),
    ...createDurationFormatter(t),
  };
}
