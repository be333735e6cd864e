import {
  type Calendar,
  getCalendars,
  getLocales,
  type Locale,
} from "expo-localization";

import { createFormatter, type Formatter } from "@/lib/format/createFormatter";
import { i18n } from "@/locales/i18n";

/** Creates a formatter from the device's settings. Without `timeZone` it uses the device's zone. */
export function createDeviceFormatter(
  timeZone?: string,
  locale: Locale = getLocales()[0],
  calendar: Calendar = getCalendars()[0],
): Formatter {
  return createFormatter({
    language: i18n.resolvedLanguage ?? "en",
    locale: locale.languageTag,
    uses24HourClock: calendar.uses24hourClock ?? false,
    timeZone: timeZone ?? calendar.timeZone ?? "UTC",
    // expo-localization numbers Sunday as 1.
    weekStart: (calendar.firstWeekday ?? 1) - 1,
    t: i18n.t,
  });
}
