import { buildEntry, buildTracker } from "@/testing/factories";
import { FakeServer, Refusal } from "@/testing/FakeServer";
import { listIds } from "@/testing/listIds";
import { startDevice } from "@/testing/startDevice";

const HUNDRED_DAYS_AGO = "2025-11-30T13:00:00.000Z";
const POLL_ROUTE = "GET /nests/{nestId}/entries";

beforeEach(() => {
  jest.useFakeTimers({ now: new Date("2026-03-10T13:00:00.000Z") });
});

describe("polling", () => {
  it("keeps the identity of the entries after an idle poll", async () => {
    const device = await startDevice(
      new FakeServer({ entries: [buildEntry()] }),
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

  it("drops the nest when the membership is removed", async () => {
    const server = new FakeServer({ entries: [buildEntry()] });
    const device = await startDevice(server);
    server.refuse(POLL_ROUTE, 403, "membership_removed");

    await device.engine.syncNest("nest-1");

    expect(device.getState()).toMatchObject({ nests: [], currentNestId: null });
  });

  it("keeps the nest on any other 403", async () => {
    const server = new FakeServer({ entries: [buildEntry()] });
    const device = await startDevice(server);
    server.refuse(POLL_ROUTE, 403, "forbidden");

    await device.engine.syncNest("nest-1");

    expect(device.getEntries()).toHaveLength(1);
  });

  it("reloads instead of paging through a long backlog of changes", async () => {
    const server = new FakeServer();
    const device = await startDevice(server);
    server.putEntry({ id: "a" });
    // The cursor "1" is the server's current one, and 100 pages precede it.
    server.handle(POLL_ROUTE, ({ query: { since } }) => ({
      entries: [],
      cursor: since,
      hasMore: since !== "1" && server.getRequests(POLL_ROUTE).length < 100,
      metadataRevision: 1,
    }));

    await device.engine.syncNest("nest-1");

    expect(listIds(device.getEntries())).toEqual(["a"]);
  });

  it("does not revive an entry that was deleted before the first load", async () => {
    const server = new FakeServer();
    const staleCopy = server.putEntry({ id: "a" });
    server.putEntry({ id: "a", deletedAt: "2026-03-10T12:30:00.000Z" });
    const device = await startDevice(server);

    await device.engine.mergeEntries("nest-1", [staleCopy]);

    expect(device.getEntries()).toEqual([]);
  });

  it("does not revive such an entry from a response that arrives during the load", async () => {
    const server = new FakeServer();
    const staleCopy = server.putEntry({ id: "a" });
    server.putEntry({ id: "a", deletedAt: "2026-03-10T12:30:00.000Z" });
    server.isOnline = false;
    const device = await startDevice(server);
    server.isOnline = true;
    server.handle("GET /nests/{nestId}/history", async () => {
      await device.engine.mergeEntries("nest-1", [staleCopy]);
      return { entries: [], nextPageToken: null };
    });

    await device.engine.syncAllNests();

    expect(device.getEntries()).toEqual([]);
  });

  it("keeps an entry that was delivered during the first load", async () => {
    const server = new FakeServer();
    server.isOnline = false;
    const device = await startDevice(server);
    server.isOnline = true;
    server.handle("GET /nests/{nestId}/history", async () => {
      await device.logEntry({ id: "a" });
      await device.engine.sendOutbox();
      server.isOnline = false;
      return { entries: [], nextPageToken: null };
    });

    await device.engine.syncAllNests();

    expect(listIds(device.getEntries())).toEqual(["a"]);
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
    server.isOnline = false;
    const restarted = await startDevice(server, device.services);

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
