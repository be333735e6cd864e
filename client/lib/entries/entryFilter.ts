import type { Entry, Subject, Tracker } from "@/api/types";
import { normalizeText } from "@/lib/normalizeText";

/** An entry must match every field. An absent or empty field matches all entries. */
export interface EntryFilter {
  subjectIds?: string[];
  trackerIds?: string[];
  authorUserIds?: string[];
  search?: string;
}

interface NestNames {
  trackersById: ReadonlyMap<string, Tracker>;
  subjectsById: ReadonlyMap<string, Subject>;
}

export function hasSelection({
  subjectIds,
  trackerIds,
  authorUserIds,
}: EntryFilter): boolean {
  return [subjectIds, trackerIds, authorUserIds].some((ids) => ids?.length);
}

/** An absent or empty selection includes every `id`. */
export function isSelected(
  selectedIds: readonly string[] | undefined,
  id: string | null | undefined,
): boolean {
  return (
    !selectedIds?.length || (typeof id === "string" && selectedIds.includes(id))
  );
}

/** Each word of `search` must occur in the note, the text value, or the tracker's, subject's or author's name. */
export function createEntryMatcher(
  filter: EntryFilter,
  { trackersById, subjectsById }: NestNames,
  formatAuthorName: (authorName: string) => string,
): (entry: Entry) => boolean {
  const terms = normalizeText(filter.search ?? "")
    .split(/\s+/)
    .filter(Boolean);

  function containsTerms(entry: Entry, tracker: Tracker | undefined): boolean {
    const subject = subjectsById.get(tracker?.subjectId ?? "");
    const text = normalizeText(
      [
        entry.note,
        entry.valueText,
        formatAuthorName(entry.authorName),
        tracker?.name,
        subject?.name,
      ].join(" "),
    );
    return terms.every((term) => text.includes(term));
  }

  return (entry) => {
    const tracker = trackersById.get(entry.trackerId);
    return (
      isSelected(filter.trackerIds, entry.trackerId) &&
      isSelected(filter.subjectIds, tracker?.subjectId) &&
      isSelected(filter.authorUserIds, entry.authorUserId) &&
      (terms.length === 0 || containsTerms(entry, tracker))
    );
  };
}
