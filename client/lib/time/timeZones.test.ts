import {
  findTimeZone,
  formatUtcOffset,
  getDefaultTimeZone,
  getZoneCity,
  searchTimeZones,
} from "@/lib/time/timeZones";

it("names a zone by its city", () => {
  expect(getZoneCity("America/Argentina/Buenos_Aires")).toBe("Buenos Aires");
});

it.each([
  ["new york", "America/New_York"],
  ["São Paulo", "America/Sao_Paulo"],
  ["germany", "Europe/Berlin"],
  ["Mumbai", "Asia/Kolkata"],
  ["Europe/Madrid", "Europe/Madrid"],
  ["utc", "UTC"],
])("finds %s first", (query, expected) => {
  expect(searchTimeZones(query)[0].name).toBe(expected);
});

it("finds no zone for an unknown city", () => {
  expect(searchTimeZones("Atlantis")).toEqual([]);
});

it("finds a zone by its former name", () => {
  expect(findTimeZone("Asia/Calcutta").name).toBe("Asia/Kolkata");
});

it.each([
  ["America/Detroit", "America/Detroit"],
  ["GMT+05:30", "UTC"],
  [null, "UTC"],
])("maps the device zone %s to %s", (deviceZone, expected) => {
  expect(getDefaultTimeZone(deviceZone)).toBe(expected);
});

it.each([
  ["America/New_York", "UTC−4"],
  ["Asia/Kolkata", "UTC+5:30"],
  ["America/St_Johns", "UTC−2:30"],
])("formats the July offset of %s", (name, expected) => {
  expect(formatUtcOffset(Date.parse("2026-07-01"), name)).toBe(expected);
});
