import type { Subject, Tracker } from "@/api/types";
import { joinCaption } from "@/lib/joinCaption";

/** Returns `Feed · Biscuit`, or only the tracker's name when it has no subject. */
export function formatTrackerTitle(
  tracker: Pick<Tracker, "name" | "subjectId">,
  subjectsById: ReadonlyMap<string, Pick<Subject, "name">>,
): string {
  const subject = tracker.subjectId
    ? subjectsById.get(tracker.subjectId)
    : undefined;
  return joinCaption(tracker.name, subject?.name);
}
