import type { RequestErrorCode } from "@/api/errors";
import type { Entry, EntryPhoto } from "@/api/types";
import type { EntryContent } from "@/sync/types";

export type OutboxChange =
  /** One entry, or all entries of a routine run, so that a run is stored and sent as a whole. */
  | { type: "create"; entries: Entry[] }
  /** `entry` is the copy that was edited, for display when it is not in the cache. */
  | {
      type: "edit";
      entry: Entry;
      changes: Partial<EntryContent>;
      updatedAt: string;
    }
  | { type: "delete"; entryId: string; deletedAt: string }
  | { type: "photoUpload"; entryId: string; photo: EntryPhoto }
  | { type: "photoDelete"; entryId: string; photoId: string };

export type OutboxItem = OutboxChange & {
  id: string;
  nestId: string;
  /** Ascending in the order in which the changes were made. */
  sequence: number;
  /** The server's reason for rejecting the item, which is then not sent until it is resubmitted. */
  failureCode: RequestErrorCode | null;
};

export type ItemOfType<Type extends OutboxItem["type"]> = Extract<
  OutboxItem,
  { type: Type }
>;

export function getEntryIds(item: OutboxItem): string[] {
  if (item.type === "create") return item.entries.map(({ id }) => id);
  return [item.type === "edit" ? item.entry.id : item.entryId];
}

export function selectEntryItems(
  items: OutboxItem[],
  entryId: string,
): OutboxItem[] {
  return items.filter((item) => getEntryIds(item).includes(entryId));
}

/** The number of entries with an unsent creation, edit or photo, not counting deleted ones. */
export function countUnsentEntries(items: OutboxItem[]): number {
  const entryIds = new Set(items.flatMap(getEntryIds));
  for (const item of items) {
    if (item.type === "delete") entryIds.delete(item.entryId);
  }
  return entryIds.size;
}
