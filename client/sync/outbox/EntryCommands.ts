import type { Entry, EntryPhoto } from "@/api/types";
import { UNDO_WINDOW_MS } from "@/constants/timing";
import { selectEntryItems, type OutboxItem } from "@/sync/outbox/items";
import type { Outbox } from "@/sync/outbox/Outbox";
import { resubmitItems } from "@/sync/outbox/resubmitItems";
import type { EntryContent, LocalEntry, SyncContext } from "@/sync/types";

/** Covers the time that the undo toast takes to appear and to leave. */
const UNDO_MARGIN_MS = 1_000;

export interface EntryDraft extends Partial<EntryContent> {
  trackerId: string;
  /** An id chosen in advance makes a repeated call a no-op. */
  id?: string;
  /** Set for an entry that was logged outside the app. Defaults to now, as does `occurredAt`. */
  loggedAt?: string;
  routineRunId?: string;
  /** Their files must already be in `PhotoFiles`. */
  photos?: EntryPhoto[];
}

type EntryReference = Pick<Entry, "id" | "nestId">;

/**
 * The changes that a user makes to entries. Each resolves once the change is in
 * storage, without waiting for the network, and rejects if it could not be stored.
 */
export class EntryCommands {
  constructor(
    private readonly context: SyncContext,
    private readonly outbox: Outbox,
    private readonly getAuthorName: () => string,
    private readonly requestSend: () => void,
  ) {}

  /** Stores `drafts` as one item: pass several only for a routine run. */
  async createEntries(nestId: string, drafts: EntryDraft[]): Promise<Entry[]> {
    const entries = drafts.map((draft) => this.buildEntry(nestId, draft));
    const items = [
      this.outbox.createItem(nestId, { type: "create", entries }),
      ...entries.flatMap((entry, index) =>
        this.createUploadItems(entry, drafts[index]?.photos ?? []),
      ),
    ];
    await this.outbox.addNewEntryItems(items);
    this.requestSend();
    return entries;
  }

  /** Editing a failed entry also resubmits it. */
  async editEntry(
    entry: LocalEntry,
    changes: Partial<EntryContent>,
  ): Promise<void> {
    // Later than the copy that was edited, even if this phone's clock is behind.
    const updatedAt = new Date(
      Math.max(this.context.getNow(), Date.parse(entry.updatedAt) + 1),
    ).toISOString();
    const { syncState, failureCode, unsentPhotos, ...serverFields } = entry;
    await this.addItems([
      this.outbox.createItem(entry.nestId, {
        type: "edit",
        entry: serverFields,
        changes,
        updatedAt,
      }),
    ]);
    const hasFailed = selectEntryItems(this.outbox.items, entry.id).some(
      (item) =>
        item.failureCode !== null &&
        (item.type === "create" || item.type === "edit"),
    );
    if (hasFailed) await this.retryEntry(entry.id);
  }

  /** Deletes without an undo. This is also how a create is undone. */
  async deleteEntries(entries: EntryReference[]): Promise<void> {
    await this.addItems(entries.map((entry) => this.createDeleteItem(entry)));
  }

  /** Holds the delete for `undoWindowMs`. The returned undo resolves to `false` once that has ended. */
  async deleteEntryWithUndo(
    entry: EntryReference,
    undoWindowMs = UNDO_WINDOW_MS,
  ): Promise<() => Promise<boolean>> {
    const { heldItemIds } = this.outbox;
    const item = this.createDeleteItem(entry);
    heldItemIds.add(item.id);
    await this.outbox.addItems([item]);

    const releaseHold = () => {
      heldItemIds.delete(item.id);
      this.requestSend();
    };
    const timer = setTimeout(releaseHold, undoWindowMs + UNDO_MARGIN_MS);
    return async () => {
      if (!heldItemIds.has(item.id)) return false;
      clearTimeout(timer);
      await this.outbox
        .removeItems(({ id }) => id === item.id)
        .finally(releaseHold);
      return true;
    };
  }

  /** Resubmits the entry's failed changes and photos. */
  async retryEntry(entryId: string): Promise<void> {
    await this.outbox.reviseEntryItems(entryId, (items) =>
      resubmitItems(items, entryId),
    );
    this.requestSend();
  }

  /** Drops a failed entry's unsent changes; if the server never had the entry, it is gone. */
  async discardEntryChanges(entryId: string): Promise<void> {
    await this.outbox.removeEntryItems(entryId, () => true);
  }

  async addPhotos(entry: EntryReference, photos: EntryPhoto[]): Promise<void> {
    await this.addItems(this.createUploadItems(entry, photos));
  }

  async removePhoto(entry: EntryReference, photoId: string): Promise<void> {
    // An unsent photo needs the removal too, since its upload may already be committed.
    await this.outbox.removeItems(
      (item) => item.type === "photoUpload" && item.photo.id === photoId,
    );
    await this.addItems([
      this.outbox.createItem(entry.nestId, {
        type: "photoDelete",
        entryId: entry.id,
        photoId,
      }),
    ]);
  }

  private async addItems(items: OutboxItem[]): Promise<void> {
    await this.outbox.addItems(items);
    this.requestSend();
  }

  private getTimestamp(): string {
    return new Date(this.context.getNow()).toISOString();
  }

  private createDeleteItem({ id, nestId }: EntryReference): OutboxItem {
    return this.outbox.createItem(nestId, {
      type: "delete",
      entryId: id,
      deletedAt: this.getTimestamp(),
    });
  }

  private createUploadItems(
    entry: EntryReference,
    photos: EntryPhoto[],
  ): OutboxItem[] {
    return photos.map(({ id, width, height }) =>
      this.outbox.createItem(entry.nestId, {
        type: "photoUpload",
        entryId: entry.id,
        photo: { id, width, height },
      }),
    );
  }

  private buildEntry(nestId: string, draft: EntryDraft): Entry {
    const loggedAt = draft.loggedAt ?? this.getTimestamp();
    return {
      id: draft.id ?? this.context.createId(),
      nestId,
      trackerId: draft.trackerId,
      occurredAt: draft.occurredAt ?? loggedAt,
      loggedAt,
      updatedAt: loggedAt,
      authorUserId: this.context.userId,
      guestLinkId: null,
      authorName: this.getAuthorName(),
      valueNumber: draft.valueNumber ?? null,
      valueText: draft.valueText ?? null,
      valueBool: draft.valueBool ?? null,
      note: draft.note ?? null,
      routineRunId: draft.routineRunId ?? null,
      deletedAt: null,
      revision: 0,
      photos: [],
    };
  }
}
