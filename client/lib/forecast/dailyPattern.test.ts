import fc from "fast-check";

import { computeDailyPattern } from "@/lib/forecast/dailyPattern";
import { HOUR_MS, MINUTE_MS } from "@/lib/time/durations";
import { getZonedTime, parseIsoDay } from "@/lib/time/zonedDays";

const TIME_ZONE = "America/New_York";

function listDailyTimes(firstDate, dayCount, getHours) {
  return Array.from({ length: dayCount }).flatMap((_, dayIndex) =>
    getHours(dayIndex).map((hour) =>
      getZonedTime(parseIsoDay(firstDate) + dayIndex, hour * 60, TIME_ZONE),
    ),
  );
}

describe("computeDailyPattern", () => {
  const februaryMeals = listDailyTimes("2026-02-01", 14, () => [8, 18]);

  it("expects dinner at 18:00 after breakfast at 08:00", () => {
    const times = [...februaryMeals, Date.parse("2026-02-15T08:00-05:00")];

    expect(computeDailyPattern(times, TIME_ZONE)).toBe(
      Date.parse("2026-02-15T18:00-05:00"),
    );
  });

  it("keeps dinner at 18:00 after a late breakfast", () => {
    const times = [...februaryMeals, Date.parse("2026-02-15T09:00-05:00")];

    expect(computeDailyPattern(times, TIME_ZONE)).toBe(
      Date.parse("2026-02-15T18:00-05:00"),
    );
  });

  it("keeps breakfast at 08:00 across a DST transition", () => {
    const times = listDailyTimes("2026-02-22", 14, () => [8, 18]);

    expect(computeDailyPattern(times, TIME_ZONE)).toBe(
      Date.parse("2026-03-08T08:00-04:00"),
    );
  });

  it("follows the interval when it is steadier than the clock time", () => {
    const bottles = listDailyTimes("2026-02-01", 14, (dayIndex) =>
      dayIndex % 2 ? [7, 11] : [8, 12],
    );
    const times = [...bottles, Date.parse("2026-02-15T08:15-05:00")];

    expect(computeDailyPattern(times, TIME_ZONE)).toBe(
      Date.parse("2026-02-15T12:15-05:00"),
    );
  });

  it("matches clock times on both sides of midnight", () => {
    const doses = listDailyTimes("2026-02-01", 14, () => [6, 23.75]);
    const times = [...doses.slice(0, -1), Date.parse("2026-02-15T00:15-05:00")];

    expect(computeDailyPattern(times, TIME_ZONE)).toBe(
      Date.parse("2026-02-15T06:00-05:00"),
    );
  });

  it("widens to 90 days when the last 14 have fewer than five matches", () => {
    const times = [...februaryMeals, Date.parse("2026-03-05T08:00-05:00")];

    expect(computeDailyPattern(times, TIME_ZONE)).toBe(
      Date.parse("2026-03-05T18:00-05:00"),
    );
  });

  it("returns null after an entry at an unusual clock time", () => {
    const times = [...februaryMeals, Date.parse("2026-02-15T13:00-05:00")];

    expect(computeDailyPattern(times, TIME_ZONE)).toBeNull();
  });

  it("returns null when the forecast is just as accurate", () => {
    const times = listDailyTimes("2026-02-01", 14, () => [8, 20]);

    expect(computeDailyPattern(times, TIME_ZONE)).toBeNull();
  });

  it("returns null when the gain is only a few minutes", () => {
    const times = listDailyTimes("2026-02-01", 14, () => [8, 20.1]);

    expect(computeDailyPattern(times, TIME_ZONE)).toBeNull();
  });

  it("returns null until eight estimates can be compared", () => {
    const times = listDailyTimes("2026-02-01", 9, () => [8, 18]);

    expect(computeDailyPattern(times, TIME_ZONE)).toBeNull();
  });

  it("returns null without entries", () => {
    expect(computeDailyPattern([], TIME_ZONE)).toBeNull();
  });

  it("appears for fewer than 5% of histories whose intervals ignore the clock", () => {
    const jitters = fc.array(fc.integer({ min: -90, max: 90 }).noBias(), {
      minLength: 100,
      maxLength: 100,
    });
    const histories = fc
      .sample(jitters, { seed: 1, numRuns: 100 })
      .map((jitterMinutes) => {
        let time = Date.parse("2026-01-01T00:00Z");
        return jitterMinutes.map(
          (minutes) => (time += 5 * HOUR_MS + minutes * MINUTE_MS),
        );
      });

    const patterns = histories.filter(
      (times) => computeDailyPattern(times, TIME_ZONE) !== null,
    );

    expect(patterns.length).toBeLessThan(5);
  });
});
