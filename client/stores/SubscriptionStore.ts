import { createStore } from "zustand/vanilla";

import type { Subscription } from "@/api/types";
import type { CachedSubscription, SubscriptionState } from "@/lib/subscription";
import type { BillingGateway } from "@/services/billingGateway";
import { getCacheKey } from "@/sync/cache/cacheKeys";
import { tolerateFailure } from "@/sync/tolerateFailure";
import type { SyncContext } from "@/sync/types";

/** The user's own plan, as the billing gateway last reported it. */
export class SubscriptionStore {
  readonly store = createStore<SubscriptionState>(() => ({
    cached: null,
    isUnreachable: false,
  }));
  private readonly storageKey: string;

  constructor(
    private readonly context: Pick<
      SyncContext,
      "getNow" | "signal" | "storage" | "userId"
    >,
  ) {
    this.storageKey = getCacheKey(context.userId, "subscription");
  }

  async load(): Promise<void> {
    const json = await this.context.storage.getItem(this.storageKey);
    if (json !== null)
      this.store.setState({ cached: JSON.parse(json) as CachedSubscription });
  }

  /** Resolves to `null` if the gateway is unreachable. */
  async checkStatus(gateway: BillingGateway): Promise<Subscription | null> {
    const status = await gateway.getStatus().catch(() => null);
    if (status) await this.recordStatus(status);
    else this.store.setState({ isUnreachable: true });
    return status;
  }

  async recordStatus(status: Subscription): Promise<void> {
    const { getNow, signal, storage } = this.context;
    if (signal.aborted) return;
    const cached = { ...status, checkedAt: getNow() };
    this.store.setState({ cached, isUnreachable: false });
    await tolerateFailure(
      "cache the subscription",
      storage.setItem(this.storageKey, JSON.stringify(cached)),
    );
  }
}
