import type { Entry, Subject, Tracker } from "@/api/types";
import { isSelected } from "@/lib/entries/entryFilter";
import { selectEntriesInRange } from "@/lib/insights/selectEntries";
import type { DayRange } from "@/lib/time/dayRange";

export interface ReportScope {
  range: DayRange;
  timeZone: string;
  trackers: readonly Tracker[];
  subjects: readonly Subject[];
}

export interface ReportRow {
  time: number;
  entry: Entry;
  tracker: Tracker;
  subjectName: string;
}

/** An empty list of ids selects everything. */
export interface ReportFilter {
  subjectIds: readonly string[];
  trackerIds: readonly string[];
}

export function selectReportTrackers(
  trackers: readonly Tracker[],
  { subjectIds, trackerIds }: ReportFilter,
): Tracker[] {
  return trackers.filter(
    ({ id, subjectId }) =>
      isSelected(trackerIds, id) && isSelected(subjectIds, subjectId),
  );
}

/** Returns a row for each of `entries` (newest first) that is within `scope`, oldest first. */
export function buildReportRows(
  entries: readonly Entry[],
  scope: ReportScope,
): ReportRow[] {
  const trackers = new Map(
    scope.trackers.map((tracker) => [tracker.id, tracker]),
  );
  const subjectNames = new Map<string | null, string>(
    scope.subjects.map((subject) => [subject.id, subject.name]),
  );
  const rows: ReportRow[] = [];
  for (const entry of selectEntriesInRange(
    entries,
    scope.range,
    scope.timeZone,
  )) {
    const tracker = trackers.get(entry.trackerId);
    if (tracker) {
      rows.push({
        time: Date.parse(entry.occurredAt),
        entry,
        tracker,
        subjectName: subjectNames.get(tracker.subjectId) ?? "",
      });
    }
  }
  return rows.reverse();
}
