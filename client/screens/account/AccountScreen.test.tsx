import { screen } from "@testing-library/react-native";

import { buildSession } from "@/testing/factories";
import {
  createHouseholdServer,
  logUnsentEntry,
} from "@/testing/householdServer";
import { renderApp } from "@/testing/renderApp";
import { fillField, pressControl } from "@/testing/userActions";

const WELCOME_TITLE = "Know what’s done, and who did it.";

function renderAccount(ownerId) {
  const server = createHouseholdServer(ownerId);
  server.handle("DELETE /auth/session", () => "");
  return renderApp({ server, route: ["Account"] });
}

it("changes the name in the stored session", async () => {
  const { server, services } = await renderAccount();
  server.handle("PATCH /me", ({ body }) => buildSession(body).user);

  await pressControl("Change your name");
  await fillField("Your name", "Alexandra");
  await pressControl("Save");

  expect(await screen.findByText("Alexandra")).toBeOnTheScreen();
  const { user } = await services.sessionStore.load();
  expect(user.displayName).toBe("Alexandra");
});

it("stores the chosen theme", async () => {
  const { services } = await renderAccount();

  await pressControl("Dark", "radio");

  expect(await services.storage.getItem("preferences")).toContain(
    '"theme":"dark"',
  );
});

describe("signing out", () => {
  it("revokes the session", async () => {
    const { server } = await renderAccount();

    await pressControl("Sign out");

    expect(await screen.findByText(WELCOME_TITLE)).toBeOnTheScreen();
    expect(server.getRequests("DELETE /auth/session")).toHaveLength(1);
  });

  it("asks first if an entry is unsent", async () => {
    await logUnsentEntry(await renderAccount());

    await pressControl("Sign out");

    expect(screen.getByText(/1 entry hasn’t synced/)).toBeOnTheScreen();
  });

  it("works offline", async () => {
    jest.spyOn(console, "warn").mockImplementationOnce(() => {});
    await logUnsentEntry(await renderAccount());

    await pressControl("Sign out");
    await pressControl("Sign out anyway");

    expect(await screen.findByText(WELCOME_TITLE)).toBeOnTheScreen();
  });

  it("revokes every session on request", async () => {
    const { server } = await renderAccount();
    server.handle("DELETE /auth/sessions", () => "");

    await pressControl("Sign out everywhere");
    await pressControl("Sign out all devices");

    expect(await screen.findByText(WELCOME_TITLE)).toBeOnTheScreen();
    expect(server.getRequests("DELETE /auth/sessions")).toHaveLength(1);
  });
});

describe("deleting the account", () => {
  it("leads an owner to their nest's settings", async () => {
    await renderAccount();

    await pressControl("Delete account");
    await pressControl("Maple Street, Transfer or delete");

    expect(await screen.findByText("Delete nest")).toBeOnTheScreen();
  });

  it("discards unsent entries and signs out", async () => {
    const { server, engine } = await renderAccount("user-2");
    await logUnsentEntry({ server, engine });
    server.refuse("POST /entries", 503, "service_unavailable");
    server.handle("DELETE /me", () => "");
    server.isOnline = true;

    await pressControl("Delete account");
    await pressControl("Delete my account");

    expect(await screen.findByText(WELCOME_TITLE)).toBeOnTheScreen();
    expect(engine.store.getState().outbox).toEqual([]);
  });

  it("stays signed in when offline", async () => {
    const { server, runtime } = await renderAccount("user-2");
    server.isOnline = false;

    await pressControl("Delete account");
    await pressControl("Delete my account");

    expect(await screen.findByText(/You’re offline/)).toBeOnTheScreen();
    expect(runtime.store.getState().status).toBe("signedIn");
  });
});
