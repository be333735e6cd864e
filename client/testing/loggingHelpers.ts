import { act } from "@testing-library/react-native";

import { buildEntry } from "@/testing/factories";
import { FakeServer } from "@/testing/FakeServer";
import { renderApp } from "@/testing/renderApp";

/** Runs each test of the calling file on fake timers, from 3:00 PM in New York. */
export function installFakeClock() {
  beforeEach(() => {
    jest.useFakeTimers({
      now: new Date("2026-03-10T19:00:00.000Z"),
      doNotFake: ["nextTick", "queueMicrotask"],
    });
  });
  afterEach(() => {
    jest.useRealTimers();
  });
}

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function buildPastEntry(minutesAgo, overrides = {}) {
  return buildEntry({
    id: `entry-${minutesAgo}`,
    occurredAt: new Date(Date.now() - minutesAgo * 60_000).toISOString(),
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
