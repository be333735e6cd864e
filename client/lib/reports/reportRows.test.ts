import {
  buildReportRows,
  selectReportTrackers,
} from "@/lib/reports/reportRows";
import { parseIsoDay } from "@/lib/time/zonedDays";
import { buildEntry, buildTracker } from "@/testing/factories";

const MARCH_IN_NEW_YORK = {
  range: {
    firstDay: parseIsoDay("2026-03-01"),
    lastDay: parseIsoDay("2026-03-31"),
  },
  timeZone: "America/New_York",
  trackers: [buildTracker()],
  subjects: [],
};

function listRowIds(entryFields) {
  const entries = entryFields.map((fields) => buildEntry(fields));
  return buildReportRows(entries, MARCH_IN_NEW_YORK).map((row) => row.entry.id);
}

describe("buildReportRows", () => {
  it("bounds the range in the nest's zone", () => {
    const ids = listRowIds([
      { id: "march-31", occurredAt: "2026-04-01T03:30:00.000Z" },
      { id: "february-28", occurredAt: "2026-03-01T04:30:00.000Z" },
    ]);

    expect(ids).toEqual(["march-31"]);
  });

  it("omits deleted entries", () => {
    expect(listRowIds([{ deletedAt: "2026-03-11T00:00:00.000Z" }])).toEqual([]);
  });

  it("omits entries of trackers outside the scope", () => {
    expect(listRowIds([{ trackerId: "tracker-2" }])).toEqual([]);
  });

  it("lists the oldest entry first", () => {
    const ids = listRowIds([
      { id: "newer", occurredAt: "2026-03-12T00:00:00.000Z" },
      { id: "older", occurredAt: "2026-03-11T00:00:00.000Z" },
    ]);

    expect(ids).toEqual(["older", "newer"]);
  });
});

describe("selectReportTrackers", () => {
  const trackers = [
    buildTracker({ id: "feed", subjectId: "dog" }),
    buildTracker({ id: "walk", subjectId: "dog" }),
    buildTracker({ id: "trash", subjectId: null }),
  ];

  it.each([
    [[], [], ["feed", "walk", "trash"]],
    [["dog"], [], ["feed", "walk"]],
    [[], ["trash"], ["trash"]],
    [["dog"], ["walk", "trash"], ["walk"]],
  ])(
    "with subjectIds=%j and trackerIds=%j selects %j",
    (subjectIds, trackerIds, expectedIds) => {
      const selection = selectReportTrackers(trackers, {
        subjectIds,
        trackerIds,
      });

      expect(selection.map((tracker) => tracker.id)).toEqual(expectedIds);
    },
  );
});
