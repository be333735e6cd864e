import { act, screen, waitFor } from "@testing-library/react-native";

import { createTestPushGateway } from "@/testing/createTestPushGateway";
import { buildReminder } from "@/testing/factories";
import { FakeServer } from "@/testing/FakeServer";
import { renderApp } from "@/testing/renderApp";
import { fillField, pressControl } from "@/testing/userActions";

const SAVE_ROUTE = "PUT /reminders/{id}";

async function renderReminders(
  reminders = [buildReminder()],
  permission = "granted",
) {
  const server = new FakeServer({ reminders });
  server.handle(SAVE_ROUTE, ({ path, body }) =>
    buildReminder({ ...body, id: path.id }),
  );
  const app = await renderApp({
    server,
    services: { pushGateway: createTestPushGateway(permission) },
    route: ["Reminders"],
  });
  await screen.findByRole("button", { name: "Add a reminder" });
  return app;
}

async function sendResponse({ pushGateway }, action) {
  const [listener] = pushGateway.onResponse.mock.lastCall;
  await act(async () => listener({ reminderId: "reminder-1", action }));
}

it("shows when a reminder fires next", async () => {
  await renderReminders();

  expect(
    screen.getByText(/^Next: (Today|Tomorrow), 9:00\sAM$/),
  ).toBeOnTheScreen();
});

it("switches a reminder off", async () => {
  const { server } = await renderReminders();

  await pressControl(/Remind me/, "switch");

  await waitFor(() =>
    expect(server.getRequests(SAVE_ROUTE)).toMatchObject([
      { body: { enabled: false } },
    ]),
  );
});

it("saves only the fields of the chosen mode", async () => {
  const { server } = await renderReminders([]);
  await pressControl("Add a reminder");
  await pressControl("If missed", "radio");
  await fillField("If not logged within (hours)", "4");

  await pressControl("Save");

  expect(server.getRequests(SAVE_ROUTE)).toMatchObject([
    { body: { mode: "overdue", overdueHours: 4, time: null, weekdays: null } },
  ]);
});

it("previews the reminder while it is edited", async () => {
  jest.setSystemTime(Date.parse("2026-03-20T12:00:00-04:00"));
  await renderReminders([]);
  await pressControl("Add a reminder");

  await pressControl("If missed", "radio");
  await fillField("If not logged within (hours)", "4");

  expect(screen.getByText("Next: Today, 4:00 PM")).toBeOnTheScreen();
});

it("requires a weekday", async () => {
  await renderReminders([buildReminder({ mode: "weekdays", weekdays: [0] })]);
  await pressControl(/^Sun at/);
  await pressControl("Sunday", "checkbox");

  await pressControl("Save");

  expect(await screen.findByText("Choose at least one day.")).toBeOnTheScreen();
});

describe("without permission", () => {
  it("links to the system's settings", async () => {
    const { services } = await renderReminders([buildReminder()], "denied");

    await pressControl("Open settings");

    expect(services.openSettings).toHaveBeenCalled();
  });

  it("clears the notice on return from the settings", async () => {
    const { services } = await renderReminders([buildReminder()], "denied");
    await screen.findByText("Notifications are off");
    services.pushGateway.getPermission.mockResolvedValue("granted");

    await act(async () =>
      services.deviceEvents.onForegroundChange.mock.calls.forEach(
        ([listener]) => listener(true),
      ),
    );

    await waitFor(() =>
      expect(screen.queryByText("Notifications are off")).toBeNull(),
    );
  });
});

describe("a notification", () => {
  it("opens its tracker with what another member has just logged", async () => {
    const { server, services } = await renderReminders();
    server.putEntry({
      id: "a",
      authorUserId: "user-2",
      authorName: "Sam",
      occurredAt: new Date().toISOString(),
    });

    await sendResponse(services, "open");

    expect(await screen.findByText(/^Sam · Today/)).toBeOnTheScreen();
  });

  it("confirms a snooze", async () => {
    const { services } = await renderReminders();

    await sendResponse(services, "snooze");

    expect(await screen.findByText("Snoozed for 15 min")).toBeOnTheScreen();
  });
});
