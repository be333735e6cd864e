import { buildFeedItems } from "@/lib/entries/feedItems";
import { buildEntry } from "@/testing/factories";

const TIME_ZONE = "America/New_York";
const morning = { name: "Morning", trackerIds: ["walk", "feed"] };
const run = [
  buildEntry({ id: "b", trackerId: "feed", routineRunId: "run-1" }),
  buildEntry({ id: "a", trackerId: "walk", routineRunId: "run-1" }),
];

it("starts a day at midnight in the nest's zone", () => {
  const entries = [
    buildEntry({ id: "b", occurredAt: "2026-03-09T04:30:00.000Z" }),
    buildEntry({ id: "a", occurredAt: "2026-03-09T03:30:00.000Z" }),
  ];

  expect(
    buildFeedItems(entries, TIME_ZONE, []).map(({ type }) => type),
  ).toEqual(["day", "entry", "day", "entry"]);
});

it("gives a run its own card, in the routine's order", () => {
  expect(
    buildFeedItems([buildEntry({ id: "c" }), ...run], TIME_ZONE, [morning]),
  ).toMatchObject([
    { type: "day" },
    { key: "c", rowIndex: 0, rowCount: 1 },
    { type: "gap" },
    { type: "run", routineName: "Morning", entryCount: 2 },
    { key: "a", rowIndex: 1, rowCount: 3 },
    { key: "b", rowIndex: 2, rowCount: 3 },
  ]);
});

it("leaves a run unnamed when two routines could have produced it", () => {
  const routines = [morning, { ...morning, name: "Evening" }];

  expect(buildFeedItems(run, TIME_ZONE, routines)[1]).toMatchObject({
    type: "run",
    routineName: undefined,
  });
});

it("shows the only listed entry of a run as a plain row", () => {
  expect(
    buildFeedItems([run[0]], TIME_ZONE, [morning]).map(({ type }) => type),
  ).toEqual(["day", "entry"]);
});
