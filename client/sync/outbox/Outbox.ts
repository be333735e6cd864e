import pLimit from "p-limit";

import type { RequestErrorCode } from "@/api/errors";
import {
  getEntryIds,
  selectEntryItems,
  type OutboxChange,
  type OutboxItem,
} from "@/sync/outbox/items";
import { OutboxStorage } from "@/sync/outbox/OutboxStorage";
import { tolerateFailure } from "@/sync/tolerateFailure";
import type { SyncContext } from "@/sync/types";

/**
 * The queue of unsent changes. Writes are serial, and each reaches storage
 * before it reaches the state; if storage fails, it rejects and changes nothing.
 */
export class Outbox {
  private readonly storage: OutboxStorage;
  private readonly enqueueWrite = pLimit(1);
  private nextSequence = 0;
  /** Ids of deletes that can still be undone. Not stored, since a restart ends the undo. */
  readonly heldItemIds = new Set<string>();

  constructor(private readonly context: SyncContext) {
    this.storage = new OutboxStorage(context.storage, context.userId);
  }

  get items(): OutboxItem[] {
    return this.context.store.getState().outbox;
  }

  async load(): Promise<void> {
    const items = await this.storage.loadItems();
    this.nextSequence = (items[items.length - 1]?.sequence ?? -1) + 1;
    this.publish(items);
  }

  createItem(nestId: string, change: OutboxChange): OutboxItem {
    return {
      ...change,
      id: this.context.createId(),
      nestId,
      sequence: this.nextSequence++,
      failureCode: null,
    };
  }

  addItems(items: OutboxItem[]): Promise<void> {
    return this.enqueueWrite(() => this.appendItems(items));
  }

  /** Does nothing if one of the entries of `items` is already queued. */
  addNewEntryItems(items: OutboxItem[]): Promise<void> {
    return this.enqueueWrite(async () => {
      const isQueued = items
        .flatMap(getEntryIds)
        .some((entryId) => selectEntryItems(this.items, entryId).length > 0);
      if (!isQueued) await this.appendItems(items);
    });
  }

  /** `revise` receives the entry's current items and returns new versions of those that change. */
  reviseEntryItems(
    entryId: string,
    revise: (items: OutboxItem[]) => OutboxItem[],
  ): Promise<void> {
    return this.enqueueWrite(() =>
      this.replaceItems(revise(selectEntryItems(this.items, entryId))),
    );
  }

  removeItems(isRemoved: (item: OutboxItem) => boolean): Promise<void> {
    return this.enqueueWrite(() =>
      this.deleteItems(this.items.filter(isRemoved)),
    );
  }

  /** Removes the entry's items that match. A routine run's create loses only this entry. */
  removeEntryItems(
    entryId: string,
    isRemoved: (item: OutboxItem) => boolean,
  ): Promise<void> {
    return this.enqueueWrite(async () => {
      const items = selectEntryItems(this.items, entryId).filter(isRemoved);
      const run = items.find(
        (item) => item.type === "create" && item.entries.length > 1,
      );
      await this.deleteItems(items.filter((item) => item !== run));
      if (run?.type === "create") {
        await this.replaceItems([
          { ...run, entries: run.entries.filter(({ id }) => id !== entryId) },
        ]);
      }
    });
  }

  markFailed(itemId: string, failureCode: RequestErrorCode): Promise<void> {
    return this.enqueueWrite(() =>
      this.replaceItems(
        this.items
          .filter(({ id }) => id === itemId)
          .map((item) => ({ ...item, failureCode })),
      ),
    );
  }

  private async appendItems(items: OutboxItem[]): Promise<void> {
    await this.storage.saveItems(items);
    this.publish([...this.items, ...items]);
  }

  private async replaceItems(replacements: OutboxItem[]): Promise<void> {
    await this.storage.saveItems(replacements);
    this.publish(
      this.items.map(
        (item) => replacements.find(({ id }) => id === item.id) ?? item,
      ),
    );
  }

  private async deleteItems(items: OutboxItem[]): Promise<void> {
    if (items.length === 0) return;
    await this.storage.removeItems(items);
    const deletedItems = new Set(items);
    this.publish(this.items.filter((item) => !deletedItems.has(item)));
    for (const item of items) {
      if (item.type === "photoUpload") {
        await tolerateFailure(
          "remove a photo file",
          this.context.photoFiles.remove(item.photo.id),
        );
      }
    }
  }

  private publish(outbox: OutboxItem[]): void {
    this.context.store.setState({ outbox });
  }
}
