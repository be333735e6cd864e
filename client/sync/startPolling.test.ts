import { startPolling } from "@/sync/startPolling";
import { createTestServices } from "@/testing/createTestServices";
import { FakeServer } from "@/testing/FakeServer";
import { startDevice } from "@/testing/startDevice";

let server;
let device;
let deviceEvents;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date("2026-03-10T13:00:00.000Z") });
  server = new FakeServer();
  device = await startDevice(server);
  ({ deviceEvents } = createTestServices(null));
  startPolling(device.engine, deviceEvents);
  await jest.advanceTimersByTimeAsync(0);
  server.requests = [];
});

it("polls every 5 seconds in the foreground", async () => {
  await jest.advanceTimersByTimeAsync(15_000);

  expect(server.requests.map(({ route }) => route)).toEqual(
    Array(3).fill("GET /nests/nest-1/entries"),
  );
});

it("does not poll in the background", async () => {
  deviceEvents.isForeground = () => false;

  await jest.advanceTimersByTimeAsync(15_000);

  expect(server.requests).toEqual([]);
});

it("sends the outbox at once on reconnect", async () => {
  server.isOnline = false;
  await device.logEntry({ id: "a" });
  await jest.advanceTimersByTimeAsync(0);
  server.isOnline = true;

  deviceEvents.onReconnect.mock.calls[0][0]();
  await jest.advanceTimersByTimeAsync(0);

  expect([...server.entries.keys()]).toEqual(["a"]);
});

it("reloads the list of nests on resume", async () => {
  deviceEvents.onForegroundChange.mock.calls[0][0](true);
  await jest.advanceTimersByTimeAsync(0);

  expect(server.getRequests("GET /nests")).toHaveLength(1);
});
