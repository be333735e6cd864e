import { AxiosError } from "axios";

import { createSyncServices } from "@/testing/createTestRuntime";
import { buildEntry, buildSession } from "@/testing/factories";
import { FakeServer } from "@/testing/FakeServer";
import { startDevice } from "@/testing/startDevice";

const NOW = "2026-03-10T13:00:00.000Z";
const listIds = (entries) => [...entries].map(({ id }) => id);

let server;
let device;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(NOW) });
  server = new FakeServer();
  device = await startDevice(server);
});

function rejectEntries(codeById) {
  server.handle("POST /entries", ({ body }) => ({
    results: body.entries.map((entry) =>
      codeById[entry.id]
        ? {
            id: entry.id,
            status: "rejected",
            error: { code: codeById[entry.id] },
          }
        : { id: entry.id, status: "accepted", entry: server.putEntry(entry) },
    ),
  }));
}

async function logRejectedEntry() {
  rejectEntries({ a: "invalid_value" });
  await device.logEntry({ id: "a", valueNumber: 5 });
  await device.engine.sendOutbox();
  server.removeLastHandler();
  return device.getEntries()[0];
}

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

    expect(device.getEntries()).toHaveLength(1);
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

describe("retrying", () => {
  it.each([429, 500, 503])(
    "still retries after an hour of status %i",
    async (status) => {
      server.refuse("POST /entries", status, "internal_error");
      await device.logEntry({ id: "a" });
      await jest.advanceTimersByTimeAsync(3_600_000);
      server.removeLastHandler();

      await jest.advanceTimersByTimeAsync(60_000);

      expect([...server.entries.keys()]).toEqual(["a"]);
    },
  );
});

describe("rejections", () => {
  it("fails only the rejected entry of a batch, with its reason", async () => {
    server.isOnline = false;
    for (const id of ["a", "b", "c"]) await device.logEntry({ id });
    rejectEntries({ b: "occurred_at_in_future" });
    server.isOnline = true;

    await device.engine.sendOutbox();

    expect(
      device.getEntries().map(({ id, failureCode }) => [id, failureCode]),
    ).toEqual([
      ["c", undefined],
      ["b", "occurred_at_in_future"],
      ["a", undefined],
    ]);
  });

  it("gives a routine run the reason of its invalid entry", async () => {
    rejectEntries({ a: "routine_run_rejected", b: "invalid_value" });
    const drafts = ["a", "b"].map((id) => ({ id, trackerId: "tracker-1" }));
    await device.engine.entries.createEntries("nest-1", drafts);

    await device.engine.sendOutbox();

    expect(device.getEntries().map(({ failureCode }) => failureCode)).toEqual([
      "invalid_value",
      "invalid_value",
    ]);
  });

  it("sends later entries past a failed one", async () => {
    await logRejectedEntry();
    await device.logEntry({ id: "b" });

    await device.engine.sendOutbox();

    expect([...server.entries.keys()]).toEqual(["b"]);
  });

  it("creates a failed entry with the values of its correction", async () => {
    const entry = await logRejectedEntry();

    await device.engine.entries.editEntry(entry, {
      valueNumber: null,
      valueBool: true,
    });
    await device.engine.sendOutbox();

    expect(server.entries.get("a")).toMatchObject({
      valueNumber: null,
      valueBool: true,
    });
  });

  it("sends a failed entry again on retry", async () => {
    await logRejectedEntry();

    await device.engine.entries.retryEntry("a");
    await device.engine.sendOutbox();

    expect([...server.entries.keys()]).toEqual(["a"]);
  });

  it("removes a failed entry on discard", async () => {
    await logRejectedEntry();

    await device.engine.entries.discardEntryChanges("a");

    expect(device.getEntries()).toEqual([]);
  });

  it("empties the outbox when a failed entry is deleted", async () => {
    const entry = await logRejectedEntry();

    await device.engine.entries.deleteEntries([entry]);
    await device.engine.sendOutbox();

    expect(device.getState().outbox).toEqual([]);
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

describe("losing access", () => {
  async function expireSessionWithTwoPendingEntries() {
    server.isOnline = false;
    await device.logEntry({ id: "a" });
    await device.logEntry({ id: "b" });
    server.isOnline = true;
    server.refuse("POST /entries", 401, "unauthorized");
    await device.engine.sendOutbox();
    server.removeLastHandler();
  }

  async function signInAndSync(userId) {
    await device.runtime.signIn(buildSession({ id: userId }));
    await device.runtime.store.getState().session.engine.syncAll();
  }

  it("ends the session on a 401", async () => {
    await expireSessionWithTwoPendingEntries();

    expect(device.runtime.store.getState().status).toBe("expired");
  });

  it("sends pending entries when the same user signs in after a 401", async () => {
    await expireSessionWithTwoPendingEntries();

    await signInAndSync("user-1");

    expect([...server.entries.keys()]).toEqual(["a", "b"]);
  });

  it("sends nothing when another user signs in after a 401", async () => {
    await expireSessionWithTwoPendingEntries();

    await signInAndSync("user-2");
    await jest.advanceTimersByTimeAsync(120_000);

    expect(server.entries.size).toBe(0);
  });

  it("reports how many unsent entries went with a lost nest", async () => {
    rejectEntries({ a: "membership_removed" });
    await device.logEntry({ id: "a" });

    await device.engine.sendOutbox();

    expect(device.getState().notices).toEqual([
      {
        type: "nestLost",
        nestId: "nest-1",
        nestName: "Maple Street",
        unsentEntryCount: 1,
      },
    ]);
  });
});

describe("stored format", () => {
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
});
