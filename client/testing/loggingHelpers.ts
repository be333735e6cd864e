import { MINUTE_MS } from "@/lib/time/durations";
import { buildEntry } from "@/testing/factories";
import { advanceTime } from "@/testing/fakeClock";
import { FakeServer } from "@/testing/FakeServer";
import { renderApp } from "@/testing/renderApp";

export function buildPastEntry(minutesAgo, overrides = {}) {
  return buildEntry({
    id: `entry-${minutesAgo}`,
    occurredAt: new Date(Date.now() - minutesAgo * MINUTE_MS).toISOString(),
    ...overrides,
  });
}

/** Renders the app on a server that holds `contents`, and lets the first requests finish. */
export async function renderNest(contents = {}, options = {}) {
  const app = await renderApp({ server: new FakeServer(contents), ...options });
  await advanceTime(100);
  return app;
}

export function listStoredEntries(server) {
  return [...server.entries.values()].filter(({ deletedAt }) => !deletedAt);
}

export function failOutboxWrites(services) {
  services.storage.beforeWrite = (key) => {
    if (key.includes("outbox")) throw new Error("Storage is full");
  };
}
