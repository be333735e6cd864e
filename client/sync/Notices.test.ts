import { FakeServer } from "@/testing/FakeServer";
import { startDevice } from "@/testing/startDevice";

let server;
let device;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date("2026-03-10T13:00:00.000Z") });
  server = new FakeServer();
  device = await startDevice(server);
  server.refuse("GET /nests/{nestId}/entries", 403, "membership_removed");
  await device.engine.syncNest("nest-1");
  server.isOnline = false;
});

it("keeps an unread notice across a restart", async () => {
  const restarted = await startDevice(server, device.services);

  expect(restarted.getState().notices).toMatchObject([
    { type: "nestLost", nestName: "Maple Street" },
  ]);
});

it("does not repeat a dismissed notice after a restart", async () => {
  device.engine.dismissNotice(device.getState().notices[0]);

  const restarted = await startDevice(server, device.services);

  expect(restarted.getState().notices).toEqual([]);
});
