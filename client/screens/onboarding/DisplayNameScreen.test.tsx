import { screen } from "@testing-library/react-native";

import { buildSession } from "@/testing/factories";
import { FakeServer } from "@/testing/FakeServer";
import { renderApp } from "@/testing/renderApp";
import { fillField, pressControl } from "@/testing/userActions";

async function submitName(name) {
  const server = new FakeServer({ nest: null });
  server.handle("PATCH /me", ({ body }) => buildSession(body).user);
  await renderApp({ server, session: buildSession({ displayName: null }) });
  await fillField("Your name", name);
  await pressControl("Continue");
}

it("saves the name and offers to create or join a nest", async () => {
  await submitName(" Sam ");

  expect(await screen.findByText("Welcome, Sam")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Join a nest" })).toBeOnTheScreen();
});

it.each([
  ["  ", "This can’t be empty."],
  ["A".repeat(31), "Use at most 30 characters."],
])("refuses the name %j", async (name, expected) => {
  await submitName(name);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});
