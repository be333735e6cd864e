import { screen } from "@testing-library/react-native";

import { buildMember, buildNest } from "@/testing/factories";
import { fixStartTime } from "@/testing/fakeClock";
import { renderNest } from "@/testing/loggingHelpers";
import { pressControl } from "@/testing/userActions";

fixStartTime();

const newNest = buildNest({ createdAt: "2026-03-09T19:00:00.000Z" });

it("shows the only member of a new nest an invite with one press", async () => {
  const { server } = await renderNest({ nest: newNest });
  server.handle("POST /invites", () => ({
    code: "7K2M9QXD",
    expiresAt: "2026-03-17T12:00:00.000Z",
  }));

  await pressControl("Invite someone");

  expect(await screen.findByText("7K2M-9QXD")).toBeOnTheScreen();
});

it("is absent once someone has joined", async () => {
  await renderNest({
    nest: newNest,
    members: [buildMember(), buildMember({ userId: "user-2", role: "member" })],
  });

  expect(screen.queryByText("Invite someone")).toBeNull();
});

it("is absent after three days", async () => {
  await renderNest({
    nest: buildNest({ createdAt: "2026-03-07T18:00:00.000Z" }),
  });

  expect(screen.queryByText("Invite someone")).toBeNull();
});
