import { replaceEntries } from "@/sync/entryOrder";
import type { OutboxItem } from "@/sync/outbox/items";
import type { EntrySet, LocalEntry } from "@/sync/types";

/** An entry's first failure stays visible while later changes wait behind it. */
function markUnsent(
  entry: LocalEntry,
  { failureCode }: OutboxItem,
): LocalEntry {
  if (entry.syncState === "failed") return entry;
  return failureCode
    ? { ...entry, syncState: "failed", failureCode }
    : { ...entry, syncState: "pending" };
}

function applyChange(
  entry: LocalEntry,
  item: Exclude<OutboxItem, { type: "create" }>,
): LocalEntry {
  switch (item.type) {
    case "edit":
      return markUnsent(
        { ...entry, ...item.changes, updatedAt: item.updatedAt },
        item,
      );
    case "delete":
      return item.failureCode
        ? markUnsent(entry, item)
        : { ...entry, deletedAt: item.deletedAt };
    case "photoDelete":
      return markUnsent(
        {
          ...entry,
          photos: entry.photos.filter(({ id }) => id !== item.photoId),
        },
        item,
      );
    case "photoUpload": {
      if (entry.photos.some(({ id }) => id === item.photo.id)) return entry;
      const uploadState = item.failureCode ? "failed" : "pending";
      return {
        ...entry,
        unsentPhotos: [
          ...(entry.unsentPhotos ?? []),
          { ...item.photo, uploadState },
        ],
      };
    }
  }
}

/** The entries of one nest as they will be once `items` are sent, newest first. */
export function applyOutbox(
  cached: EntrySet,
  items: OutboxItem[],
): readonly LocalEntry[] {
  const changes = new Map<string, LocalEntry>();
  const findEntry = (entryId: string) =>
    changes.get(entryId) ?? cached.byId.get(entryId);

  for (const item of items) {
    if (item.type === "create") {
      // A poll can deliver an entry before the response to its create arrives.
      const unsentEntries = item.entries.filter(({ id }) => !findEntry(id));
      unsentEntries.forEach((entry) =>
        changes.set(entry.id, markUnsent(entry, item)),
      );
    } else {
      const entry =
        item.type === "edit"
          ? (findEntry(item.entry.id) ?? item.entry)
          : findEntry(item.entryId);
      if (entry) changes.set(entry.id, applyChange(entry, item));
    }
  }
  return replaceEntries<LocalEntry>(cached.sorted, changes);
}
