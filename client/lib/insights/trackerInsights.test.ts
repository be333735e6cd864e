import fc from "fast-check";

import { computeTrackerInsights } from "@/lib/insights/trackerInsights";
import { getZonedDay, parseIsoDay } from "@/lib/time/zonedDays";
import { buildEntry } from "@/testing/factories";

const MARCH_8_TO_10 = {
  firstDay: parseIsoDay("2026-03-08"),
  lastDay: parseIsoDay("2026-03-10"),
};

function computeInNewYork(entryFields) {
  return computeTrackerInsights(
    entryFields.map((fields) => buildEntry(fields)),
    MARCH_8_TO_10,
    "America/New_York",
  );
}

describe("day buckets", () => {
  it("sums 0.1 and 0.2 to exactly 0.3", () => {
    const { days } = computeInNewYork([
      { valueNumber: 0.1 },
      { valueNumber: 0.2 },
    ]);

    expect(days[2].sum).toBe(0.3);
  });

  it("splits days at midnight in the nest's zone after a DST transition", () => {
    const { days } = computeInNewYork([
      { occurredAt: "2026-03-09T04:30:00.000Z", valueNumber: 50 },
      { occurredAt: "2026-03-09T03:30:00.000Z", valueNumber: 100 },
    ]);

    expect(days.map((day) => day.sum)).toEqual([100, 50, 0]);
  });

  it("gives a day without entries no average", () => {
    const { days } = computeInNewYork([
      { valueNumber: 37.8 },
      { valueNumber: 37.9 },
    ]);

    expect(days.map((day) => day.average)).toEqual([null, null, 37.85]);
  });

  it("counts yes and no separately", () => {
    const { days } = computeInNewYork([
      { valueBool: true },
      { valueBool: false },
      { valueBool: true },
    ]);

    expect(days[2]).toMatchObject({ count: 3, yesCount: 2, noCount: 1 });
  });

  it("add up to the total count and sum in any zone", () => {
    const firstTime = Date.parse("2026-01-01T00:00Z");
    const lastTime = Date.parse("2026-12-31T00:00Z");
    const sample = fc.record({
      time: fc.integer({ min: firstTime, max: lastTime }),
      hundredths: fc.integer({ min: -1e8, max: 1e8 }),
    });
    const add = (values) => values.reduce((sum, value) => sum + value, 0);

    fc.assert(
      fc.property(
        fc.constantFrom(...Intl.supportedValuesOf("timeZone")),
        fc.array(sample, { maxLength: 200, size: "max" }),
        (timeZone, samples) => {
          const entries = samples.map(({ time, hundredths }) =>
            buildEntry({
              occurredAt: new Date(time).toISOString(),
              valueNumber: hundredths / 100,
            }),
          );
          const range = {
            firstDay: getZonedDay(firstTime, timeZone),
            lastDay: getZonedDay(lastTime, timeZone),
          };

          const { days } = computeTrackerInsights(entries, range, timeZone);

          expect(add(days.map((day) => day.count))).toBe(samples.length);
          expect(add(days.map((day) => Math.round(day.sum * 100)))).toBe(
            add(samples.map(({ hundredths }) => hundredths)),
          );
        },
      ),
      { seed: 1 },
    );
  });
});

describe("totals", () => {
  it("excludes entries outside the range", () => {
    const { totals } = computeInNewYork([
      { occurredAt: "2026-03-11T04:00:00.000Z" },
      { occurredAt: "2026-03-08T05:00:00.000Z" },
      { occurredAt: "2026-03-08T04:59:59.999Z" },
    ]);

    expect(totals.count).toBe(1);
  });

  it("handles negative values", () => {
    const { totals } = computeInNewYork([
      { valueNumber: -5 },
      { valueNumber: -18.5 },
    ]);

    expect(totals).toMatchObject({
      sum: -23.5,
      average: -11.75,
      minimum: -18.5,
      maximum: -5,
    });
  });
});

describe("intervals", () => {
  it("measures elapsed time across a DST transition", () => {
    const { intervals } = computeInNewYork([
      { occurredAt: "2026-03-08T07:00:00.000-04:00" },
      { occurredAt: "2026-03-08T04:00:00.000-04:00" },
      { occurredAt: "2026-03-08T01:00:00.000-05:00" },
    ]);

    expect(intervals).toEqual({
      meanIntervalMs: 9_000_000,
      longestGapMs: 10_800_000,
    });
  });

  it("is null for a single entry", () => {
    expect(computeInNewYork([{}]).intervals).toBeNull();
  });

  it("is zero for five entries at one instant", () => {
    expect(computeInNewYork([{}, {}, {}, {}, {}]).intervals).toEqual({
      meanIntervalMs: 0,
      longestGapMs: 0,
    });
  });
});

describe("author shares", () => {
  const sam = { authorUserId: "user-2", authorName: "Sam" };

  it("excludes deleted entries", () => {
    const deleted = { deletedAt: "2026-03-10T13:00:00.000Z" };

    const { authorShares } = computeInNewYork([{}, deleted, deleted, sam]);

    expect(authorShares).toMatchObject([
      { authorName: "Alex", fraction: 0.5 },
      { authorName: "Sam", fraction: 0.5 },
    ]);
  });

  it("lists the largest share first", () => {
    const { authorShares } = computeInNewYork([{}, sam, sam]);

    expect(authorShares.map((share) => share.authorName)).toEqual([
      "Sam",
      "Alex",
    ]);
  });

  it("separates a guest from a member of the same name", () => {
    const { authorShares } = computeInNewYork([
      sam,
      { authorUserId: null, guestLinkId: "link-1", authorName: "Sam" },
    ]);

    expect(authorShares).toHaveLength(2);
  });

  it("counts an imported entry for the member of its name", () => {
    const { authorShares } = computeInNewYork([
      { authorUserId: null, authorName: "Sam" },
      sam,
    ]);

    expect(authorShares).toEqual([{ authorName: "Sam", fraction: 1 }]);
  });
});

describe("hour counts", () => {
  it("uses the clock hour of the nest's zone", () => {
    const { hourCounts } = computeInNewYork([
      { occurredAt: "2026-03-10T03:59:00.000Z" },
    ]);

    expect(hourCounts.indexOf(1)).toBe(23);
  });
});
