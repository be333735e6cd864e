import type { Tracker } from "@/api/types";

const MAX_TILE_COUNT = 4;

/**
 * The pinned trackers or, until one is pinned, those with the most entries. Both
 * keep the order of `trackers`, so that a tile does not move when it is logged.
 */
export function selectTileTrackers(
  trackers: readonly Tracker[],
  entriesByTrackerId: ReadonlyMap<string, readonly unknown[]>,
): Tracker[] {
  const pinnedTrackers = trackers.filter(({ pinned }) => pinned);
  if (pinnedTrackers.length > 0) return pinnedTrackers.slice(0, MAX_TILE_COUNT);

  const countEntries = ({ id }: Tracker) =>
    entriesByTrackerId.get(id)?.length ?? 0;
  const mostUsed = [...trackers]
    .sort((first, second) => countEntries(second) - countEntries(first))
    .slice(0, MAX_TILE_COUNT);
  return trackers.filter((tracker) => mostUsed.includes(tracker));
}
