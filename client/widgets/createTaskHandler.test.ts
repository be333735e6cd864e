import { openURL } from "expo-linking";

import {
  createSyncServices,
  createTestRuntime,
} from "@/testing/createTestRuntime";
import { buildTracker } from "@/testing/factories";
import { FakeServer } from "@/testing/FakeServer";
import { startDevice } from "@/testing/startDevice";
import { listTexts } from "@/testing/widgetTree";
import { createTaskHandler } from "@/widgets/createTaskHandler";

jest.mock("expo-linking", () => ({ openURL: jest.fn(async () => true) }));

const TAP = {
  widgetAction: "WIDGET_CLICK",
  clickAction: "LOG_TRACKER",
  clickActionData: { trackerId: "tracker-1", entryId: "entry-of-tap" },
};
/** The same tile after a redraw. */
const NEXT_TAP = {
  ...TAP,
  clickActionData: { trackerId: "tracker-1", entryId: "entry-of-next-tap" },
};
const UPDATE = { widgetAction: "WIDGET_UPDATE" };

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: Date.parse("2026-03-10T14:05:00.000Z") });
});
afterEach(() => jest.useRealTimers());

function createServer(trackerFields = {}) {
  const trackers = [buildTracker({ pinned: true, ...trackerFields })];
  return new FakeServer({ trackers });
}

/** Returns a function that runs a task and resolves to the texts that it drew last. */
function createTaskRunner(runtime) {
  const handleTask = createTaskHandler(runtime, createSyncServices());
  return async (task) => {
    const renderWidget = jest.fn();
    const widgetInfo = { widgetName: "QuickLog", height: 200 };
    await handleTask({ ...task, widgetInfo, renderWidget });
    return listTexts(renderWidget.mock.lastCall[0].light);
  };
}

/** The app has synced once and is closed: the task starts a new runtime on its storage. */
async function startClosedApp(server) {
  const { services } = await startDevice(server);
  const runTask = createTaskRunner(createTestRuntime(server, services));
  return { services, runTask };
}

function logAsSam(server) {
  server.putEntry({
    id: "entry-of-sam",
    authorUserId: "user-2",
    authorName: "Sam",
    occurredAt: "2026-03-10T14:00:00.000Z",
  });
}

it("sends a tap with the app closed", async () => {
  const server = createServer();
  const { runTask } = await startClosedApp(server);

  await runTask(TAP);

  expect([...server.entries.values()]).toMatchObject([
    { trackerId: "tracker-1", occurredAt: "2026-03-10T14:05:00.000Z" },
  ]);
});

it("shows an offline tap as waiting", async () => {
  const server = createServer();
  const { runTask } = await startClosedApp(server);
  server.isOnline = false;

  expect(await runTask(TAP)).toContain("Waiting to sync");
});

it("leaves an offline tap in the outbox for the app's next start", async () => {
  const server = createServer();
  const { services, runTask } = await startClosedApp(server);
  server.isOnline = false;
  await runTask(TAP);

  server.isOnline = true;
  await startDevice(server, services);

  expect(server.entries.size).toBe(1);
});

it("keeps both a tap and an entry that the open app stores at the same time", async () => {
  const trackers = [buildTracker({ pinned: true }), buildTracker({ id: "b" })];
  const server = new FakeServer({ trackers });
  const app = await startDevice(server);
  server.isOnline = false;

  await Promise.all([
    createTaskRunner(app.runtime)(TAP),
    app.logEntry({ trackerId: "b" }),
  ]);

  const restartedApp = await startDevice(server, app.services);
  expect(restartedApp.getState().outbox).toHaveLength(2);
});

it("logs a double tap once", async () => {
  const server = createServer();
  const { runTask } = await startClosedApp(server);

  await Promise.all([runTask(TAP), runTask(NEXT_TAP)]);

  expect(server.entries.size).toBe(1);
});

it("logs a second tap after ten seconds", async () => {
  const server = createServer();
  const { runTask } = await startClosedApp(server);
  await runTask(TAP);

  jest.advanceTimersByTime(10_000);
  await runTask(NEXT_TAP);

  expect(server.entries.size).toBe(2);
});

it("logs a tap once when Android repeats its task after a process kill", async () => {
  const server = createServer();
  const { services, runTask } = await startClosedApp(server);
  await runTask(TAP);

  jest.advanceTimersByTime(60_000);
  await createTaskRunner(createTestRuntime(server, services))(TAP);

  expect([...server.entries.values()]).toMatchObject([
    { id: "entry-of-tap", occurredAt: "2026-03-10T14:05:00.000Z" },
  ]);
});

it("shows another member's entry on a scheduled update", async () => {
  const server = createServer();
  const { runTask } = await startClosedApp(server);
  logAsSam(server);

  expect((await runTask(UPDATE)).slice(0, 3)).toEqual([
    "Feed",
    "Tue 10:00\u00a0AM",
    "Sam",
  ]);
});

it("opens the app for a tracker that was unpinned since the last update", async () => {
  const { runTask } = await startClosedApp(createServer({ pinned: false }));

  await runTask(TAP);

  expect(openURL).toHaveBeenCalledWith("tended://log/tracker-1");
});

describe("with a minimum interval", () => {
  it("keeps a tap when the process is killed before any response", async () => {
    const server = createServer({ minIntervalMinutes: 240 });
    const { services } = await startDevice(server);
    const silentServer = { adapter: () => new Promise(() => {}) };

    void createTaskRunner(createTestRuntime(silentServer, services))(TAP);
    await jest.advanceTimersByTimeAsync(0);
    await startDevice(server, services);

    expect([...server.entries.keys()]).toEqual(["entry-of-tap"]);
  });

  it("leaves the app closed when nobody else has logged", async () => {
    const server = createServer({ minIntervalMinutes: 240 });
    const { runTask } = await startClosedApp(server);

    await runTask(TAP);

    expect(openURL).not.toHaveBeenCalled();
  });

  describe("after another member logged since the last update", () => {
    async function tapAfterSam() {
      const server = createServer({ minIntervalMinutes: 240 });
      const { runTask } = await startClosedApp(server);
      logAsSam(server);
      return { server, texts: await runTask(TAP) };
    }

    it("keeps both entries", async () => {
      const { server } = await tapAfterSam();

      expect([...server.entries.keys()]).toEqual([
        "entry-of-sam",
        "entry-of-tap",
      ]);
    });

    it("names both authors on the tile", async () => {
      const { texts } = await tapAfterSam();

      expect(texts).toContain("Twice: Sam, Alex");
    });

    it("opens the tap's entry in the app", async () => {
      await tapAfterSam();

      expect(openURL).toHaveBeenCalledWith("tended://entries/entry-of-tap");
    });
  });
});

it("shows the expired session after a 401", async () => {
  const server = createServer();
  const { runTask } = await startClosedApp(server);
  server.refuse("GET /nests", 401, "unauthorized");

  expect(await runTask(UPDATE)).toContain("Your session expired");
});

it("shows the signed-out state for a tap without a session", async () => {
  const runtime = createTestRuntime(createServer(), createSyncServices(null));

  expect(await createTaskRunner(runtime)(TAP)).toContain("You’re signed out");
});
