import { selectTileTrackers } from "@/lib/entries/selectTileTrackers";
import { buildTracker } from "@/testing/factories";

const trackers = ["a", "b", "c", "d", "e"].map((id) => buildTracker({ id }));
const entriesByTrackerId = new Map([
  ["e", [{}, {}]],
  ["d", [{}]],
]);

it("selects the four most used trackers, in the nest's order", () => {
  expect(
    selectTileTrackers(trackers, entriesByTrackerId).map(({ id }) => id),
  ).toEqual(["a", "b", "d", "e"]);
});

it("selects only pinned trackers once one is pinned", () => {
  const pinned = buildTracker({ id: "f", pinned: true });

  expect(selectTileTrackers([...trackers, pinned], entriesByTrackerId)).toEqual(
    [pinned],
  );
});
