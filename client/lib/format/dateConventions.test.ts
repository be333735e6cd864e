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
  ["en", "en-US", false, 1085, "6:05\u00a0PM"],
  ["en", "en-GB", false, 725, "12:05\u00a0PM"],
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
