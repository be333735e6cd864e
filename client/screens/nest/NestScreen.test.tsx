import { screen } from "@testing-library/react-native";

import { buildMember } from "@/testing/factories";
import { FakeServer } from "@/testing/FakeServer";
import {
  createHouseholdServer,
  logUnsentEntry,
} from "@/testing/householdServer";
import { renderApp } from "@/testing/renderApp";
import { CABIN, createTwoNestServer } from "@/testing/twoNestServer";
import { pressControl } from "@/testing/userActions";

const route = ["Main", { screen: "Nest" }];

it("counts only active members", async () => {
  const members = [
    buildMember(),
    buildMember({ userId: "user-2", role: "member", status: "removed" }),
  ];
  await renderApp({ server: new FakeServer({ members }), route });

  expect(screen.getByText("1 member · New York time")).toBeOnTheScreen();
});

describe.each(["Invite", "Guest links", "Import history"])("%s", (name) => {
  it("is offered to the owner", async () => {
    await renderApp({ server: createHouseholdServer(), route });

    expect(screen.getByRole("button", { name })).toBeOnTheScreen();
  });

  it("is hidden from a member", async () => {
    await renderApp({ server: createHouseholdServer("user-2"), route });

    expect(screen.queryByRole("button", { name })).toBeNull();
  });
});

describe("switcher", () => {
  it("switches to another nest", async () => {
    await renderApp({ server: createTwoNestServer(), route });

    await pressControl("Maple Street, switch nest");
    await pressControl(/^Cabin/, "radio");

    expect(
      await screen.findByRole("button", { name: "Cabin, switch nest" }),
    ).toBeOnTheScreen();
  });

  it("marks a read-only nest", async () => {
    const server = createTwoNestServer({}, { ...CABIN, isPrimary: false });
    await renderApp({ server, route });

    await pressControl("Maple Street, switch nest");

    expect(screen.getByLabelText("Cabin, Owner, Read-only")).toBeOnTheScreen();
  });

  it("marks a nest with unsent entries", async () => {
    await logUnsentEntry(await renderApp({ route }));

    await pressControl("Maple Street, switch nest");

    expect(screen.getByText("1 unsent")).toBeOnTheScreen();
  });
});
