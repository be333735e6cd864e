import {
  type Calendar,
  getCalendars,
  getLocales,
  type Locale,
} from "expo-localization";

import { createFormatter, type Formatter } from "@/lib/format/createFormatter";
import { i18n } from "@/locales/i18n";

function is24HourLocale(languageTag: string): boolean {
  const hourFormat = new Intl.DateTimeFormat(languageTag, { hour: "numeric" });
  return !hourFormat.resolvedOptions().hour12;
}

/** Creates a formatter from the device's settings. Without `timeZone` it uses the device's zone. */
export function createDeviceFormatter(
  timeZone?: string,
  language: string = i18n.language,
  locale: Locale = getLocales()[0],
  calendar: Calendar = getCalendars()[0],
): Formatter {
  return createFormatter({
    language,
    locale: locale.languageTag,
    uses24HourClock:
      calendar.uses24hourClock ?? is24HourLocale(locale.languageTag),
    timeZone: timeZone ?? calendar.timeZone ?? "UTC",
    // expo-localization numbers Sunday as 1.
    weekStart: (calendar.firstWeekday ?? 1) - 1,
    t: i18n.getFixedT(language),
  });
}
