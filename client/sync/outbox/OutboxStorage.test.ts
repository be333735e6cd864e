import { createSyncServices } from "@/testing/createTestRuntime";
import { FakeServer } from "@/testing/FakeServer";
import { startDevice } from "@/testing/startDevice";

let server;

beforeEach(() => {
  server = new FakeServer();
});

it("opens an item in format version 1", async () => {
  const services = createSyncServices();
  services.storage.values.set(
    "outbox:user-1:item-1",
    '{"formatVersion":1,"item":{"type":"create","id":"item-1","nestId":"nest-1","sequence":0,"failureCode":null,"entries":[{"id":"a","nestId":"nest-1","trackerId":"tracker-1","occurredAt":"2026-03-10T12:00:00.000Z","loggedAt":"2026-03-10T12:00:00.000Z","updatedAt":"2026-03-10T12:00:00.000Z","authorUserId":"user-1","guestLinkId":null,"authorName":"Alex","valueNumber":2.5,"valueText":null,"valueBool":null,"note":null,"routineRunId":null,"deletedAt":null,"revision":0,"photos":[]}]}}',
  );

  await startDevice(server, services);

  expect(server.entries.get("a").valueNumber).toBe(2.5);
});

it("leaves an unreadable item in storage", async () => {
  jest.spyOn(console, "warn").mockImplementation(() => {});
  const services = createSyncServices();
  services.storage.values.set("outbox:user-1:item-1", '{"formatVersion":99}');

  await startDevice(server, services);

  expect(services.storage.values.has("outbox:user-1:item-1")).toBe(true);
});
