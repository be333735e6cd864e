import type { Entry } from "@/api/types";
import { replaceEntries } from "@/sync/entryOrder";
import type { EntrySet } from "@/sync/types";

const EMPTY_SET: EntrySet = { sorted: [], byId: new Map() };

/** The incoming entries that are unknown or have a higher revision than the known copy, by id. */
export function selectNewerEntries(
  set: EntrySet,
  incoming: readonly Entry[],
): Map<string, Entry> {
  const newerEntries = new Map<string, Entry>();
  for (const entry of incoming) {
    const known = newerEntries.get(entry.id) ?? set.byId.get(entry.id);
    if (!known || entry.revision > known.revision)
      newerEntries.set(entry.id, entry);
  }
  return newerEntries;
}

export function applyEntryChanges(
  set: EntrySet,
  changes: ReadonlyMap<string, Entry>,
): EntrySet {
  const byId = new Map(set.byId);
  changes.forEach((entry) => byId.set(entry.id, entry));
  return { sorted: replaceEntries(set.sorted, changes), byId };
}

export function createEntrySet(entries: readonly Entry[]): EntrySet {
  const byId = selectNewerEntries(EMPTY_SET, entries);
  return { sorted: replaceEntries([], byId), byId };
}

/** Drops what occurred before `completeFrom`, except each tracker's latest such entry. */
export function pruneEntrySet(set: EntrySet, completeFrom: string): EntrySet {
  const byId = new Map<string, Entry>();
  set.byId.forEach((entry) => {
    if (entry.occurredAt >= completeFrom) byId.set(entry.id, entry);
  });
  const trackerIdsWithOldEntry = new Set<string>();
  const sorted = set.sorted.filter((entry) => {
    if (entry.occurredAt >= completeFrom) return true;
    if (trackerIdsWithOldEntry.has(entry.trackerId)) return false;
    trackerIdsWithOldEntry.add(entry.trackerId);
    byId.set(entry.id, entry);
    return true;
  });
  return { sorted, byId };
}

/** Whether a delete or backdate left a tracker with a latest entry that only the server knows. */
export function losesLatestEntry(
  before: EntrySet,
  after: EntrySet,
  changes: Iterable<Entry>,
  completeFrom: string,
): boolean {
  return [...changes].some((entry) => {
    const previous = before.byId.get(entry.id);
    if (
      !previous ||
      (!entry.deletedAt && entry.occurredAt >= previous.occurredAt)
    )
      return false;
    const latest = after.sorted.find(
      ({ trackerId }) => trackerId === entry.trackerId,
    );
    return !latest || latest.occurredAt < completeFrom;
  });
}
