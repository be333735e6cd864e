import { i18n } from "@/locales/i18n";
import { createTestRuntime } from "@/testing/createTestRuntime";
import { createTestServices } from "@/testing/createTestServices";
import { buildSession } from "@/testing/factories";
import { FakeServer } from "@/testing/FakeServer";
import { connectWidgets } from "@/widgets/connectWidgets";

import tap from "../../targets/tests/fixtures/tap.json";

beforeEach(() =>
  jest.useFakeTimers({ now: Date.parse("2026-03-10T14:05:00.000Z") }),
);
afterEach(() => jest.useRealTimers());
afterEach(() => i18n.changeLanguage("en"));

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

async function startApp(queuedTaps = []) {
  const server = new FakeServer();
  const services = createTestServices(buildSession());
  const bridge = Object.assign(services.widgetBridge, { queuedTaps });
  const runtime = createTestRuntime(server, services);
  connectWidgets(runtime, services);
  const { engine } = await runtime.restoreSession();
  await engine.syncAll();
  await flushPromises();

  async function readPublishedState() {
    await flushPromises();
    return bridge.publishState.mock.lastCall[0];
  }
  return { server, services, bridge, runtime, engine, readPublishedState };
}

describe("publishing", () => {
  it("publishes an entry that a poll delivers", async () => {
    const { server, engine, readPublishedState } = await startApp();
    server.putEntry({ id: "entry-9" });

    await engine.syncNest("nest-1");

    const { snapshot } = await readPublishedState();
    expect(snapshot.recentEntries[0].entry.id).toBe("entry-9");
  });

  it("publishes nothing until the session is restored", async () => {
    const services = createTestServices(buildSession());
    connectWidgets(createTestRuntime(new FakeServer(), services), services);

    await i18n.changeLanguage("de");
    await flushPromises();

    expect(services.widgetBridge.publishState).not.toHaveBeenCalled();
  });

  it("publishes again when the language changes", async () => {
    const { bridge } = await startApp();
    bridge.publishState.mockClear();

    await i18n.changeLanguage("de");
    await flushPromises();

    expect(bridge.publishState).toHaveBeenCalledTimes(1);
  });

  it("publishes nothing after an idle poll in the same minute", async () => {
    const { bridge, engine } = await startApp();
    bridge.publishState.mockClear();

    jest.advanceTimersByTime(5_000);
    await engine.syncNest("nest-1");
    await flushPromises();

    expect(bridge.publishState).not.toHaveBeenCalled();
  });

  it("publishes the update time of an idle poll in the next minute", async () => {
    const { engine, readPublishedState } = await startApp();

    jest.advanceTimersByTime(60_000);
    await engine.syncNest("nest-1");

    const { snapshot } = await readPublishedState();
    expect(snapshot.updatedAt).toBe("2026-03-10T14:06:00.000Z");
  });

  it("clears the snapshot on sign-out", async () => {
    const { runtime, readPublishedState } = await startApp();

    await runtime.signOut();

    expect(await readPublishedState()).toEqual({ status: "signedOut" });
  });

  it("clears the snapshot after a 401", async () => {
    const { server, engine, readPublishedState } = await startApp();
    server.refuse("GET /nests/{nestId}/entries", 401, "unauthorized");

    await engine.syncNest("nest-1");

    expect(await readPublishedState()).toEqual({ status: "sessionExpired" });
  });

  it("clears the snapshot when the member is removed", async () => {
    const { server, engine, readPublishedState } = await startApp();
    server.refuse("GET /nests/{nestId}/entries", 403, "membership_removed");

    await engine.syncNest("nest-1");

    expect(await readPublishedState()).toEqual({ status: "notSetUp" });
  });
});

describe("watch", () => {
  it("stays connected when the session is restored", async () => {
    const { bridge } = await startApp();

    expect(bridge.disconnectWatch).not.toHaveBeenCalled();
  });

  it("is disconnected on sign-out", async () => {
    const { bridge, runtime } = await startApp();

    await runtime.signOut();

    expect(bridge.disconnectWatch).toHaveBeenCalledTimes(1);
  });

  it("is disconnected when another session replaces the current one", async () => {
    const { bridge, runtime } = await startApp();

    await runtime.signIn({ ...buildSession(), sessionToken: "other-token" });

    expect(bridge.disconnectWatch).toHaveBeenCalledTimes(1);
  });
});

describe("queued taps", () => {
  it("are sent when the app starts", async () => {
    const { server } = await startApp([tap]);

    expect([...server.entries.keys()]).toEqual([tap.id]);
  });

  it("are sent when the app returns to the foreground", async () => {
    const { server, services, bridge } = await startApp();
    bridge.queuedTaps = [tap];

    services.deviceEvents.onForegroundChange.mock.lastCall[0](true);
    await flushPromises();

    expect([...server.entries.keys()]).toEqual([tap.id]);
  });
});
