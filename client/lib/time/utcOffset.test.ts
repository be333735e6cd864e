import { tzOffset } from "@date-fns/tz";
import fc from "fast-check";

import { getUtcOffset } from "@/lib/time/utcOffset";

describe("getUtcOffset", () => {
  it.each([
    ["2026-03-08T06:59:59.999Z", -18_000_000],
    ["2026-03-08T07:00:00.000Z", -14_400_000],
  ])("changes exactly at the transition: %s", (time, expectedOffset) => {
    expect(getUtcOffset(Date.parse(time), "America/New_York")).toBe(
      expectedOffset,
    );
  });

  it("equals the uncached offset in any zone", () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...Intl.supportedValuesOf("timeZone")),
        fc.integer({ min: Date.UTC(2000, 0), max: Date.UTC(2035, 0) }),
        (timeZone, time) => {
          expect(getUtcOffset(time, timeZone)).toBeCloseTo(
            tzOffset(timeZone, new Date(time)) * 60_000,
          );
        },
      ),
      { seed: 1, numRuns: 500 },
    );
  });
});
