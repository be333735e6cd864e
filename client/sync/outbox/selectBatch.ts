import {
  getEntryIds,
  type ItemOfType,
  type OutboxItem,
} from "@/sync/outbox/items";

/** Well under the server's limits, so that a batch of long notes fits the timeout on a slow network. */
const MAX_BATCH_ENTRY_COUNT = 100;

export type SerialItem = Exclude<OutboxItem, { type: "photoUpload" }>;

/** The items that can be sent now, in order. A failed or held item blocks only later changes to its entries. */
export function selectSendableItems(
  items: OutboxItem[],
  isHeld: (item: OutboxItem) => boolean,
): SerialItem[] {
  const blockedEntryIds = new Set<string>();
  return items.filter((item): item is SerialItem => {
    if (item.type === "photoUpload") return false;
    const entryIds = getEntryIds(item);
    const isBlocked =
      item.failureCode !== null ||
      isHeld(item) ||
      entryIds.some((id) => blockedEntryIds.has(id));
    if (isBlocked) entryIds.forEach((id) => blockedEntryIds.add(id));
    return !isBlocked;
  });
}

/** The leading creates of `items` that belong to one nest and fit one request. */
export function selectCreateBatch(items: SerialItem[]): ItemOfType<"create">[] {
  const batch: ItemOfType<"create">[] = [];
  let entryCount = 0;
  for (const item of items) {
    if (
      item.type !== "create" ||
      item.nestId !== items[0]?.nestId ||
      entryCount >= MAX_BATCH_ENTRY_COUNT
    )
      break;
    batch.push(item);
    entryCount += item.entries.length;
  }
  return batch;
}

/** A photo uploads after its entry, and after removals that may free one of the entry's photo slots. */
export function selectUploadableItems(
  items: OutboxItem[],
): ItemOfType<"photoUpload">[] {
  const blockedEntryIds = new Set(
    items
      .filter(({ type }) => type !== "photoUpload" && type !== "edit")
      .flatMap(getEntryIds),
  );
  return items.filter(
    (item): item is ItemOfType<"photoUpload"> =>
      item.type === "photoUpload" &&
      item.failureCode === null &&
      !blockedEntryIds.has(item.entryId),
  );
}
