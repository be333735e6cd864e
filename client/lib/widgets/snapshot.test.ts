import { buildWidgetSnapshot } from "@/lib/widgets/snapshot";
import { buildEntry } from "@/testing/factories";

import history from "../../../targets/tests/fixtures/history.json";
import nestResponse from "../../../targets/tests/fixtures/nest.json";
import session from "../../../targets/tests/fixtures/session.json";
import state from "../../../targets/tests/fixtures/state.json";

function buildSnapshot(overrides = {}) {
  return buildWidgetSnapshot({
    ...nestResponse,
    apiUrl: "https://api.tended.example",
    updatedAt: Date.parse("2026-03-10T14:00:00.000Z"),
    user: session.user,
    entries: history.entries,
    ...overrides,
  });
}

it("builds the snapshot that the Swift tests read", () => {
  expect(buildSnapshot()).toEqual(state.snapshot);
});

it("lists the pinned trackers in the nest's order, without archived ones", () => {
  const { pinnedTrackers } = buildSnapshot();

  expect(pinnedTrackers.map(({ tracker }) => tracker.id)).toEqual([
    "feed",
    "walk",
    "vitamin",
  ]);
});

it("skips a No when it selects the entry that starts the minimum interval", () => {
  const { pinnedTrackers } = buildSnapshot();

  expect(pinnedTrackers[2]).toMatchObject({
    lastEntry: { id: "entry-3", valueBool: false },
    lastDoneEntry: { id: "entry-1", valueBool: true },
  });
});

it.each([
  ["2026-03-10T15:01:59.999Z", "entry-2"],
  ["2026-03-10T15:02:00.000Z", undefined],
])("gives a second feeding at %s the conflict %s", (occurredAt, expected) => {
  const entry = buildEntry({ id: "entry-6", trackerId: "feed", occurredAt });

  const { pinnedTrackers } = buildSnapshot({
    entries: [entry, ...history.entries],
  });

  expect(pinnedTrackers[0].conflictingEntry?.id).toBe(expected);
});

it("marks an unsent entry", () => {
  const entry = { ...buildEntry({ trackerId: "walk" }), syncState: "pending" };

  const { recentEntries } = buildSnapshot({ entries: [entry] });

  expect(recentEntries[0].entry.syncState).toBe("pending");
});
