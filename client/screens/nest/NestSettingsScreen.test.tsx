import { screen } from "@testing-library/react-native";

import { buildNest, buildTimeZone } from "@/testing/factories";
import { FakeServer } from "@/testing/FakeServer";
import {
  createHouseholdServer,
  logUnsentEntry,
} from "@/testing/householdServer";
import { renderApp } from "@/testing/renderApp";
import { fillField, pressControl } from "@/testing/userActions";

const TIME_ZONES = [
  buildTimeZone(),
  buildTimeZone({ name: "Europe/Vienna", city: "Wien", country: "Österreich" }),
  buildTimeZone({ name: "Atlantic/Atlantis", city: "Atlantis" }),
];

function renderSettings(ownerId) {
  const server = createHouseholdServer(ownerId);
  server.handle("PATCH /nests/nest-1", ({ body }) => {
    server.updateSnapshot({ nest: { ...server.snapshot.nest, ...body } });
    return server.snapshot.nest;
  });
  server.handle("GET /timezones", () => ({ timezones: TIME_ZONES }));
  return renderApp({ server, route: ["NestSettings"] });
}

async function typeNestName(name) {
  await pressControl(/^Nest name/);
  await fillField("Nest name", name);
}

it("renames the nest", async () => {
  await renderSettings();

  await typeNestName("Oak Lane");
  await pressControl("Save");

  expect(await screen.findByLabelText("Nest name, Oak Lane")).toBeOnTheScreen();
});

it("keeps the typed name when offline", async () => {
  const { server } = await renderSettings();
  server.isOnline = false;

  await typeNestName("Oak Lane");
  await pressControl("Save");

  expect(await screen.findByText(/You’re offline/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue("Oak Lane")).toBeOnTheScreen();
});

it("asks before discarding a typed name", async () => {
  await renderSettings();

  await typeNestName("Oak Lane");
  await pressControl("Close");

  expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
});

it("changes the time zone to a search result", async () => {
  const { server } = await renderSettings();

  await pressControl(/^Time zone/);
  await fillField("Search for a city or country", "österreich");
  await pressControl(/^Wien/, "radio");

  expect(await screen.findByLabelText("Time zone, Wien")).toBeOnTheScreen();
  expect(server.snapshot.nest.timezone).toBe("Europe/Vienna");
});

it("disables a time zone that the app has no data for", async () => {
  await renderSettings();

  await pressControl(/^Time zone/);

  expect(
    await screen.findByRole("radio", { name: /^Atlantis/ }),
  ).toBeDisabled();
});

it("loads the time zones on retry", async () => {
  const { server } = await renderApp({ route: ["NestSettings"] });
  await pressControl(/^Time zone/);
  await screen.findByRole("button", { name: "Try again" });
  server.handle("GET /timezones", () => ({ timezones: TIME_ZONES }));

  await pressControl("Try again");

  expect(await screen.findByRole("radio", { name: /^New York/ })).toBeChecked();
});

it("deletes the nest after confirmation", async () => {
  const { server } = await renderSettings();
  server.handle("DELETE /nests/nest-1", () =>
    server.updateSnapshot({ nest: null }),
  );

  await pressControl("Delete nest");
  await pressControl("Delete for everyone");

  expect(await screen.findByText("Welcome, Alex")).toBeOnTheScreen();
});

it("explains why a read-only nest cannot be edited", async () => {
  const server = new FakeServer({ nest: buildNest({ isPrimary: false }) });
  await renderApp({ server, route: ["NestSettings"] });

  expect(screen.getByText(/read-only/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /Nest name/ })).toBeNull();
});

describe("for a member", () => {
  it("offers no editing", async () => {
    await renderSettings("user-2");

    expect(
      screen.queryByRole("button", { name: /Nest name|Time zone|Delete/ }),
    ).toBeNull();
  });

  it("leaves the nest after confirmation", async () => {
    const { server } = await renderSettings("user-2");
    server.handle("DELETE /nests/nest-1/members/user-1", () => "");

    await pressControl("Leave nest");
    await pressControl("Leave");

    expect(await screen.findByText("You left Maple Street")).toBeOnTheScreen();
  });

  it("warns that leaving loses unsent entries", async () => {
    await logUnsentEntry(await renderSettings("user-2"));

    await pressControl("Leave nest");

    expect(screen.getByText(/1 entry hasn’t synced yet/)).toBeOnTheScreen();
  });
});
