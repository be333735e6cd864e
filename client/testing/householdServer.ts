import { act } from "@testing-library/react-native";

import { buildMember, buildNest } from "@/testing/factories";
import { FakeServer } from "@/testing/FakeServer";

export function buildHousehold(ownerId) {
  const getRole = (userId) => (userId === ownerId ? "owner" : "member");
  return {
    nest: buildNest({ ownerId }),
    members: [
      buildMember({ role: getRole("user-1") }),
      buildMember({
        userId: "user-2",
        displayName: "Sam",
        role: getRole("user-2"),
      }),
    ],
  };
}

/** A nest of Alex (`user-1`, whom `renderApp` signs in) and Sam (`user-2`). */
export function createHouseholdServer(ownerId = "user-1") {
  return new FakeServer(buildHousehold(ownerId));
}

/** Logs one entry while offline, so that it stays in the outbox. */
export async function logUnsentEntry({ server, engine }) {
  server.isOnline = false;
  await act(() =>
    engine.entries.createEntries("nest-1", [{ trackerId: "tracker-1" }]),
  );
}
