import { screen } from "@testing-library/react-native";

import { buildNest } from "@/testing/factories";
import { FakeServer } from "@/testing/FakeServer";
import { buildProNest, PAST_EXPIRY } from "@/testing/proHelpers";
import { renderApp } from "@/testing/renderApp";
import { fillField, pressControl } from "@/testing/userActions";

const link = {
  id: "link-1",
  guestName: "Maria",
  url: "https://tended.test/visit/abc",
  trackerIds: ["tracker-1"],
  expiresAt: "2099-01-05T17:00:00.000Z",
  revokedAt: null,
};

function renderLinks(storedLinks, nest = buildProNest()) {
  let guestLinks = storedLinks;
  const server = new FakeServer({ nest });
  server.handle("GET /nests/{nestId}/guest-links", () => ({ guestLinks }));
  server.handle("POST /guest-links", ({ body }) => {
    guestLinks = [{ ...link, ...body }];
    return guestLinks[0];
  });
  server.handle("DELETE /guest-links/{guestLinkId}", () => {
    guestLinks = [{ ...link, revokedAt: "2026-01-02T17:00:00.000Z" }];
  });
  return renderApp({ server, route: ["GuestLinks"] });
}

it("creates a link and offers to share it", async () => {
  const { server } = await renderLinks([]);

  await pressControl("Create a guest link");
  await fillField("Guest’s name", " Noor ");
  await pressControl("One day more");
  await pressControl("Feed", "checkbox");
  await pressControl("Create");

  expect(await screen.findByText("Share link")).toBeOnTheScreen();
  expect(server.getRequests("POST /guest-links")[0].body).toMatchObject({
    guestName: "Noor",
    expiresInDays: 4,
    trackerIds: ["tracker-1"],
  });
});

it("requires a tracker", async () => {
  await renderLinks([]);

  await pressControl("Create a guest link");
  await fillField("Guest’s name", "Noor");
  await pressControl("Create");

  expect(
    await screen.findByText("Choose at least one tracker."),
  ).toBeOnTheScreen();
});

it("allows no less than one day", async () => {
  await renderLinks([]);

  await pressControl("Create a guest link");
  await pressControl("One day less");
  await pressControl("One day less");

  expect(screen.getByRole("button", { name: "One day less" })).toBeDisabled();
});

it("shares an existing link again", async () => {
  const { services } = await renderLinks([link]);

  await pressControl(/^Maria/);
  await pressControl("Share link");

  expect(services.textSharing.shareText).toHaveBeenCalledWith(
    expect.stringContaining("https://tended.test/visit/abc"),
  );
});

it("lists a link as revoked after a confirmation", async () => {
  await renderLinks([link]);

  await pressControl(/^Maria/);
  await pressControl("Revoke link");
  await pressControl("Revoke");

  expect(await screen.findByText(/^Revoked: /)).toBeOnTheScreen();
});

it("lists an expired link without actions", async () => {
  await renderLinks([{ ...link, expiresAt: PAST_EXPIRY }]);

  expect(await screen.findByText(/^Expired: /)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /^Maria/ })).toBeNull();
});

it("says that links are paused after a lapse", async () => {
  await renderLinks([link], buildNest({ proExpiresAt: PAST_EXPIRY }));

  expect(await screen.findByText("Guest links are paused")).toBeOnTheScreen();
});

it("opens the Paywall instead of the editor without Pro", async () => {
  const { navigation } = await renderLinks([], buildNest());

  await pressControl("Create a guest link");

  await screen.findByText("Pro isn’t sold here");
  expect(navigation.getCurrentRoute().params).toEqual({
    feature: "guestLinks",
  });
});

it("uses a new id when the input changes after a failed request", async () => {
  const { server } = await renderLinks([]);
  await pressControl("Create a guest link");
  await fillField("Guest’s name", "Noor");
  await pressControl("Feed", "checkbox");
  server.refuse("POST /guest-links", 503, "service_unavailable");
  await pressControl("Create");
  await screen.findByText(/unavailable right now/);

  await pressControl("One day less");
  await pressControl("Create");

  const [first, second] = server.getRequests("POST /guest-links");
  expect(second.body.id).not.toBe(first.body.id);
});
