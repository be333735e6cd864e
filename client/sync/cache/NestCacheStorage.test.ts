import { buildEntry } from "@/testing/factories";
import { FakeServer } from "@/testing/FakeServer";
import { listIds } from "@/testing/listIds";
import { startDevice } from "@/testing/startDevice";

const buildEntries = (count) =>
  Array.from({ length: count }, (_, index) =>
    buildEntry({ id: `entry-${index}` }),
  );
const listCacheKeys = ({ services }) =>
  [...services.storage.values.keys()].filter((key) => key.includes(":nest:"));

beforeEach(() => {
  jest.useFakeTimers({ now: new Date("2026-03-10T13:00:00.000Z") });
  jest.spyOn(console, "warn").mockImplementation(() => {});
});

function restartOffline(server, device) {
  server.isOnline = false;
  return startDevice(server, device.services);
}

function failWrites(device, keyPart) {
  device.services.storage.beforeWrite = (key) => {
    if (key.includes(keyPart)) throw new Error("disk full");
  };
}

it("opens with every entry and no network", async () => {
  const server = new FakeServer({ entries: buildEntries(200) });

  const restarted = await restartOffline(server, await startDevice(server));

  expect(restarted.getEntries()).toHaveLength(200);
});

it("opens with an entry's highest revision", async () => {
  const server = new FakeServer({
    entries: [buildEntry({ id: "a", note: "first" })],
  });
  const device = await startDevice(server);
  server.putEntry({ id: "a", note: "second" });
  await device.engine.syncNest("nest-1");

  const restarted = await restartOffline(server, device);

  expect(restarted.getEntries()).toMatchObject([{ note: "second" }]);
});

it("drops entries older than 92 days on load, except the latest of them", async () => {
  const server = new FakeServer({ entries: buildEntries(3) });
  const device = await startDevice(server);
  jest.setSystemTime(new Date("2026-07-01T00:00:00.000Z"));

  const restarted = await restartOffline(server, device);

  expect(listIds(restarted.getEntries())).toEqual(["entry-2"]);
});

it("writes under 50 KB for one new entry in a cache of 2,000", async () => {
  const server = new FakeServer({ entries: buildEntries(2_000) });
  const device = await startDevice(server);
  let writtenLength = 0;
  device.services.storage.beforeWrite = (_key, value = "") =>
    (writtenLength += value.length);

  await device.logEntry();
  await device.engine.syncAll();

  expect(writtenLength).toBeLessThan(50_000);
});

it("stores an entry whose first write failed before it stores a later cursor", async () => {
  const server = new FakeServer();
  const device = await startDevice(server);
  failWrites(device, ":log:");
  server.putEntry({ id: "a" });
  await device.engine.syncNest("nest-1");
  device.services.storage.beforeWrite = () => {};
  server.putEntry({ id: "b" });
  await device.engine.syncNest("nest-1");

  const restarted = await restartOffline(server, device);

  expect(listIds(restarted.getEntries())).toEqual(["b", "a"]);
});

it("syncs a new entry while the cache cannot be written", async () => {
  const server = new FakeServer();
  const device = await startDevice(server);
  failWrites(device, "cache:");

  await device.logEntry({ id: "a" });
  await device.engine.sendOutbox();

  expect([listIds(device.getEntries()), device.getState().outbox]).toEqual([
    ["a"],
    [],
  ]);
});

it("reloads an unreadable cache from the server", async () => {
  const server = new FakeServer({ entries: buildEntries(2) });
  const device = await startDevice(server);
  device.services.storage.values.set(listCacheKeys(device)[0], "[{");

  const restarted = await startDevice(server, device.services);

  expect(restarted.getEntries()).toHaveLength(2);
});

it("is cleared on sign-out", async () => {
  const device = await startDevice(
    new FakeServer({ entries: buildEntries(2) }),
  );

  await device.runtime.signOut();

  expect([...device.services.storage.values.keys()]).toEqual([]);
});

it("is cleared when the membership is removed", async () => {
  const server = new FakeServer({ entries: buildEntries(1) });
  const device = await startDevice(server);
  server.refuse("GET /nests/{nestId}/entries", 403, "membership_removed");

  await device.engine.syncNest("nest-1");

  expect(listCacheKeys(device)).toEqual([]);
});
