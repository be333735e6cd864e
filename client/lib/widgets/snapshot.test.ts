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

it("marks an unsent entry", () => {
  const entry = { ...buildEntry({ trackerId: "walk" }), syncState: "pending" };

  const { recentEntries } = buildSnapshot({ entries: [entry] });

  expect(recentEntries[0].entry.syncState).toBe("pending");
});
