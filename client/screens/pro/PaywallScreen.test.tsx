import { screen, waitFor } from "@testing-library/react-native";

import { HOUR_MS } from "@/lib/time/durations";
import { getCacheKey } from "@/sync/cache/cacheKeys";
import { buildNest } from "@/testing/factories";
import { FakeServer } from "@/testing/FakeServer";
import { createHouseholdServer } from "@/testing/householdServer";
import { createMemoryStorage } from "@/testing/memoryStorage";
import {
  buildProNest,
  createStoreServices,
  grantPro,
  PAST_EXPIRY,
  PRO_EXPIRY,
} from "@/testing/proHelpers";
import { renderApp } from "@/testing/renderApp";
import { pressControl } from "@/testing/userActions";

const rejectRequest = () => Promise.reject(new Error("store failure"));

function renderWithStore(
  gateway = {},
  { server = new FakeServer(), route = ["Paywall"], ...services } = {},
) {
  return renderApp({
    server,
    route,
    services: { ...createStoreServices(server, gateway), ...services },
  });
}

async function renderUnreachableSince(hourCount, route) {
  const storage = createMemoryStorage();
  const checkedAt = Date.now() - hourCount * HOUR_MS;
  await storage.setItem(
    getCacheKey("user-1", "subscription"),
    JSON.stringify({ isPro: true, expiresAt: PRO_EXPIRY, checkedAt }),
  );
  return renderWithStore(
    { getStatus: rejectRequest, getPlans: rejectRequest },
    { server: new FakeServer({ nest: buildProNest() }), route, storage },
  );
}

describe("purchase", () => {
  it("buys the selected plan", async () => {
    const purchase = jest.fn(async () => "cancelled");
    await renderWithStore({ purchase });

    await pressControl("$2 a month", "radio");
    await pressControl("Purchase");

    expect(purchase.mock.calls).toEqual([["monthly"]]);
  });

  it("continues the action that opened the Paywall", async () => {
    const { navigation } = await renderWithStore({}, { route: ["Routines"] });

    await pressControl("Create a routine");
    await pressControl("Purchase");

    await waitFor(() =>
      expect(navigation.getCurrentRoute().name).toBe("RoutineEditor"),
    );
  });

  it("drops the action when the Paywall is closed", async () => {
    const { navigation } = await renderWithStore({}, { route: ["Routines"] });
    await pressControl("Create a routine");
    await pressControl("Close");
    await pressControl("Back");
    await pressControl("Nest", /button|tab/);

    await pressControl("Tended Pro");
    await pressControl("Purchase");

    await screen.findByText("Tended Pro is on");
    expect(navigation.getCurrentRoute().name).toBe("Nest");
  });

  it("is busy until the store answers", async () => {
    await renderWithStore({ purchase: () => new Promise(() => {}) });

    await pressControl("Purchase");

    expect(
      await screen.findByRole("button", { name: "Purchase", busy: true }),
    ).toBeOnTheScreen();
  });

  it.each([
    ["a cancellation", async () => "cancelled", /You haven’t been charged/],
    ["a failure", rejectRequest, /purchase didn’t go through/],
    [
      "a purchase that the server has not recorded",
      async () => "purchased",
      /Pro isn’t on yet/,
    ],
  ])("explains %s", async (_, purchase, message) => {
    await renderWithStore({ purchase });

    await pressControl("Purchase");

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });
});

describe("restore", () => {
  it("activates a plan that the store knows", async () => {
    const { server } = await renderWithStore();
    await screen.findByText("$20 a year");
    grantPro(server);

    await pressControl("Restore purchases");

    expect(await screen.findByText("Tended Pro is on")).toBeOnTheScreen();
  });

  it("says when there is nothing to restore", async () => {
    await renderWithStore();

    await pressControl("Restore purchases");

    expect(await screen.findByText(/no active Pro plan/)).toBeOnTheScreen();
  });
});

describe("status", () => {
  it("shows the end of an active plan", async () => {
    await renderWithStore(
      {},
      { server: new FakeServer({ nest: buildProNest() }) },
    );

    expect(await screen.findByText(/runs until Mar 1, 2099/)).toBeOnTheScreen();
  });

  it("shows when a lapsed plan ended", async () => {
    const nest = buildNest({ proExpiresAt: PAST_EXPIRY });
    await renderWithStore({}, { server: new FakeServer({ nest }) });

    expect(await screen.findByText(/ended on Feb 1, 2026/)).toBeOnTheScreen();
  });

  it("names the account for the operator when no plan is sold", async () => {
    await renderApp({ route: ["Paywall"] });

    expect(
      await screen.findByText(/your account: alex@example.com/),
    ).toBeOnTheScreen();
  });

  it("loads the plans on retry", async () => {
    const plan = { id: "yearly", period: "year", price: "$20", terms: "" };
    const getPlans = jest
      .fn(async () => [plan])
      .mockImplementationOnce(rejectRequest);
    await renderWithStore({ getPlans });

    await pressControl("Try again");

    expect(await screen.findByText("$20 a year")).toBeOnTheScreen();
  });

  it("keeps Pro 23 hours after the last successful check", async () => {
    await renderUnreachableSince(23, ["Paywall"]);

    expect(await screen.findByText("You have Tended Pro")).toBeOnTheScreen();
  });

  it("locks routines 25 hours after the last successful check", async () => {
    await renderUnreachableSince(25, ["Routines"]);

    await pressControl("Create a routine");

    expect(
      await screen.findByText(/Pro is paused on this phone/),
    ).toBeOnTheScreen();
  });
});

describe("member", () => {
  it("is told to ask the owner for a feature of the nest", async () => {
    await renderWithStore(
      {},
      {
        server: createHouseholdServer("user-2"),
        route: ["Paywall", { feature: "routines" }],
      },
    );

    expect(await screen.findByText("Ask Sam about Pro")).toBeOnTheScreen();
  });

  it("is offered a plan for nests of their own", async () => {
    await renderWithStore(
      {},
      {
        server: createHouseholdServer("user-2"),
        route: ["Paywall", { feature: "nests" }],
      },
    );

    expect(await screen.findByText("$20 a year")).toBeOnTheScreen();
  });
});
