import { FakeServer } from "@/testing/FakeServer";
import { startDevice } from "@/testing/startDevice";

let server;
let device;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date("2026-03-10T13:00:00.000Z") });
  server = new FakeServer();
  device = await startDevice(server);
});

async function logRejectedEntry() {
  server.rejectEntries({ a: "invalid_value" });
  await device.logEntry({ id: "a", valueNumber: 5 });
  await device.engine.sendOutbox();
  server.removeLastHandler();
  return device.getEntries()[0];
}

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

it("fails only the rejected entry of a batch, with its reason", async () => {
  server.isOnline = false;
  for (const id of ["a", "b", "c"]) await device.logEntry({ id });
  server.rejectEntries({ b: "occurred_at_in_future" });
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
  server.rejectEntries({ a: "routine_run_rejected", b: "invalid_value" });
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

it("applies the correction of a failed entry that an earlier request committed", async () => {
  const entry = await logRejectedEntry();
  server.putEntry({ id: "a", valueNumber: 5 });

  await device.engine.entries.editEntry(entry, { valueNumber: 2.5 });
  await device.engine.sendOutbox();

  expect(server.entries.get("a").valueNumber).toBe(2.5);
});

it("drops a failed create once a poll has delivered its entry", async () => {
  await logRejectedEntry();
  server.putEntry({ id: "a", valueNumber: 5 });
  await device.engine.syncNest("nest-1");

  await device.engine.sendOutbox();

  expect(device.getState().outbox).toEqual([]);
});

it("repeats a failed edit with the content and time of its correction", async () => {
  const entry = server.putEntry({ id: "a" });
  await device.engine.syncAll();
  server.refuse("PATCH /entries/a", 422, "invalid_value");
  await device.engine.entries.editEntry(entry, { note: "rejected" });
  await device.engine.sendOutbox();
  server.removeLastHandler();
  jest.setSystemTime(new Date("2026-03-10T13:05:00.000Z"));

  await device.engine.entries.editEntry(entry, { note: "corrected" });
  await device.engine.sendOutbox();

  expect(server.getRequests("PATCH /entries/a")[1].body).toEqual({
    note: "corrected",
    updatedAt: "2026-03-10T13:05:00.000Z",
  });
});

it("drops a failed edit once another member has deleted its entry", async () => {
  const entry = server.putEntry({ id: "a" });
  server.refuse("PATCH /entries/a", 422, "invalid_value");
  await device.engine.entries.editEntry(entry, { note: "rejected" });
  await device.engine.sendOutbox();
  server.putEntry({ id: "a", deletedAt: "2026-03-10T13:00:00.000Z" });
  await device.engine.syncNest("nest-1");

  await device.engine.sendOutbox();

  expect(device.getState().outbox).toEqual([]);
});

it("reports several superseded edits in one notice", async () => {
  const entry = server.putEntry({ id: "a" });
  server.refuse("PATCH /entries/a", 409, "edit_conflict", { entry });
  await device.engine.entries.editEntry(entry, { note: "first" });
  await device.engine.entries.editEntry(entry, { note: "second" });

  await device.engine.sendOutbox();

  expect(device.getState().notices).toEqual([
    { type: "editSuperseded", nestId: "nest-1" },
  ]);
});
