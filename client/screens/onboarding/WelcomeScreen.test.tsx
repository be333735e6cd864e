import { act, screen } from "@testing-library/react-native";
import { Pressable } from "react-native";

import { buildSession } from "@/testing/factories";
import { FakeServer } from "@/testing/FakeServer";
import { renderApp } from "@/testing/renderApp";
import { fillField, pressControl } from "@/testing/userActions";

describe("by e-mail", () => {
  it("requests a link for the trimmed address", async () => {
    const { server } = await renderApp({ session: null });
    server.handle("POST /auth/magic-link", () => "");

    await fillField("E-mail address", " alex@example.com ");
    await pressControl("E-mail me a sign-in link");

    expect(await screen.findByText("Check your e-mail")).toBeOnTheScreen();
    expect(server.getRequests("POST /auth/magic-link")).toMatchObject([
      { body: { email: "alex@example.com" } },
    ]);
  });

  it("explains a malformed address", async () => {
    await renderApp({ session: null });

    await fillField("E-mail address", "alex@");
    await pressControl("E-mail me a sign-in link");

    expect(
      await screen.findByText(/Enter an e-mail address/),
    ).toBeOnTheScreen();
  });

  it("keeps the address when offline", async () => {
    const { server } = await renderApp({ session: null });
    server.isOnline = false;

    await fillField("E-mail address", "alex@example.com");
    await pressControl("E-mail me a sign-in link");

    expect(await screen.findByText(/You’re offline/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue("alex@example.com")).toBeOnTheScreen();
  });
});

describe("with Apple", () => {
  const PROOF = { identityToken: "t", authorizationCode: "c", nonce: "n" };

  async function pressAppleButton(requestCredential) {
    const server = new FakeServer();
    server.handle("POST /auth/apple", () => buildSession());
    const appleSignIn = {
      Button: ({ onPress }) => (
        <Pressable role="button" aria-label="Apple" onPress={onPress} />
      ),
      requestCredential,
    };
    const app = await renderApp({
      server,
      session: null,
      services: { appleSignIn },
    });
    await pressControl("Apple");
    return app;
  }

  it("signs in with the credential and the given name", async () => {
    const { server } = await pressAppleButton(async () => ({
      ...PROOF,
      givenName: "Alex",
    }));

    expect(await screen.findByLabelText("Nest")).toBeOnTheScreen();
    expect(server.getRequests("POST /auth/apple")[0].body).toEqual({
      ...PROOF,
      displayName: "Alex",
    });
  });

  it("omits a given name that is too long", async () => {
    const { server } = await pressAppleButton(async () => ({
      ...PROOF,
      givenName: "A".repeat(31),
    }));

    await screen.findByLabelText("Nest");
    expect(server.getRequests("POST /auth/apple")[0].body).toEqual(PROOF);
  });

  it("sends nothing when the user cancels", async () => {
    const { server } = await pressAppleButton(async () => null);

    await screen.findByRole("button", { name: "Apple" });
    expect(server.requests).toEqual([]);
  });

  it("offers e-mail when Apple fails", async () => {
    await pressAppleButton(() => Promise.reject(new Error("Unknown")));

    expect(await screen.findByText(/use your e-mail/)).toBeOnTheScreen();
  });
});

it("says that the session has expired after a 401", async () => {
  const { server, engine } = await renderApp();
  server.refuse("GET /nests", 401, "unauthorized");

  await act(() => engine.syncAll());

  expect(await screen.findByText(/You’ve been signed out/)).toBeOnTheScreen();
});
