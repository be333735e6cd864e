import { act, screen } from "@testing-library/react-native";

import { buildNest, buildSession } from "@/testing/factories";
import { FakeServer } from "@/testing/FakeServer";
import { renderApp } from "@/testing/renderApp";
import { fillField, pressControl } from "@/testing/userActions";

const linkRoute = ["JoinNest", { code: "7K2M9QXD" }];

it("joins with a pasted invite link", async () => {
  const { server } = await renderApp({
    server: new FakeServer({ nest: null }),
    route: ["JoinNest"],
  });
  server.handle("POST /invites/7K2M9QXD/accept", () => {
    server.updateSnapshot({ nest: buildNest() });
    return server.snapshot.nest;
  });

  await fillField("Invite code", "https://tended.test/join/7K2M9QXD");
  await pressControl("Join nest");

  expect(await screen.findByText("You joined Maple Street")).toBeOnTheScreen();
});

it.each([
  [404, "not_found", /no invite with this code/],
  [410, "invite_expired", /has expired/],
  [410, "invite_used", /already been used/],
  [409, "limit_reached", /already has 50 members/],
])("explains %i %s", async (status, code, expected) => {
  const { server } = await renderApp({ route: linkRoute });
  server.refuse("POST /invites/{code}/accept", status, code);

  await pressControl("Join nest");

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it("offers a link's invite after a member of another nest signs in", async () => {
  const { runtime } = await renderApp({ session: null, route: linkRoute });
  await screen.findByText(/You’ve been invited to a nest/);

  await act(() => runtime.signIn(buildSession()));

  expect(await screen.findByDisplayValue("7K2M-9QXD")).toBeOnTheScreen();
});

it("returns to Welcome when the session ends while it is open", async () => {
  const { runtime } = await renderApp({ route: ["JoinNest"] });

  await act(() => runtime.signOut());

  expect(await screen.findByLabelText("E-mail address")).toBeOnTheScreen();
});
