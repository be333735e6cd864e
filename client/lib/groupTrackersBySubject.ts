import type { Subject, Tracker } from "@/api/types";

export interface TrackerGroup {
  /** `null` for the trackers without a subject. */
  subject: Subject | null;
  trackers: Tracker[];
}

/** Groups follow the order of `subjects`, with the trackers that have none last. Empty groups are omitted. */
export function groupTrackersBySubject(
  trackers: readonly Tracker[],
  subjects: readonly Subject[],
): TrackerGroup[] {
  return [...subjects, null]
    .map((subject) => ({
      subject,
      trackers: trackers.filter(
        ({ subjectId }) => subjectId === (subject?.id ?? null),
      ),
    }))
    .filter((group) => group.trackers.length > 0);
}
