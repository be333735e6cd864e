import { act, screen, waitFor } from "@testing-library/react-native";

import { buildReminder } from "@/testing/factories";
import { FakeServer } from "@/testing/FakeServer";
import { renderApp } from "@/testing/renderApp";
import { fillField, pressControl } from "@/testing/userActions";

import { useDevSettings } from "../../../dev/devSettings";

const SAVE_ROUTE = "PUT /reminders/{id}";

async function renderReminders(reminders = [buildReminder()]) {
  const server = new FakeServer({ reminders });
  server.handle(SAVE_ROUTE, ({ path, body }) =>
    buildReminder({ ...body, id: path.id }),
  );
  const app = await renderApp({ server, route: ["Reminders"] });
  await screen.findByRole("button", { name: "Add a reminder" });
  return app;
}

beforeEach(() =>
  useDevSettings.setState({ notificationPermission: "granted" }),
);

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

it("requires a weekday", async () => {
  await renderReminders([buildReminder({ mode: "weekdays", weekdays: [0] })]);
  await pressControl(/^Sun at/);
  await pressControl("Sunday", "checkbox");

  await pressControl("Save");

  expect(await screen.findByText("Choose at least one day.")).toBeOnTheScreen();
});

describe("without permission", () => {
  beforeEach(() =>
    useDevSettings.setState({ notificationPermission: "denied" }),
  );

  it("links to the system's settings", async () => {
    const { services } = await renderReminders();

    await pressControl("Open settings");

    expect(services.openSettings).toHaveBeenCalled();
  });

  it("clears the notice on return from the settings", async () => {
    const { services } = await renderReminders();
    await screen.findByText("Notifications are off");
    useDevSettings.setState({ notificationPermission: "granted" });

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

    await act(async () =>
      services.pushGateway.sendResponse({
        reminderId: "reminder-1",
        action: "open",
      }),
    );

    expect(await screen.findByText(/^Sam · Today/)).toBeOnTheScreen();
  });

  it("confirms a snooze", async () => {
    const { services } = await renderReminders();

    await act(async () =>
      services.pushGateway.sendResponse({
        reminderId: "reminder-1",
        action: "snooze",
      }),
    );

    expect(await screen.findByText("Snoozed for 15 min")).toBeOnTheScreen();
  });
});
