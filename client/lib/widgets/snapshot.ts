import type { Nest, Subject, Tracker, User } from "@/api/types";
import { findConflictingEntry } from "@/lib/entries/duplicates";
import type {
  PinnedTracker,
  WidgetEntry,
  WidgetSnapshot,
  WidgetTracker,
} from "@/lib/widgets/types";
import type { LocalEntry } from "@/sync/types";

const RECENT_ENTRY_COUNT = 3;
const VALUE_TEXT_MAX_LENGTH = 60;

interface SnapshotSource {
  apiUrl: string;
  updatedAt: number;
  user: User;
  nest: Nest;
  subjects: readonly Subject[];
  trackers: readonly Tracker[];
  /** Newest first. */
  entries: readonly LocalEntry[];
}

function summarizeTracker(
  tracker: Tracker,
  subjects: readonly Subject[],
): WidgetTracker {
  const { id, name, kind, unit, color, icon, minIntervalMinutes } = tracker;
  const subject = subjects.find((subject) => subject.id === tracker.subjectId);
  const subjectName = subject?.name ?? null;
  return { id, name, subjectName, kind, unit, color, icon, minIntervalMinutes };
}

function summarizeEntry(entry: LocalEntry): WidgetEntry {
  return {
    id: entry.id,
    trackerId: entry.trackerId,
    occurredAt: entry.occurredAt,
    authorUserId: entry.authorUserId,
    authorName: entry.authorName,
    valueNumber: entry.valueNumber,
    valueText:
      entry.valueText &&
      [...entry.valueText].slice(0, VALUE_TEXT_MAX_LENGTH).join(""),
    valueBool: entry.valueBool,
    syncState: entry.syncState ?? null,
  };
}

function buildPinnedTracker(
  tracker: Tracker,
  { subjects, entries }: SnapshotSource,
): PinnedTracker {
  const isOwnEntry = (entry: LocalEntry) => entry.trackerId === tracker.id;
  const lastEntry = entries.find(isOwnEntry);
  const doneEntries =
    tracker.minIntervalMinutes === null
      ? []
      : entries.filter(
          (entry) => isOwnEntry(entry) && entry.valueBool !== false,
        );
  const [lastDoneEntry] = doneEntries;
  const conflictingEntry =
    lastDoneEntry && findConflictingEntry(tracker, doneEntries, lastDoneEntry);
  return {
    tracker: summarizeTracker(tracker, subjects),
    lastEntry: lastEntry ? summarizeEntry(lastEntry) : null,
    lastDoneEntry: lastDoneEntry ? summarizeEntry(lastDoneEntry) : null,
    conflictingEntry: conflictingEntry
      ? summarizeEntry(conflictingEntry)
      : null,
  };
}

export function buildWidgetSnapshot(source: SnapshotSource): WidgetSnapshot {
  const { apiUrl, updatedAt, user, subjects, trackers, entries } = source;
  const { id, name, timezone, isPrimary, proExpiresAt } = source.nest;
  return {
    version: 1,
    apiUrl,
    updatedAt: new Date(updatedAt).toISOString(),
    user: { id: user.id, displayName: user.displayName ?? "" },
    nest: { id, name, timezone, isPrimary, proExpiresAt },
    recentEntries: entries.slice(0, RECENT_ENTRY_COUNT).flatMap((entry) =>
      trackers
        .filter((tracker) => tracker.id === entry.trackerId)
        .map((tracker) => ({
          tracker: summarizeTracker(tracker, subjects),
          entry: summarizeEntry(entry),
        })),
    ),
    pinnedTrackers: trackers
      .filter(({ pinned, archived }) => pinned && !archived)
      .sort((first, second) => first.sortOrder - second.sortOrder)
      .map((tracker) => buildPinnedTracker(tracker, source)),
  };
}
