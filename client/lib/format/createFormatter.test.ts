import { createFormatter } from "@/lib/format/createFormatter";
import { HOUR_MS, MINUTE_MS } from "@/lib/time/durations";
import { parseIsoDay } from "@/lib/time/zonedDays";
import { i18n } from "@/locales/i18n";
import { buildEntry } from "@/testing/factories";

const NOW = Date.parse("2026-03-10T17:00Z");

function buildFormatter(overrides = {}) {
  return createFormatter({
    language: "en",
    locale: "en-US",
    uses24HourClock: false,
    timeZone: "America/Chicago",
    t: i18n.t,
    ...overrides,
  });
}

describe("values", () => {
  it.each([
    [37.85, "37.85"],
    [0.1 + 0.2, "0.3"],
    [1250, "1,250"],
  ])("formats %d as %s", (value, expected) => {
    expect(buildFormatter().formatNumber(value)).toBe(expected);
  });

  it("uses the separators of a German device", () => {
    expect(buildFormatter({ locale: "de-DE" }).formatNumber(1250.5)).toBe(
      "1.250,5",
    );
  });

  it("leaves group separators out of a field's text", () => {
    expect(buildFormatter({ locale: "de-DE" }).formatNumberInput(1250.5)).toBe(
      "1250,5",
    );
  });

  it("formats a fraction as a whole percentage", () => {
    expect(buildFormatter().formatPercent(0.588)).toBe("59%");
  });

  it.each([
    [{ valueNumber: 250 }, "250\u00a0ml"],
    [{ valueNumber: 0 }, "0\u00a0ml"],
    [{ valueBool: false }, "No"],
    [{ valueText: "Cheerful" }, "Cheerful"],
    [{}, undefined],
  ])("formats the entry value %j as %s", (value, expected) => {
    expect(buildFormatter().formatEntryValue(buildEntry(value), "ml")).toBe(
      expected,
    );
  });

  it.each([
    [
      { code: "outOfRange" },
      "Enter a number between -1,000,000 and 1,000,000.",
    ],
    [{ code: "tooManyDecimals" }, "Use at most 2 decimal places."],
    [{ code: "tooLong", maxLength: 40 }, "Use at most 40 characters."],
  ])("names the limit of %j", (error, expected) => {
    expect(buildFormatter().formatValidationError(error)).toBe(expected);
  });
});

describe("author names", () => {
  it.each([
    ["Sam", "Sam"],
    ["Former member", "Ehemaliges Mitglied"],
  ])("formats %s in German as %s", (authorName, expected) => {
    const formatter = buildFormatter({ t: i18n.getFixedT("de") });

    expect(formatter.formatAuthorName(authorName)).toBe(expected);
  });
});

describe("clock times", () => {
  it.each(["2026-11-01T06:30Z", "2026-11-01T07:30Z"])(
    "formats %s as 1:30 AM in Chicago",
    (timestamp) => {
      expect(buildFormatter().formatClockTime(Date.parse(timestamp))).toBe(
        "1:30\u00a0AM",
      );
    },
  );

  it.each([
    ["2026-03-10T23:05Z", "18:05"],
    ["2026-03-10T05:05Z", "00:05"],
  ])(
    "formats %s as %s in English on a 24-hour device",
    (timestamp, expected) => {
      expect(
        buildFormatter({ uses24HourClock: true }).formatClockTime(
          Date.parse(timestamp),
        ),
      ).toBe(expected);
    },
  );

  it("formats a minute of the day", () => {
    expect(buildFormatter().formatMinuteOfDay(720)).toBe("12:00\u00a0PM");
  });
});

describe("dates", () => {
  it("takes the date from the formatter's time zone", () => {
    expect(buildFormatter().formatDate(Date.parse("2026-03-09T03:30Z"))).toBe(
      "Mar 8, 2026",
    );
  });

  it("takes the date order from the device's region", () => {
    expect(buildFormatter({ locale: "en-GB" }).formatDate(NOW)).toBe(
      "10 Mar 2026",
    );
  });

  it("names weekdays in the app's language", () => {
    expect(buildFormatter({ locale: "fr-FR" }).formatWeekday(0)).toBe("Sunday");
  });

  it("orders weekdays from the week's start", () => {
    expect(buildFormatter({ weekStart: 1 }).weekdays).toEqual([
      1, 2, 3, 4, 5, 6, 0,
    ]);
  });

  it.each([
    ["2026-03-11", "Tomorrow"],
    ["2026-03-10", "Today"],
    ["2026-03-09", "Yesterday"],
    ["2026-03-04", "Wednesday"],
    ["2026-03-03", "Tue, Mar 3"],
    ["2025-12-31", "Dec 31, 2025"],
  ])("formats the heading of %s as %s", (isoDate, expected) => {
    expect(buildFormatter().formatDayHeading(parseIsoDay(isoDate), NOW)).toBe(
      expected,
    );
  });

  it("capitalizes a Spanish weekday as a heading", () => {
    const formatter = buildFormatter({ language: "es" });

    expect(formatter.formatDayHeading(parseIsoDay("2026-03-04"), NOW)).toBe(
      "Miércoles",
    );
  });

  it("dates a time before midnight as yesterday", () => {
    expect(
      buildFormatter().formatDateTime(Date.parse("2026-03-10T04:50Z"), NOW),
    ).toBe("Yesterday, 11:50\u00a0PM");
  });
});

describe("elapsed time", () => {
  it.each([
    [-4 * MINUTE_MS, "just now"],
    [59_999, "just now"],
    [35 * MINUTE_MS, "35\u00a0min ago"],
    [2.9 * HOUR_MS, "2\u00a0h ago"],
    [24 * HOUR_MS, "1\u00a0day ago"],
    [2400 * HOUR_MS, "100\u00a0days ago"],
    [122 * 24 * HOUR_MS, "4\u00a0months ago"],
    [729 * 24 * HOUR_MS, "23\u00a0months ago"],
    [2572 * 24 * HOUR_MS, "7\u00a0years ago"],
  ])("formats an age of %d ms as %s", (ageMs, expected) => {
    expect(buildFormatter().formatRelativeTime(NOW - ageMs, NOW)).toBe(
      expected,
    );
  });

  it.each([
    [0, "0\u00a0min"],
    [59.6, "1\u00a0h"],
    [580, "9\u00a0h 40\u00a0min"],
    [1439.6, "1\u00a0day"],
    [4560, "3\u00a0days 4\u00a0h"],
  ])("formats a duration of %d minutes as %s", (minutes, expected) => {
    expect(buildFormatter().formatDuration(minutes * MINUTE_MS)).toBe(expected);
  });
});
