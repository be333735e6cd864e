import { createTestWidgetBridge } from "@/testing/createTestWidgetBridge";
import { FakeServer } from "@/testing/FakeServer";
import { startDevice } from "@/testing/startDevice";
import { importQueuedTaps } from "@/widgets/importQueuedTaps";

import tap from "../../targets/tests/fixtures/tap.json";

async function startOfflineApp(queuedTaps) {
  const server = new FakeServer();
  const app = await startDevice(server);
  server.isOnline = false;
  const bridge = Object.assign(createTestWidgetBridge(), { queuedTaps });
  const { session } = app.runtime.store.getState();
  return {
    ...app,
    server,
    bridge,
    importTaps: () => importQueuedTaps(session, bridge),
  };
}

it("moves a tap into the outbox with its id and time", async () => {
  const { bridge, getEntries, importTaps } = await startOfflineApp([tap]);

  await importTaps();

  expect(bridge.queuedTaps).toEqual([]);
  expect(getEntries()).toMatchObject([
    {
      id: "0b0f6c1e-5d0a-4c57-9a52-3f1e8f6a2b11",
      trackerId: "walk",
      occurredAt: "2026-03-10T14:05:00.123Z",
      syncState: "pending",
    },
  ]);
});

it("queues taps in the order in which they were made", async () => {
  const earlierTap = {
    ...tap,
    id: "a",
    occurredAt: "2026-03-10T14:00:00.000Z",
  };
  const { getState, importTaps } = await startOfflineApp([
    { ...tap, id: "b" },
    earlierTap,
  ]);

  await importTaps();

  const entryIds = getState().outbox.map(({ entries }) => entries[0].id);
  expect(entryIds).toEqual(["a", "b"]);
});

it("leaves another user's tap in the queue", async () => {
  const otherTap = { ...tap, userId: "user-2" };
  const { bridge, getState, importTaps } = await startOfflineApp([otherTap]);

  await importTaps();

  expect(bridge.queuedTaps).toEqual([otherTap]);
  expect(getState().outbox).toEqual([]);
});

it("leaves a tap in the queue when the outbox cannot store it", async () => {
  const { bridge, services, importTaps } = await startOfflineApp([tap]);
  jest
    .spyOn(services.storage, "multiSet")
    .mockRejectedValue(new Error("disk full"));

  await expect(importTaps()).rejects.toThrow("disk full");

  expect(bridge.queuedTaps).toEqual([tap]);
});

it("adds no second item when an import was interrupted before the removal", async () => {
  const { bridge, getState, importTaps } = await startOfflineApp([tap]);
  bridge.removeQueuedTap.mockRejectedValueOnce(new Error("terminated"));
  await expect(importTaps()).rejects.toThrow("terminated");

  await importTaps();

  expect(getState().outbox).toHaveLength(1);
});

it("shows one entry when the widget's request had already been committed", async () => {
  const { server, engine, getEntries, importTaps } = await startOfflineApp([
    tap,
  ]);
  server.putEntry({ id: tap.id, trackerId: tap.trackerId });
  server.isOnline = true;

  await importTaps();
  await engine.syncAll();

  expect(getEntries().map(({ id }) => id)).toEqual([tap.id]);
});
