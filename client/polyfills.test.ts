import { tzOffset } from "@date-fns/tz";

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
