import type { OutboxItem } from "@/sync/outbox/items";
import type { EntryContent } from "@/sync/types";

/**
 * Clears the failures of one entry's `items`. Its create and edits all take the
 * content that the user sees, so none repeats a value that a later edit corrected.
 */
export function resubmitItems(
  items: OutboxItem[],
  entryId: string,
): OutboxItem[] {
  const changes: Partial<EntryContent> = {};
  let updatedAt = "";
  for (const item of items) {
    if (item.type !== "edit") continue;
    Object.assign(changes, item.changes);
    updatedAt = item.updatedAt;
  }

  return items.map((item) => {
    if (item.type === "edit")
      return { ...item, failureCode: null, changes, updatedAt };
    if (item.type === "create") {
      const entries = item.entries.map((entry) =>
        entry.id === entryId ? { ...entry, ...changes } : entry,
      );
      return { ...item, failureCode: null, entries };
    }
    return { ...item, failureCode: null };
  });
}
