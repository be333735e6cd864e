import type { Tracker } from "@/api/types";
import { QUICK_LOG_TRACKER_COUNT } from "@/lib/widgets/quickLog";

export type PinPlacement = "widget" | "widgetFull" | "needsValue";

/** Whether the quick-log widget shows the pinned `tracker`, or why not. `activeTrackers` is in the nest's order. */
export function getPinPlacement(
  tracker: Tracker,
  activeTrackers: readonly Tracker[],
): PinPlacement {
  if (tracker.kind !== "completion") return "needsValue";
  const index = activeTrackers
    .filter(({ pinned, kind }) => pinned && kind === "completion")
    .findIndex(({ id }) => id === tracker.id);
  return index < QUICK_LOG_TRACKER_COUNT ? "widget" : "widgetFull";
}
