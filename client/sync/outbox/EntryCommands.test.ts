import { AxiosError } from "axios";

import { buildEntry } from "@/testing/factories";
import { FakeServer } from "@/testing/FakeServer";
import { listIds } from "@/testing/listIds";
import { startDevice } from "@/testing/startDevice";

const NOW = "2026-03-10T13:00:00.000Z";

let server;
let device;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(NOW) });
  server = new FakeServer();
  device = await startDevice(server);
});

describe("creating", () => {
  it("shows an entry as pending while the server has not answered", async () => {
    server.handle("POST /entries", () => new Promise(() => {}));

    await device.logEntry({ id: "a" });

    expect(device.getEntries()).toMatchObject([
      { id: "a", authorName: "Alex", occurredAt: NOW, syncState: "pending" },
    ]);
  });

  it("keeps a pending entry across a restart", async () => {
    server.isOnline = false;
    await device.logEntry({ id: "a" });

    const restarted = await startDevice(server, device.services);

    expect(restarted.getEntries()).toMatchObject([
      { id: "a", syncState: "pending" },
    ]);
  });

  it("sends offline entries as one batch in the order made", async () => {
    server.isOnline = false;
    await device.logEntry({ id: "b" });
    await device.logEntry({ id: "a" });
    await device.engine.sendOutbox();
    server.isOnline = true;

    await device.engine.sendOutbox();

    expect(
      server
        .getRequests("POST /entries")
        .map(({ body }) => listIds(body.entries)),
    ).toEqual([["b", "a"]]);
  });

  it("confirms nothing when the outbox cannot be written", async () => {
    device.services.storage.beforeWrite = () => {
      throw new Error("disk full");
    };

    await expect(device.logEntry()).rejects.toThrow("disk full");

    expect(device.getEntries()).toEqual([]);
    device.services.storage.beforeWrite = () => {};
  });

  it("queues one entry when the same id is saved twice at once", async () => {
    server.isOnline = false;

    await Promise.all([
      device.logEntry({ id: "a" }),
      device.logEntry({ id: "a" }),
    ]);

    expect(device.getState().outbox).toHaveLength(1);
  });

  it("shows one entry when a poll delivers it after its response was lost", async () => {
    server.handle("POST /entries", ({ body }) => {
      server.putEntry(body.entries[0]);
      throw new AxiosError("timeout");
    });
    await device.logEntry({ id: "a" });
    await device.engine.sendOutbox();

    await device.engine.syncNest("nest-1");

    expect(listIds(device.getEntries())).toEqual(["a"]);
  });

  it("stamps entries with the server's time when the device clock is an hour ahead", async () => {
    server.clockOffsetMs = -3_600_000;
    await device.engine.syncNest("nest-1");

    const entry = await device.logEntry();

    expect(entry.occurredAt).toBe("2026-03-10T12:00:00.000Z");
  });

  it("orders an offline entry by occurredAt on both devices", async () => {
    const otherDevice = await startDevice(server);
    await otherDevice.logEntry({
      id: "online",
      occurredAt: "2026-03-10T08:05:00.000Z",
    });
    await otherDevice.engine.sendOutbox();
    await device.logEntry({
      id: "offline",
      occurredAt: "2026-03-10T08:00:00.000Z",
    });
    await device.engine.sendOutbox();

    await Promise.all([device.engine.syncAll(), otherDevice.engine.syncAll()]);

    expect(
      [device, otherDevice].map(({ getEntries }) => listIds(getEntries())),
    ).toEqual([
      ["online", "offline"],
      ["online", "offline"],
    ]);
  });
});

describe("editing and deleting", () => {
  it("applies an offline edit after its offline create", async () => {
    server.isOnline = false;
    const entry = await device.logEntry({ id: "a", note: "first" });
    await device.engine.entries.editEntry(entry, { note: "second" });
    server.isOnline = true;

    await device.engine.sendOutbox();

    expect(server.entries.get("a")).toMatchObject({
      note: "second",
      updatedAt: "2026-03-10T13:00:00.001Z",
    });
  });

  it("adopts the server's entry when its edit is newer", async () => {
    const entry = server.putEntry({ id: "a", note: "first" });
    await device.engine.syncAll();
    server.refuse("PATCH /entries/{id}", 409, "edit_conflict", {
      entry: buildEntry({ id: "a", note: "theirs", revision: 9 }),
    });

    await device.engine.entries.editEntry(entry, { note: "mine" });
    await device.engine.sendOutbox();

    expect(
      device.getEntries().map(({ note, syncState }) => [note, syncState]),
    ).toEqual([["theirs", undefined]]);
  });

  it("sends a delete behind an undone create", async () => {
    server.isOnline = false;
    await device.engine.entries.deleteEntries([
      await device.logEntry({ id: "a" }),
    ]);
    server.isOnline = true;

    await device.engine.sendOutbox();

    expect(server.entries.get("a").deletedAt).toBe(NOW);
  });

  it("restores an entry whose delete is undone in time", async () => {
    const undoDelete = await device.engine.entries.deleteEntryWithUndo(
      await device.logEntry({ id: "a" }),
    );
    await jest.advanceTimersByTimeAsync(4_900);

    await undoDelete();
    await jest.advanceTimersByTimeAsync(10_000);

    expect(listIds(device.getEntries())).toEqual(["a"]);
  });

  it("refuses an undo after the delete was sent", async () => {
    const undoDelete = await device.engine.entries.deleteEntryWithUndo(
      await device.logEntry({ id: "a" }),
    );

    await jest.advanceTimersByTimeAsync(6_000);

    expect(await undoDelete()).toBe(false);
  });
});
