import { hasErrorCode, isRejection } from "@/api/errors";
import type { EditConflict, Entry, NewEntry } from "@/api/types";
import type { Notices } from "@/sync/Notices";
import type { Delivery } from "@/sync/outbox/Delivery";
import {
  selectEntryItems,
  type ItemOfType,
  type OutboxItem,
} from "@/sync/outbox/items";
import {
  isObsoleteFailure,
  isSupersededByDelete,
} from "@/sync/outbox/obsoleteItems";
import type { Outbox } from "@/sync/outbox/Outbox";
import {
  selectCreateBatch,
  selectSendableItems,
  type SerialItem,
} from "@/sync/outbox/selectBatch";
import type { SyncContext } from "@/sync/types";

function toNewEntry(entry: Entry): NewEntry {
  return {
    id: entry.id,
    trackerId: entry.trackerId,
    occurredAt: entry.occurredAt,
    loggedAt: entry.loggedAt,
    valueNumber: entry.valueNumber,
    valueText: entry.valueText,
    valueBool: entry.valueBool,
    note: entry.note,
    routineRunId: entry.routineRunId,
  };
}

/** Sends creates, edits and deletes serially, in the order in which they were made. */
export class OutboxSender {
  constructor(
    private readonly context: SyncContext,
    private readonly outbox: Outbox,
    private readonly delivery: Delivery,
    private readonly notices: Notices,
  ) {}

  /** Resolves when nothing is left to send, and rejects on a transient failure. Calls must not overlap. */
  async sendAll(): Promise<void> {
    while (!this.context.signal.aborted) {
      await this.discardObsoleteFailures();
      await this.discardSupersededItems();
      const items = selectSendableItems(this.outbox.items, this.isHeld);
      const [item] = items;
      if (!item) return;
      if (item.type === "create")
        await this.sendCreates(item.nestId, selectCreateBatch(items));
      else await this.sendChange(item);
    }
  }

  private isHeld = (item: OutboxItem): boolean =>
    this.outbox.heldItemIds.has(item.id) ||
    // A removal must not overtake the upload of the same photo.
    (item.type === "photoDelete" &&
      item.photoId in this.context.store.getState().uploadProgress);

  private async discardObsoleteFailures(): Promise<void> {
    const { cachedNests } = this.context.store.getState();
    await this.outbox.removeItems((item) =>
      isObsoleteFailure(item, cachedNests[item.nestId]?.entries),
    );
  }

  private async discardSupersededItems(): Promise<void> {
    for (const item of this.outbox.items) {
      if (
        item.type !== "delete" ||
        item.failureCode !== null ||
        this.isHeld(item)
      )
        continue;
      const entryItems = selectEntryItems(this.outbox.items, item.entryId);
      if (entryItems.includes(item) && entryItems.some(isSupersededByDelete)) {
        await this.outbox.removeEntryItems(item.entryId, isSupersededByDelete);
      }
    }
  }

  private async sendCreates(
    nestId: string,
    items: ItemOfType<"create">[],
  ): Promise<void> {
    let response;
    try {
      const entries = items.flatMap((item) => item.entries.map(toNewEntry));
      response = await this.context.api.post("/entries", { body: { entries } });
    } catch (error) {
      if (!isRejection(error)) throw error;
      for (const item of items)
        await this.delivery.rejectItem(item, error.code);
      return;
    }

    const { results } = response;
    const acceptedEntries = results.flatMap((result) =>
      result.status === "accepted" ? [result.entry] : [],
    );
    const acceptedIds = new Set(acceptedEntries.map(({ id }) => id));
    const isAccepted = (item: ItemOfType<"create">) =>
      item.entries.every(({ id }) => acceptedIds.has(id));
    await this.delivery.acceptItems(
      nestId,
      items.filter(isAccepted),
      acceptedEntries,
    );

    for (const item of items.filter((candidate) => !isAccepted(candidate))) {
      const codes = results.flatMap((result) =>
        result.status === "rejected" &&
        item.entries.some(({ id }) => id === result.id)
          ? [result.error.code]
          : [],
      );
      // In a routine run, only the invalid entry carries the reason.
      const reason = codes.find((code) => code !== "routine_run_rejected");
      await this.delivery.rejectItem(item, reason ?? "routine_run_rejected");
    }
  }

  private async sendChange(
    item: Exclude<SerialItem, { type: "create" }>,
  ): Promise<void> {
    try {
      await this.delivery.acceptItems(
        item.nestId,
        [item],
        [await this.requestChange(item)],
      );
    } catch (error) {
      if (!isRejection(error)) throw error;
      if (error.code === "edit_conflict") {
        await this.adoptConflictingEntry(item, error.body as EditConflict);
      } else if (
        item.type !== "edit" &&
        hasErrorCode(error, "not_found", "entry_deleted")
      ) {
        await this.delivery.acceptItems(item.nestId, [item], []);
      } else {
        await this.delivery.rejectItem(item, error.code);
      }
    }
  }

  private requestChange(
    item: Exclude<SerialItem, { type: "create" }>,
  ): Promise<Entry> {
    const { api } = this.context;
    switch (item.type) {
      case "edit":
        return api.patch("/entries/{entryId}", {
          path: { entryId: item.entry.id },
          body: { ...item.changes, updatedAt: item.updatedAt },
        });
      case "delete":
        return api.delete("/entries/{entryId}", {
          path: { entryId: item.entryId },
        });
      case "photoDelete":
        return api.delete("/entries/{entryId}/photos/{photoId}", {
          path: { entryId: item.entryId, photoId: item.photoId },
        });
    }
  }

  private async adoptConflictingEntry(
    item: OutboxItem,
    { entry }: EditConflict,
  ): Promise<void> {
    await this.delivery.acceptItems(item.nestId, [item], [entry]);
    await this.notices.addNotice({
      type: "editSuperseded",
      nestId: item.nestId,
    });
  }
}
