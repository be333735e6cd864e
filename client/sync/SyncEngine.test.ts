import { buildSession } from "@/testing/factories";
import { FakeServer, Refusal } from "@/testing/FakeServer";
import { startDevice } from "@/testing/startDevice";

let server;
let device;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date("2026-03-10T13:00:00.000Z") });
  server = new FakeServer();
  device = await startDevice(server);
});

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
  server.rejectEntries({ a: "membership_removed" });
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

it("reports the failed entries of a nest that was deleted while the user was signed out", async () => {
  await expireSessionWithTwoPendingEntries();
  server.updateSnapshot({ nest: null });
  server.rejectEntries({ a: "not_found", b: "not_found" });
  server.refuse("GET /nests/{nestId}", 403, "membership_removed");

  await signInAndSync("user-1");

  const { engine } = device.runtime.store.getState().session;
  expect(engine.store.getState()).toMatchObject({
    outbox: [],
    notices: [{ type: "nestLost", unsentEntryCount: 2 }],
  });
});

it("keeps the failed entries of a nest that a restored server does not know", async () => {
  await expireSessionWithTwoPendingEntries();
  server.updateSnapshot({ nest: null });
  server.rejectEntries({ a: "not_found", b: "not_found" });
  server.refuse("GET /nests/{nestId}", 404, "not_found");

  await signInAndSync("user-1");

  const { engine } = device.runtime.store.getState().session;
  expect(engine.store.getState().outbox).toHaveLength(2);
});

it("keeps unsent entries when the loss of their nest arrives after sign-out", async () => {
  server.handle("POST /entries", async () => {
    await device.runtime.signOut();
    throw new Refusal(403, "membership_removed");
  });
  await device.logEntry({ id: "a" });

  await device.engine.sendOutbox();

  expect(device.getState().outbox).toHaveLength(1);
});

it("loads a nest again after the user rejoins it", async () => {
  server.putEntry({ id: "a" });
  server.refuse("GET /nests/{nestId}/entries", 403, "membership_removed");
  await device.engine.syncNest("nest-1");
  server.removeLastHandler();

  await device.engine.syncAllNests();

  expect(device.getEntries()).toMatchObject([{ id: "a" }]);
});

it("keeps another nest's unsent entries when one nest is lost", async () => {
  server.rejectEntries({ a: "membership_removed", b: "nest_read_only" });
  await device.engine.entries.createEntries("nest-2", [
    { id: "b", trackerId: "tracker-2" },
  ]);
  await device.logEntry({ id: "a" });

  await device.engine.sendOutbox();

  expect(device.getState().outbox).toMatchObject([{ nestId: "nest-2" }]);
});
