import {
  formatIsoDay,
  getWeekday,
  getZonedDay,
  getZonedDayStart,
  getZonedMinuteOfDay,
  getZonedTime,
  parseIsoDay,
} from "@/lib/time/zonedDays";

describe("getZonedDay", () => {
  it.each([
    ["America/New_York", "2026-03-09T03:59:59.999Z", "2026-03-08"],
    ["America/New_York", "2026-03-09T04:00:00.000Z", "2026-03-09"],
    ["Asia/Kathmandu", "2026-03-08T18:15:00.000Z", "2026-03-09"],
    ["Pacific/Kiritimati", "2026-03-08T10:00:00.000Z", "2026-03-09"],
  ])("in %s maps %s to %s", (timeZone, time, expectedDate) => {
    expect(formatIsoDay(getZonedDay(Date.parse(time), timeZone))).toBe(
      expectedDate,
    );
  });
});

describe("getZonedMinuteOfDay", () => {
  it.each(["2026-11-01T06:30Z", "2026-11-01T07:30Z"])(
    "reads %s as 1:30 in Chicago",
    (time) => {
      expect(getZonedMinuteOfDay(Date.parse(time), "America/Chicago")).toBe(90);
    },
  );
});

describe("getZonedDayStart", () => {
  it.each([
    ["America/New_York", "2026-03-08", "2026-03-08T05:00Z"],
    ["America/New_York", "2026-03-09", "2026-03-09T04:00Z"],
    ["America/Santiago", "2026-09-06", "2026-09-06T04:00Z"],
    ["America/Santiago", "2026-04-05", "2026-04-05T04:00Z"],
    ["America/Havana", "2026-11-01", "2026-11-01T04:00Z"],
  ])("in %s starts %s at %s", (timeZone, date, expectedTime) => {
    expect(getZonedDayStart(parseIsoDay(date), timeZone)).toBe(
      Date.parse(expectedTime),
    );
  });
});

describe("getZonedTime", () => {
  it("moves a skipped clock time forward", () => {
    expect(
      getZonedTime(parseIsoDay("2026-03-08"), 150, "America/New_York"),
    ).toBe(Date.parse("2026-03-08T03:30-04:00"));
  });

  it("resolves a repeated clock time to its first occurrence", () => {
    expect(getZonedTime(parseIsoDay("2026-11-01"), 90, "America/Chicago")).toBe(
      Date.parse("2026-11-01T06:30Z"),
    );
  });
});

describe("getWeekday", () => {
  it("returns 0 for a Sunday", () => {
    expect(getWeekday(parseIsoDay("2026-03-08"))).toBe(0);
  });
});
