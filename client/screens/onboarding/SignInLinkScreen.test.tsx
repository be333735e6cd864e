import { screen } from "@testing-library/react-native";

import { buildSession } from "@/testing/factories";
import { FakeServer } from "@/testing/FakeServer";
import { renderApp } from "@/testing/renderApp";
import { pressControl } from "@/testing/userActions";

const route = ["SignInLink", { token: "link-token" }];
let server;

beforeEach(() => {
  server = new FakeServer();
  server.handle("DELETE /auth/session", () => "");
  server.handle("POST /auth/verify", () =>
    buildSession({ id: "user-2", displayName: null }),
  );
});

it("signs in and continues onboarding", async () => {
  await renderApp({ server, route, session: null });

  expect(await screen.findByText("What should we call you?")).toBeOnTheScreen();
  expect(server.getRequests("POST /auth/verify")).toMatchObject([
    { body: { token: "link-token" } },
  ]);
});

it("leads from an expired link to the e-mail form", async () => {
  server.refuse("POST /auth/verify", 400, "sign_in_expired");
  await renderApp({ server, route, session: null });

  await pressControl("Get a new link");

  expect(await screen.findByLabelText("E-mail address")).toBeOnTheScreen();
});

it("retries the link after being offline", async () => {
  server.isOnline = false;
  await renderApp({ server, route, session: null });
  await screen.findByText("You’re offline");
  server.isOnline = true;

  await pressControl("Try again");

  expect(await screen.findByText("What should we call you?")).toBeOnTheScreen();
});

describe("when already signed in", () => {
  it("asks before using the link", async () => {
    await renderApp({ server, route });

    expect(screen.getByText(/signed in as alex@example.com/)).toBeOnTheScreen();
    expect(server.getRequests("POST /auth/verify")).toEqual([]);
  });

  it("switches to the link's account and revokes the old session", async () => {
    await renderApp({ server, route });

    await pressControl("Switch account");

    await screen.findByText("What should we call you?");
    expect(server.getRequests("DELETE /auth/session")).toMatchObject([
      { headers: { Authorization: "Bearer token-of-user-1" } },
    ]);
  });

  it("keeps the session if the link has expired", async () => {
    server.refuse("POST /auth/verify", 400, "sign_in_expired");
    const { runtime } = await renderApp({ server, route });

    await pressControl("Switch account");

    await screen.findByText("This link no longer works");
    expect(runtime.store.getState().session.user.id).toBe("user-1");
  });
});
