import { computeForecast } from "@/lib/forecast/forecast";
import { DAY_MS, HOUR_MS } from "@/lib/time/durations";

const convertHours = (hours) => hours.map((hour) => hour * HOUR_MS);

describe("computeForecast", () => {
  it("estimates 3 h ± 1 h after intervals of 2, 3, 4 and 24 hours", () => {
    const forecast = computeForecast(
      convertHours([0, 2, 5, 9, 33]),
      33 * HOUR_MS,
    );

    expect(forecast).toEqual({
      expectedAt: 36 * HOUR_MS,
      standardDeviationMs: HOUR_MS,
    });
  });

  it("keeps intervals equal to the 90th percentile", () => {
    const forecast = computeForecast(
      convertHours([0, 2, 4, 10, 16]),
      16 * HOUR_MS,
    );

    expect(forecast.expectedAt).toBe(20 * HOUR_MS);
  });

  it("returns null for four entries", () => {
    expect(computeForecast(convertHours([0, 1, 2, 3]), 3 * HOUR_MS)).toBeNull();
  });

  it("does not count an entry older than 90 days", () => {
    expect(
      computeForecast(convertHours([0, 1, 2, 3, 4]), 90 * DAY_MS + 1),
    ).toBeNull();
  });

  it("does not roll a past estimate forward", () => {
    const forecast = computeForecast(
      convertHours([0, 1, 2, 3, 4]),
      30 * DAY_MS,
    );

    expect(forecast.expectedAt).toBe(5 * HOUR_MS);
  });

  it("has zero deviation for five entries at one instant", () => {
    expect(computeForecast([1000, 1000, 1000, 1000, 1000], 2000)).toEqual({
      expectedAt: 1000,
      standardDeviationMs: 0,
    });
  });
});
