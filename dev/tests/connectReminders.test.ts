import { i18n } from "@/locales/i18n";
import { connectReminders } from "@/reminders/connectReminders";
import { createTestRuntime } from "@/testing/createTestRuntime";
import { createTestServices } from "@/testing/createTestServices";
import {
  buildEntry,
  buildReminder,
  buildSession,
  buildTracker,
} from "@/testing/factories";
import { FakeServer } from "@/testing/FakeServer";

import { createFakePushGateway } from "../fakes/pushGateway";

let server;
let services;
let runtime;

async function syncInBackground() {
  await services.backgroundTasks.registerSyncTask.mock.lastCall[0]();
}

async function listScheduledTimes() {
  await jest.advanceTimersByTimeAsync(0);
  return (await services.pushGateway.listScheduled()).map(({ trigger }) =>
    new Date(trigger.time).toISOString(),
  );
}

// Overdue after 8 h, with the last entry at 06:00 UTC.
beforeEach(async () => {
  jest.useFakeTimers({ now: new Date("2026-03-10T13:00:00.000Z") });
  server = new FakeServer({
    reminders: [
      buildReminder({ mode: "overdue", time: null, overdueHours: 8 }),
    ],
    entries: [
      buildEntry({ occurredAt: "2026-03-10T06:00:00.000Z", authorName: "Sam" }),
    ],
  });
  services = {
    ...createTestServices(buildSession()),
    pushGateway: createFakePushGateway(),
  };
  runtime = createTestRuntime(server, services);
  connectReminders(runtime, services);
  await syncInBackground();
});

it("states what the phone last knew", async () => {
  const [{ body }] = await services.pushGateway.listScheduled();

  expect(body).toMatch(/^Last logged by Sam: Today, 2:00\sAM\./);
});

it("reschedules in the new language when the language changes", async () => {
  await i18n.changeLanguage("de");
  await jest.advanceTimersByTimeAsync(0);

  const [{ body }] = await services.pushGateway.listScheduled();
  expect(body).toMatch(/^Zuletzt von Sam: Heute, /);
});

it("moves when another member logs", async () => {
  server.putEntry({ id: "new", occurredAt: "2026-03-10T13:00:00.000Z" });

  await syncInBackground();

  expect(await listScheduledTimes()).toEqual(["2026-03-10T21:00:00.000Z"]);
});

it("moves back when that entry is deleted", async () => {
  server.putEntry({ id: "new", occurredAt: "2026-03-10T13:00:00.000Z" });
  await syncInBackground();
  server.putEntry({ id: "new", deletedAt: "2026-03-10T13:00:00.000Z" });

  await syncInBackground();

  expect(await listScheduledTimes()).toEqual(["2026-03-10T14:00:00.000Z"]);
});

it("stays when the new entry is dated yesterday", async () => {
  server.putEntry({ id: "new", occurredAt: "2026-03-09T13:00:00.000Z" });

  await syncInBackground();

  expect(await listScheduledTimes()).toEqual(["2026-03-10T14:00:00.000Z"]);
});

it("moves for an entry that is logged offline", async () => {
  server.isOnline = false;

  await runtime.store
    .getState()
    .session.engine.entries.createEntries("nest-1", [
      { trackerId: "tracker-1" },
    ]);

  expect(await listScheduledTimes()).toEqual(["2026-03-10T21:00:00.000Z"]);
});

it("does not schedule an unchanged notification again", async () => {
  const scheduleLocal = jest.spyOn(services.pushGateway, "scheduleLocal");

  await syncInBackground();

  expect(scheduleLocal).not.toHaveBeenCalled();
});

it("is scheduled from the cache after a restart without a network", async () => {
  server.isOnline = false;
  await services.pushGateway.cancel("reminder-1:overdue");
  const restarted = createTestRuntime(server, services);
  connectReminders(restarted, services);

  await restarted.restoreSession();

  expect(await listScheduledTimes()).toEqual(["2026-03-10T14:00:00.000Z"]);
});

it("is cancelled when the tracker is archived", async () => {
  server.updateSnapshot({ trackers: [buildTracker({ archived: true })] });

  await syncInBackground();

  expect(await listScheduledTimes()).toEqual([]);
});

it("is cancelled when the membership is removed", async () => {
  server.refuse("GET /nests/{nestId}/entries", 403, "membership_removed");

  await syncInBackground();

  expect(await listScheduledTimes()).toEqual([]);
});

it("is cancelled on sign-out", async () => {
  await runtime.signOut();

  expect(await listScheduledTimes()).toEqual([]);
});

it("stays pending past its time while the system delays it", async () => {
  jest.setSystemTime(new Date("2026-03-10T14:10:00.000Z"));

  await syncInBackground();

  expect(await listScheduledTimes()).toEqual(["2026-03-10T14:00:00.000Z"]);
});

it("is cancelled past its time when the reminder is turned off", async () => {
  jest.setSystemTime(new Date("2026-03-10T14:10:00.000Z"));
  server.reminders = [{ ...server.reminders[0], enabled: false }];

  await syncInBackground();

  expect(await listScheduledTimes()).toEqual([]);
});

it("is removed from the notification tray on sign-out", async () => {
  const dismissDelivered = jest.spyOn(services.pushGateway, "dismissDelivered");

  await runtime.signOut();

  expect(dismissDelivered).toHaveBeenCalledTimes(1);
});
