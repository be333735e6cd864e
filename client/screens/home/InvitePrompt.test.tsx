import { screen } from "@testing-library/react-native";

import { buildMember, buildNest } from "@/testing/factories";
import { fixStartTime } from "@/testing/fakeClock";
import { renderNest } from "@/testing/loggingHelpers";
import { pressControl } from "@/testing/userActions";

fixStartTime();

const newNest = buildNest({ createdAt: "2026-03-09T19:00:00.000Z" });

it("leads the only member of a new nest to Members", async () => {
  const { navigation } = await renderNest({ nest: newNest });

  await pressControl("Invite someone");

  expect(navigation.getCurrentRoute().name).toBe("Members");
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
