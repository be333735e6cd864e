import { hasErrorCode } from "@/api/errors";
import { fetchHistoryPages } from "@/api/history";
import type { Entry } from "@/api/types";
import { DAY_MS } from "@/lib/time/durations";
import {
  applyEntryChanges,
  createEntrySet,
  losesLatestEntry,
  selectNewerEntries,
} from "@/sync/cache/entrySet";
import {
  NestCacheStorage,
  type StoredNest,
} from "@/sync/cache/NestCacheStorage";
import { coalesceCalls } from "@/sync/coalesceCalls";
import type { SyncContext } from "@/sync/types";

const CACHED_DAY_COUNT = 92;
/** An idle poll changes only `syncedAt`, which is stored at most this often. */
const IDLE_SAVE_INTERVAL_MS = 30_000;
/** A longer backlog, such as a renamed author's whole history, would fill the cache with old entries. */
const MAX_POLL_PAGE_COUNT = 10;

/** The phone's copy of one nest, kept current by polling the revision cursor. */
export class NestReplica {
  private readonly cacheStorage: NestCacheStorage;
  private nest: StoredNest | null = null;
  private completeFrom = "";
  private savedAt = 0;
  /** The nest's revision when the last reload began. */
  private loadedRevision = 0;
  /** Starts as `true`, because it is not stored and may have been set when the app last stopped. */
  private isSnapshotStale = true;
  private isDiscarded = false;
  /** Entries that arrived since a reload began, which its responses may predate. */
  private mergedDuringReload: Entry[] | null = null;

  constructor(
    private readonly context: SyncContext,
    private readonly nestId: string,
  ) {
    this.cacheStorage = new NestCacheStorage(context, nestId);
  }

  async load(): Promise<void> {
    this.completeFrom = this.getCacheStart();
    const nest = await this.cacheStorage.load(this.completeFrom);
    if (nest) this.publish(nest);
  }

  /** Brings the copy up to date, and rejects if a request fails. */
  sync = coalesceCalls(async () => {
    if (!this.nest) await this.reload();
    try {
      await this.pollChanges();
    } catch (error) {
      if (!hasErrorCode(error, "cursor_expired")) throw error;
      await this.reload();
      await this.pollChanges();
    }
  });

  /** Takes entries from any response. */
  async mergeEntries(incoming: readonly Entry[]): Promise<void> {
    this.mergedDuringReload?.push(...incoming);
    await this.update({}, incoming.filter(this.isNewerThanLoad));
  }

  async discard(): Promise<void> {
    this.isDiscarded = true;
    await this.cacheStorage.clear();
  }

  /**
   * A reload brings no tombstones, so a late response could revive an entry that was
   * deleted before it. Within the cached days, the reload is the authority up to its revision.
   */
  private isNewerThanLoad = (entry: Entry): boolean =>
    entry.revision > this.loadedRevision ||
    entry.occurredAt < this.completeFrom;

  private getCacheStart(): string {
    return new Date(
      this.context.getNow() - CACHED_DAY_COUNT * DAY_MS,
    ).toISOString();
  }

  private fetchSnapshot() {
    return this.context.api.get("/nests/{nestId}", {
      path: { nestId: this.nestId },
    });
  }

  private async reload(): Promise<void> {
    const { api, getNow, signal } = this.context;
    const merged: Entry[] = [];
    this.mergedDuringReload = merged;
    const { cursor, revision, latestEntries, ...metadata } =
      await this.fetchSnapshot();
    const history: Entry[] = [];
    const from = this.getCacheStart();
    const addPage = (page: Entry[]) => history.push(...page);
    await fetchHistoryPages(api, this.nestId, { from }, addPage, signal);
    this.mergedDuringReload = null;
    if (this.isDiscarded) return;

    this.completeFrom = from;
    this.loadedRevision = revision;
    const entries = createEntrySet([
      ...history,
      ...latestEntries,
      ...merged.filter(this.isNewerThanLoad),
    ]);
    const nest = { metadata, cursor, entries, syncedAt: getNow() };
    this.isSnapshotStale = false;
    this.publish(nest);
    await this.cacheStorage.replace(nest);
  }

  private async pollChanges(): Promise<void> {
    const { api, getNow } = this.context;
    let hasMore = true;
    let pageCount = 0;
    while (hasMore && this.nest && !this.isDiscarded) {
      const changes = await api.get("/nests/{nestId}/entries", {
        path: { nestId: this.nestId },
        query: { since: this.nest.cursor },
      });
      // The snapshot comes first, so that no entry is shown before its tracker is known.
      if (changes.metadataRevision !== this.nest.metadata.metadataRevision)
        await this.reloadSnapshot();
      hasMore = changes.hasMore;
      await this.update(
        { cursor: changes.cursor, ...(!hasMore && { syncedAt: getNow() }) },
        changes.entries,
      );
      pageCount += 1;
      if (hasMore && pageCount === MAX_POLL_PAGE_COUNT) await this.reload();
    }
    if (this.isSnapshotStale) await this.reloadSnapshot();
  }

  /** Never moves the cursor: the changes since the stored one are still to be polled. */
  private async reloadSnapshot(): Promise<void> {
    this.isSnapshotStale = false;
    try {
      const { cursor, revision, latestEntries, ...metadata } =
        await this.fetchSnapshot();
      await this.update({ metadata }, latestEntries);
    } catch (error) {
      this.isSnapshotStale = true;
      throw error;
    }
  }

  private async update(
    fields: Partial<StoredNest>,
    incoming: readonly Entry[],
  ): Promise<void> {
    const previous = this.nest;
    if (!previous || this.isDiscarded) return;
    const changes = selectNewerEntries(previous.entries, incoming);
    const entries =
      changes.size > 0
        ? applyEntryChanges(previous.entries, changes)
        : previous.entries;
    const nest = { ...previous, ...fields, entries };
    this.isSnapshotStale ||= losesLatestEntry(
      previous.entries,
      entries,
      changes.values(),
      this.completeFrom,
    );
    this.publish(nest);

    const hasChanged =
      changes.size > 0 ||
      nest.metadata !== previous.metadata ||
      nest.cursor !== previous.cursor;
    if (hasChanged || nest.syncedAt - this.savedAt >= IDLE_SAVE_INTERVAL_MS) {
      this.savedAt = nest.syncedAt;
      await this.cacheStorage.append(nest, [...changes.values()]);
    }
  }

  /** Keeps the identity of `cachedNests` after an idle poll, so that no row renders again. */
  private publish(nest: StoredNest): void {
    const { metadata, entries, syncedAt } = nest;
    const isUnchanged =
      metadata === this.nest?.metadata && entries === this.nest.entries;
    this.nest = nest;
    this.context.store.setState((state) => ({
      syncedAt: { ...state.syncedAt, [this.nestId]: syncedAt },
      cachedNests: isUnchanged
        ? state.cachedNests
        : {
            ...state.cachedNests,
            [this.nestId]: {
              metadata,
              entries,
              completeFrom: this.completeFrom,
            },
          },
    }));
  }
}
