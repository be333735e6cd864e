import { hasErrorCode } from "@/api/errors";
import type { Entry, Nest } from "@/api/types";
import { getCacheKey } from "@/sync/cache/cacheKeys";
import { NestReplica } from "@/sync/cache/NestReplica";
import { omitKey } from "@/sync/omitKey";
import { tolerateFailure } from "@/sync/tolerateFailure";
import type { SyncContext } from "@/sync/types";

interface StoredDirectory {
  nests: Nest[];
  currentNestId: string | null;
}

/** The user's nests, which of them is current, and the replica of each. */
export class NestDirectory {
  private readonly replicas = new Map<string, NestReplica>();
  private readonly storageKey: string;

  constructor(
    private readonly context: SyncContext,
    private readonly onMembershipRemoved: (nestId: string) => Promise<void>,
  ) {
    this.storageKey = getCacheKey(context.userId, "nests");
  }

  private get nests(): Nest[] {
    return this.context.store.getState().nests ?? [];
  }

  async load(): Promise<void> {
    await tolerateFailure(
      "read the cached nest list",
      this.readStoredDirectory(),
    );
  }

  /** Fetches the list, then syncs every nest. */
  async syncAllNests(): Promise<void> {
    await this.refreshList();
    await Promise.all([
      ...this.nests.map(({ id }) => this.syncNest(id)),
      this.checkNestsOfOutbox(),
    ]);
  }

  async syncNest(nestId: string): Promise<void> {
    await this.detectLostAccess(nestId, this.replicas.get(nestId)?.sync());
  }

  async mergeEntries(nestId: string, entries: readonly Entry[]): Promise<void> {
    await this.replicas.get(nestId)?.mergeEntries(entries);
  }

  /** Adds `nest` if it is new, and makes it the current one. */
  async selectNest(nest: Nest): Promise<void> {
    const isKnown = this.replicas.has(nest.id);
    await this.setNests(isKnown ? this.nests : [...this.nests, nest], nest.id);
  }

  async removeNest(nestId: string): Promise<void> {
    const replica = this.replicas.get(nestId);
    if (!replica) return;
    this.replicas.delete(nestId);
    await Promise.all([
      replica.discard(),
      this.setNests(this.nests.filter(({ id }) => id !== nestId)),
    ]);
    this.context.store.setState((state) => ({
      cachedNests: omitKey(state.cachedNests, nestId),
    }));
  }

  private async refreshList(): Promise<void> {
    const idsBefore = this.nests.map(({ id }) => id);
    const { nests: listedNests } = await this.context.api.get("/nests");
    const listedIds = listedNests.map(({ id }) => id);
    const wasRemovedMeanwhile = (id: string) =>
      idsBefore.includes(id) && !this.replicas.has(id);
    await this.setNests([
      ...listedNests.filter(({ id }) => !wasRemovedMeanwhile(id)),
      // An unlisted nest stays until its own poll confirms the loss of access.
      ...this.nests.filter(({ id }) => !listedIds.includes(id)),
    ]);
  }

  /** The outbox outlasts the cache, so it can name a nest that was lost while the user was signed out. */
  private async checkNestsOfOutbox(): Promise<void> {
    const { api, store } = this.context;
    const nestIds = new Set(
      store.getState().outbox.map(({ nestId }) => nestId),
    );
    for (const nestId of nestIds) {
      if (this.replicas.has(nestId)) continue;
      await this.detectLostAccess(
        nestId,
        api.get("/nests/{nestId}", { path: { nestId } }),
      );
    }
  }

  private async detectLostAccess(
    nestId: string,
    request: Promise<unknown> | undefined,
  ): Promise<void> {
    try {
      await request;
    } catch (error) {
      if (hasErrorCode(error, "membership_removed"))
        await this.onMembershipRemoved(nestId);
      // After a database restore the server may not know the nest. Its outbox items are kept.
      else if (hasErrorCode(error, "not_found")) await this.removeNest(nestId);
      else throw error;
    }
  }

  private async readStoredDirectory(): Promise<void> {
    const json = await this.context.storage.getItem(this.storageKey);
    if (json === null) return;
    const { nests, currentNestId } = JSON.parse(json) as StoredDirectory;
    await Promise.all(nests.map(({ id }) => this.addReplica(id).load()));
    this.context.store.setState({ nests, currentNestId });
  }

  private addReplica(nestId: string): NestReplica {
    const replica = new NestReplica(this.context, nestId);
    this.replicas.set(nestId, replica);
    return replica;
  }

  private async setNests(
    nests: Nest[],
    preferredId = this.context.store.getState().currentNestId,
  ): Promise<void> {
    const { store, storage, signal } = this.context;
    if (signal.aborted) return;
    nests
      .filter(({ id }) => !this.replicas.has(id))
      .forEach(({ id }) => this.addReplica(id));
    const currentNest = nests.find(({ id }) => id === preferredId) ?? nests[0];
    const directory: StoredDirectory = {
      nests,
      currentNestId: currentNest?.id ?? null,
    };
    store.setState(directory);
    await tolerateFailure(
      "store the nest list",
      storage.setItem(this.storageKey, JSON.stringify(directory)),
    );
  }
}
