import type { Routine, Tracker } from "@/api/types";

/** The trackers that logging `routine` covers, in its order. Archived ones are skipped. */
export function selectRoutineTrackers(
  routine: Routine,
  trackersById: ReadonlyMap<string, Tracker>,
): Tracker[] {
  return routine.trackerIds
    .flatMap((id) => trackersById.get(id) ?? [])
    .filter(({ archived }) => !archived);
}
