import { getPinPlacement } from "@/lib/widgets/pinPlacement";
import { buildTracker } from "@/testing/factories";

const trackers = [
  buildTracker({ id: "unpinned" }),
  buildTracker({ id: "number", kind: "number", pinned: true }),
  ...["a", "b", "c", "d", "e"].map((id) => buildTracker({ id, pinned: true })),
];

it.each([
  ["number", "needsValue"],
  ["d", "widget"],
  ["e", "widgetFull"],
])("reports the tracker %s as %s", (id, expected) => {
  const tracker = trackers.find((candidate) => candidate.id === id);

  expect(getPinPlacement(tracker, trackers)).toBe(expected);
});
