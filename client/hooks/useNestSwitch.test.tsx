import { act, screen } from "@testing-library/react-native";

import { buildReminder } from "@/testing/factories";
import { advanceTime } from "@/testing/fakeClock";
import { renderApp } from "@/testing/renderApp";
import { CABIN, createTwoNestServer } from "@/testing/twoNestServer";
import { fillField, pressControl } from "@/testing/userActions";

let app;

async function openRoute(...route) {
  await act(async () => app.navigation.navigate(...route));
  await advanceTime(100);
}

async function openCabinReminder() {
  const [listener] = app.services.pushGateway.onResponse.mock.lastCall;
  await act(async () => listener({ reminderId: "reminder-1", action: "open" }));
  await advanceTime(100);
}

async function typeInEditor() {
  await openRoute("SubjectEditor");
  await fillField("Name", "Biscuit");
}

beforeEach(async () => {
  const reminder = buildReminder({ nestId: "nest-2", trackerId: "firewood" });
  app = await renderApp({
    server: createTwoNestServer({ reminders: [reminder] }),
  });
  await act(() =>
    app.runtime.store.getState().session.reminders.refreshReminders(),
  );
});

describe("another nest's notification", () => {
  it("opens its tracker over an editor without input", async () => {
    await openRoute("SubjectEditor");

    await openCabinReminder();

    expect(screen.getByRole("heading", { name: "Firewood" })).toBeVisible();
  });

  it("keeps an editor's input", async () => {
    await typeInEditor();

    await openCabinReminder();

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Biscuit");
  });

  it("says why it does not open", async () => {
    await typeInEditor();

    await openCabinReminder();

    expect(screen.getByRole("status")).toHaveTextContent(
      "Save or close your open form, then switch to Cabin.",
    );
  });

  it("opens its tracker after the input is discarded", async () => {
    await typeInEditor();
    await pressControl("Close");
    await pressControl("Discard");

    await openCabinReminder();

    expect(screen.getByRole("heading", { name: "Firewood" })).toBeVisible();
  });

  it("keeps an entry form's input", async () => {
    await openRoute("LogTracker", { trackerId: "tracker-1" });
    await fillField("Note", "Half a bowl");

    await openCabinReminder();

    expect(screen.getByLabelText("Note")).toHaveDisplayValue("Half a bowl");
  });

  it("keeps a rename sheet's input", async () => {
    await openRoute("NestSettings");
    await pressControl(/^Nest name/);
    await fillField("Nest name", "Oak Street");

    await openCabinReminder();

    expect(screen.getByLabelText("Nest name")).toHaveDisplayValue("Oak Street");
  });
});

it("keeps an editor's input when a link logs in another nest", async () => {
  await typeInEditor();

  await openRoute("LogTracker", { trackerId: "firewood" });

  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Biscuit");
});

it("keeps an editor's input when an invite link is accepted", async () => {
  app.server.handle("POST /invites/7K2M9QXD/accept", () => CABIN);
  await typeInEditor();
  await openRoute("JoinNest", { code: "7K2M9QXD" });

  await pressControl("Join nest");
  await advanceTime(100);

  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Biscuit");
});
