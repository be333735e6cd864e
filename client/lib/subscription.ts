import type { Nest, Subscription } from "@/api/types";
import { isNestPro } from "@/lib/nestAccess";
import { DAY_MS } from "@/lib/time/durations";

const CACHE_LIFETIME_MS = DAY_MS;

export interface CachedSubscription extends Subscription {
  checkedAt: number;
}

export interface SubscriptionState {
  /** `null` until the gateway has answered once. */
  cached: CachedSubscription | null;
  /** Whether the latest check failed. */
  isUnreachable: boolean;
}

/** Whether the gateway is unreachable and its last answer is too old to use. */
export function isCacheExpired(
  { cached, isUnreachable }: SubscriptionState,
  now: number,
): boolean {
  return (
    isUnreachable &&
    cached !== null &&
    now - cached.checkedAt > CACHE_LIFETIME_MS
  );
}

export function isUserPro(state: SubscriptionState, now: number): boolean {
  const { cached } = state;
  if (!cached?.isPro || isCacheExpired(state, now)) return false;
  return cached.expiresAt === null || Date.parse(cached.expiresAt) > now;
}

/** Forecasts, routines and guest links follow the owner's plan. On the owner's phone, an expired cache locks them too. */
export function canUseProFeatures(
  nest: Pick<Nest, "ownerId" | "proExpiresAt">,
  userId: string,
  state: SubscriptionState,
  now: number,
): boolean {
  if (nest.ownerId === userId && isCacheExpired(state, now)) return false;
  return isNestPro(nest, now);
}
