import type { RequestErrorCode } from "@/api/errors";
import type { Entry } from "@/api/types";
import type { NestDirectory } from "@/sync/cache/NestDirectory";
import type { OutboxItem } from "@/sync/outbox/items";
import type { Outbox } from "@/sync/outbox/Outbox";

/** Applies the server's answer for an outbox item to the cache and the outbox. */
export class Delivery {
  constructor(
    private readonly outbox: Outbox,
    private readonly directory: NestDirectory,
    private readonly onMembershipRemoved: (nestId: string) => Promise<void>,
  ) {}

  /** Caches `entries` before it removes `items`, so that an entry is always in one of the two. */
  async acceptItems(
    nestId: string,
    items: OutboxItem[],
    entries: Entry[],
  ): Promise<void> {
    await this.directory.mergeEntries(nestId, entries);
    const itemIds = new Set(items.map(({ id }) => id));
    await this.outbox.removeItems(({ id }) => itemIds.has(id));
  }

  async rejectItem(item: OutboxItem, code: RequestErrorCode): Promise<void> {
    if (code === "membership_removed")
      await this.onMembershipRemoved(item.nestId);
    else await this.outbox.markFailed(item.id, code);
  }
}
