import { createStore } from "zustand/vanilla";

import { RequestError } from "@/api/errors";
import type { Entry, Nest } from "@/api/types";
import { Backoff } from "@/sync/Backoff";
import { NestDirectory } from "@/sync/cache/NestDirectory";
import { coalesceCalls } from "@/sync/coalesceCalls";
import { Notices } from "@/sync/Notices";
import { Delivery } from "@/sync/outbox/Delivery";
import { EntryCommands } from "@/sync/outbox/EntryCommands";
import { countUnsentEntries, type OutboxItem } from "@/sync/outbox/items";
import { Outbox } from "@/sync/outbox/Outbox";
import { OutboxSender } from "@/sync/outbox/OutboxSender";
import { PhotoUploader } from "@/sync/outbox/PhotoUploader";
import { tolerateFailure } from "@/sync/tolerateFailure";
import type { SyncContext, SyncNotice, SyncState } from "@/sync/types";

export const INITIAL_SYNC_STATE: SyncState = {
  nests: null,
  currentNestId: null,
  cachedNests: {},
  syncedAt: {},
  isOnline: true,
  outbox: [],
  uploadProgress: {},
  notices: [],
};

/** A photo's removal waits while that photo uploads, so the end of an upload can unblock it. */
function canUnblockPhotoRemoval(
  state: SyncState,
  previous: SyncState,
): boolean {
  const hasUploadEnded =
    Object.keys(state.uploadProgress).length <
    Object.keys(previous.uploadProgress).length;
  return (
    hasUploadEnded && state.outbox.some(({ type }) => type === "photoDelete")
  );
}

/**
 * Keeps one user's nests in step with the server. The methods that use the
 * network never reject: they resolve to whether they succeeded.
 */
export class SyncEngine {
  readonly store = createStore<SyncState>(() => INITIAL_SYNC_STATE);
  readonly entries: EntryCommands;
  /** Sends the outbox, and retries with backoff after a failure. Photos follow in the background. */
  readonly sendOutbox: () => Promise<boolean>;
  readonly uploadPhotos: () => Promise<boolean>;
  private readonly outbox: Outbox;
  private readonly directory: NestDirectory;
  private readonly notices: Notices;
  private readonly signal: AbortSignal;

  constructor(
    dependencies: Omit<SyncContext, "store">,
    getAuthorName: () => string,
  ) {
    const context = { ...dependencies, store: this.store };
    this.signal = context.signal;
    this.outbox = new Outbox(context);
    this.notices = new Notices(context);
    this.directory = new NestDirectory(context, this.handleMembershipRemoved);
    this.entries = new EntryCommands(
      context,
      this.outbox,
      getAuthorName,
      () => void this.sendOutbox(),
    );

    const delivery = new Delivery(
      this.outbox,
      this.directory,
      this.handleMembershipRemoved,
    );
    const sender = new OutboxSender(
      context,
      this.outbox,
      delivery,
      this.notices,
    );
    const uploader = new PhotoUploader(context, this.outbox, delivery);
    this.uploadPhotos = this.createRetryingTask(() => uploader.uploadAll());
    this.sendOutbox = this.createRetryingTask(async () => {
      await sender.sendAll();
      void this.uploadPhotos();
    });
    this.store.subscribe((state, previous) => {
      if (canUnblockPhotoRemoval(state, previous)) void this.sendOutbox();
    });
  }

  /** Reads the outbox and the cache. Rejects only if the outbox is unreadable. */
  async load(): Promise<void> {
    await Promise.all([
      this.outbox.load(),
      this.directory.load(),
      tolerateFailure("read the notices", this.notices.load()),
    ]);
  }

  syncNest(nestId: string): Promise<boolean> {
    return this.trackConnection(() => this.directory.syncNest(nestId));
  }

  syncAllNests = coalesceCalls(() =>
    this.trackConnection(() => this.directory.syncAllNests()),
  );

  /** Sends the outbox and syncs every nest of the user. */
  async syncAll(): Promise<boolean> {
    const results = await Promise.all([this.sendOutbox(), this.syncAllNests()]);
    return results.every(Boolean);
  }

  /** Switches to `nest`, which may be one that the user has just created or joined. */
  async selectNest(nest: Nest): Promise<void> {
    await this.directory.selectNest(nest);
    void this.syncNest(nest.id);
  }

  /** Adds entries that were fetched from the history to the cache. */
  mergeEntries(nestId: string, entries: readonly Entry[]): Promise<void> {
    return this.directory.mergeEntries(nestId, entries);
  }

  /** Clears a nest that the user has left or deleted, with its unsent entries and notices. */
  async forgetNest(nestId: string): Promise<void> {
    await this.outbox.removeItems((item) => item.nestId === nestId);
    await this.directory.removeNest(nestId);
    await this.notices.removeNotices((notice) => notice.nestId === nestId);
  }

  clearOutbox(): Promise<void> {
    return this.outbox.removeItems(() => true);
  }

  dismissNotice(dismissed: SyncNotice): void {
    void this.notices.removeNotices((notice) => notice === dismissed);
  }

  private handleMembershipRemoved = async (nestId: string): Promise<void> => {
    // The outbox waits for the next session, which can report the loss.
    if (this.signal.aborted) return;
    const { nests, cachedNests, outbox } = this.store.getState();
    const isInNest = (item: OutboxItem) => item.nestId === nestId;
    const nest =
      cachedNests[nestId]?.metadata.nest ??
      nests?.find(({ id }) => id === nestId);
    const unsentEntryCount = countUnsentEntries(outbox.filter(isInNest));
    if (nest || unsentEntryCount > 0) {
      await this.notices.addNotice({
        type: "nestLost",
        nestId,
        nestName: nest?.name ?? null,
        unsentEntryCount,
      });
    }
    await Promise.all([
      this.directory.removeNest(nestId),
      this.outbox.removeItems(isInNest),
    ]);
  };

  private async attemptTask(task: () => Promise<void>): Promise<boolean> {
    if (this.signal.aborted) return false;
    try {
      await task();
      return true;
    } catch (error) {
      if (!(error instanceof RequestError))
        console.warn("Failed to sync", error);
      return false;
    }
  }

  private async trackConnection(task: () => Promise<void>): Promise<boolean> {
    const isOnline = await this.attemptTask(task);
    const wasOnline = this.store.getState().isOnline;
    if (isOnline !== wasOnline) this.store.setState({ isOnline });
    if (isOnline && !wasOnline) void this.sendOutbox();
    return isOnline;
  }

  private createRetryingTask(
    task: () => Promise<void>,
  ): () => Promise<boolean> {
    const backoff: Backoff = new Backoff(() => void runTask(), this.signal);
    const runTask = coalesceCalls(async () => {
      const hasSucceeded = await this.attemptTask(task);
      if (hasSucceeded) backoff.reset();
      else backoff.scheduleRetry();
      return hasSucceeded;
    });
    return runTask;
  }
}
