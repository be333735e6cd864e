import { tzOffset } from "@date-fns/tz";

import { createFormatter } from "@/lib/format/createFormatter";
import { i18n } from "@/locales/i18n";

function buildFormatter(language, locale, uses24HourClock) {
  return createFormatter({
    language,
    locale,
    uses24HourClock,
    timeZone: "Europe/Berlin",
    t: i18n.t,
  });
}

// Removes Node's implementations, so that the polyfills install themselves as they do on Hermes.
beforeAll(() => {
  delete Intl.Locale;
  delete Intl.PluralRules;
  delete Intl.DateTimeFormat;
  jest.requireActual("@/polyfills");
});

it.each([
  ["America/Chicago", "2026-11-01T06:30Z", -300],
  ["America/Chicago", "2026-11-01T07:30Z", -360],
  ["Asia/Kathmandu", "2026-03-10T12:00Z", 345],
  ["America/St_Johns", "2026-01-10T12:00Z", -210],
  ["Asia/Calcutta", "2026-03-10T12:00Z", 330],
  ["Europe/Kyiv", "2030-07-10T12:00Z", 180],
  ["UTC", "2026-03-10T12:00Z", 0],
])("reports the offset of %s at %s", (timeZone, timestamp, expectedMinutes) => {
  expect(tzOffset(timeZone, new Date(timestamp))).toBe(expectedMinutes);
});

it.each(["en", "de", "es"])("selects plural forms in %s", (language) => {
  const rules = new Intl.PluralRules(language);

  expect([rules.select(1), rules.select(2)]).toEqual(["one", "other"]);
});

it.each([
  ["en", "en-US", "Mar 10, 2026"],
  ["en", "en-AU", "10 Mar 2026"],
  ["en", "fr-FR", "10 Mar 2026"],
  ["de", "de-AT", "10. März 2026"],
  ["es", "es-MX", "10 mar 2026"],
])("formats a date in %s on a %s device", (language, locale, expected) => {
  expect(
    buildFormatter(language, locale, true).formatDate(
      Date.parse("2026-03-10T12:00Z"),
    ),
  ).toBe(expected);
});

it.each([
  ["en", "en-US", true, 1085, "18:05"],
  ["en", "en-US", true, 5, "00:05"],
  ["en", "en-US", false, 1085, "6:05 PM"],
  ["en", "en-GB", false, 725, "12:05 pm"],
  ["de", "de-DE", true, 1085, "18:05"],
])(
  "formats a clock time in %s on a %s device (24-hour: %s, minute %d)",
  (language, locale, uses24HourClock, minuteOfDay, expected) => {
    expect(
      buildFormatter(language, locale, uses24HourClock).formatMinuteOfDay(
        minuteOfDay,
      ),
    ).toBe(expected);
  },
);

it.each([
  ["long", "Sunday"],
  ["short", "Sun"],
  ["narrow", "S"],
])("formats a %s weekday", (width, expected) => {
  expect(buildFormatter("en", "en-US", false).formatWeekday(0, width)).toBe(
    expected,
  );
});
