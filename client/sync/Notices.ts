import { getCacheKey } from "@/sync/cache/cacheKeys";
import { tolerateFailure } from "@/sync/tolerateFailure";
import type { SyncContext, SyncNotice } from "@/sync/types";

/** What sync has to tell the user. Notices are stored, since a background task may end before the app opens. */
export class Notices {
  private readonly storageKey: string;

  constructor(private readonly context: SyncContext) {
    this.storageKey = getCacheKey(context.userId, "notices");
  }

  private get items(): SyncNotice[] {
    return this.context.store.getState().notices;
  }

  async load(): Promise<void> {
    const json = await this.context.storage.getItem(this.storageKey);
    if (json !== null)
      this.context.store.setState({
        notices: JSON.parse(json) as SyncNotice[],
      });
  }

  /** Does nothing while a notice of the same type and nest is unread. */
  async addNotice(notice: SyncNotice): Promise<void> {
    const isReported = this.items.some(
      ({ type, nestId }) => type === notice.type && nestId === notice.nestId,
    );
    if (!isReported) await this.setNotices([...this.items, notice]);
  }

  removeNotices(isRemoved: (notice: SyncNotice) => boolean): Promise<void> {
    return this.setNotices(this.items.filter((notice) => !isRemoved(notice)));
  }

  private async setNotices(notices: SyncNotice[]): Promise<void> {
    const { signal, storage, store } = this.context;
    if (signal.aborted) return;
    store.setState({ notices });
    await tolerateFailure(
      "store the notices",
      storage.setItem(this.storageKey, JSON.stringify(notices)),
    );
  }
}
