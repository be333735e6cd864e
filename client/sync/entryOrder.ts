import type { Entry } from "@/api/types";

/** The server's history order. Timestamps are fixed-width UTC, so they compare as strings. */
function compareNewestFirst(first: Entry, second: Entry): number {
  if (first.occurredAt !== second.occurredAt)
    return first.occurredAt > second.occurredAt ? -1 : 1;
  return first.id > second.id ? -1 : 1;
}

/** Removes the ids of `changes` from `sorted` and inserts those that are not deleted, in linear time. */
export function replaceEntries<T extends Entry>(
  sorted: readonly T[],
  changes: ReadonlyMap<string, T>,
): readonly T[] {
  if (changes.size === 0) return sorted;
  const insertions = [...changes.values()]
    .filter((entry) => !entry.deletedAt)
    .sort(compareNewestFirst);
  const result: T[] = [];
  let insertionIndex = 0;
  for (const entry of sorted) {
    if (changes.has(entry.id)) continue;
    let insertion = insertions[insertionIndex];
    while (insertion && compareNewestFirst(insertion, entry) < 0) {
      result.push(insertion);
      insertion = insertions[++insertionIndex];
    }
    result.push(entry);
  }
  return result.concat(insertions.slice(insertionIndex));
}
