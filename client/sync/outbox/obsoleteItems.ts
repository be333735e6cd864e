import { getEntryIds, type OutboxItem } from "@/sync/outbox/items";
import type { EntrySet } from "@/sync/types";

/** Whether a queued delete of its entry replaces `item`. A create that has not failed may be committed, so it is still sent. */
export function isSupersededByDelete(item: OutboxItem): boolean {
  if (item.type === "create" || item.type === "delete")
    return item.failureCode !== null;
  return true;
}

/**
 * Whether `item` failed and the server's state has since left nothing to retry: the entry
 * was deleted, or an earlier request that timed out has committed the create after all.
 */
export function isObsoleteFailure(
  item: OutboxItem,
  cachedEntries: EntrySet | undefined,
): boolean {
  if (item.failureCode === null) return false;
  return getEntryIds(item).every((entryId) => {
    const cached = cachedEntries?.byId.get(entryId);
    if (!cached) return false;
    return item.type === "create" || cached.deletedAt !== null;
  });
}
