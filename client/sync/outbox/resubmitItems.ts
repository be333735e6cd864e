import type { OutboxItem } from "@/sync/outbox/items";
import type { EntryContent } from "@/sync/types";

interface Correction {
  changes: Partial<EntryContent>;
  updatedAt: string;
}

/**
 * Clears the failures of one entry's `items`. Its create and edits all take the
 * content that the user sees, plus `correction`, so none repeats a rejected value.
 */
export function resubmitItems(
  items: OutboxItem[],
  entryId: string,
  correction?: Correction,
): OutboxItem[] {
  const changes: Partial<EntryContent> = {};
  for (const item of items) {
    if (item.type === "edit") Object.assign(changes, item.changes);
  }
  Object.assign(changes, correction?.changes);

  return items.map((item) => {
    const resubmitted = { ...item, failureCode: null };
    if (resubmitted.type === "edit") {
      return {
        ...resubmitted,
        changes,
        updatedAt: correction?.updatedAt ?? resubmitted.updatedAt,
      };
    }
    if (resubmitted.type === "create") {
      const entries = resubmitted.entries.map((entry) =>
        entry.id === entryId ? { ...entry, ...changes } : entry,
      );
      return { ...resubmitted, entries };
    }
    return resubmitted;
  });
}
