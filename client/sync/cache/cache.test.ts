import { buildEntry, buildTracker } from "@/testing/factories";
import { FakeServer, Refusal } from "@/testing/FakeServer";
import { startDevice } from "@/testing/startDevice";

const HUNDRED_DAYS_AGO = "2025-11-30T13:00:00.000Z";
const POLL_ROUTE = "GET /nests/{nestId}/entries";
const listIds = (entries) => entries.map(({ id }) => id);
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

describe("polling", () => {
  it("keeps the identity of the entries after an idle poll", async () => {
    const device = await startDevice(
      new FakeServer({ entries: buildEntries(3) }),
    );
    const entriesBefore = device.getEntries();

    await device.engine.syncNest("nest-1");

    expect(device.getEntries()).toBe(entriesBefore);
  });

  it("reloads the snapshot when the metadata revision changes", async () => {
    const server = new FakeServer();
    const device = await startDevice(server);
    server.updateSnapshot({ trackers: [buildTracker({ name: "Dinner" })] });

    await device.engine.syncNest("nest-1");

    expect(
      device.getState().cachedNests["nest-1"].metadata.trackers[0].name,
    ).toBe("Dinner");
  });

  it("does not take the cursor of a reloaded snapshot", async () => {
    const server = new FakeServer();
    const device = await startDevice(server);
    server.updateSnapshot({});
    server.handle("GET /nests/{nestId}", () => {
      server.putEntry({ id: "during-reload" });
      return { ...server.snapshot, latestEntries: [], cursor: "1" };
    });
    await device.engine.syncNest("nest-1");

    await device.engine.syncNest("nest-1");

    expect(listIds(device.getEntries())).toEqual(["during-reload"]);
  });

  it("does not revive a deleted entry from a late response", async () => {
    const server = new FakeServer({ entries: [buildEntry({ id: "a" })] });
    const device = await startDevice(server);
    const [staleCopy] = device.getEntries();
    server.putEntry({ id: "a", deletedAt: "2026-03-10T12:30:00.000Z" });
    await device.engine.syncNest("nest-1");

    await device.engine.mergeEntries("nest-1", [staleCopy]);

    expect(device.getEntries()).toEqual([]);
  });

  it("replaces the cache when the cursor has expired", async () => {
    const server = new FakeServer({
      entries: [buildEntry({ id: "lost-in-restore" })],
    });
    const device = await startDevice(server);
    server.entries.clear();
    server.putEntry({ id: "restored" });
    server.handle(POLL_ROUTE, () => {
      server.removeLastHandler();
      throw new Refusal(409, "cursor_expired");
    });

    await device.engine.syncNest("nest-1");

    expect(listIds(device.getEntries())).toEqual(["restored"]);
  });

  it("clears the stored nest when the membership is removed", async () => {
    const server = new FakeServer({ entries: buildEntries(1) });
    const device = await startDevice(server);
    server.refuse(POLL_ROUTE, 403, "membership_removed");

    await device.engine.syncNest("nest-1");

    expect([device.getState().nests, listCacheKeys(device)]).toEqual([[], []]);
  });

  it("keeps the nest on any other 403", async () => {
    const server = new FakeServer({ entries: buildEntries(1) });
    const device = await startDevice(server);
    server.refuse(POLL_ROUTE, 403, "forbidden");

    await device.engine.syncNest("nest-1");

    expect(device.getEntries()).toHaveLength(1);
  });
});

describe("a tracker's latest entry", () => {
  it("is the 100-day-old one again after a log is undone offline", async () => {
    const server = new FakeServer({
      entries: [buildEntry({ id: "old", occurredAt: HUNDRED_DAYS_AGO })],
    });
    const device = await startDevice(server);
    const entry = await device.logEntry();
    await device.engine.sendOutbox();
    const restarted = await restartOffline(server, device);

    await restarted.engine.entries.deleteEntries([entry]);

    expect(listIds(restarted.getEntries())).toEqual(["old"]);
  });

  it("is fetched when the only cached one is deleted", async () => {
    const entries = [
      buildEntry({ id: "old", occurredAt: HUNDRED_DAYS_AGO }),
      buildEntry({ id: "new" }),
    ];
    const server = new FakeServer({ entries });
    const device = await startDevice(server);
    server.putEntry({ id: "new", deletedAt: "2026-03-10T12:30:00.000Z" });

    await device.engine.syncNest("nest-1");

    expect(listIds(device.getEntries())).toEqual(["old"]);
  });
});

describe("storage", () => {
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
});
