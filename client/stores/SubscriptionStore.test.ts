import { SubscriptionStore } from "@/stores/SubscriptionStore";
import { createMemoryStorage } from "@/testing/memoryStorage";

const status = { isPro: true, expiresAt: "2026-04-01T00:00:00.000Z" };
const gateway = { getStatus: async () => status };
const unreachableGateway = {
  getStatus: () => Promise.reject(new Error("timeout")),
};

function createSubscription(overrides = {}) {
  return new SubscriptionStore({
    userId: "user-1",
    storage: createMemoryStorage(),
    signal: new AbortController().signal,
    getNow: () => 1000,
    ...overrides,
  });
}

it("restores the status and its check time after a restart", async () => {
  const storage = createMemoryStorage();
  await createSubscription({ storage }).checkStatus(gateway);
  const restarted = createSubscription({ storage, getNow: () => 2000 });

  await restarted.load();

  expect(restarted.store.getState().cached).toEqual({
    ...status,
    checkedAt: 1000,
  });
});

it("keeps the cached status when a check fails", async () => {
  const subscription = createSubscription();
  await subscription.checkStatus(gateway);

  await subscription.checkStatus(unreachableGateway);

  expect(subscription.store.getState()).toEqual({
    cached: { ...status, checkedAt: 1000 },
    isUnreachable: true,
  });
});

it("is reachable again after a successful check", async () => {
  const subscription = createSubscription();
  await subscription.checkStatus(unreachableGateway);

  await subscription.checkStatus(gateway);

  expect(subscription.store.getState().isUnreachable).toBe(false);
});

it("stores nothing after the session has ended", async () => {
  const storage = createMemoryStorage();
  const controller = new AbortController();
  controller.abort();

  await createSubscription({ storage, signal: controller.signal }).checkStatus(
    gateway,
  );

  expect(await storage.getAllKeys()).toEqual([]);
});
