import { randomUUID } from "node:crypto";

import type { Nest, Subject, Tracker } from "@/api/types";

import { createUser, setProDays, type TestUser, TIME_ZONE } from "./users";

export function createNest(owner: TestUser, name = "Home"): Promise<Nest> {
  return owner.api.post("/nests", {
    body: { id: randomUUID(), name, timezone: TIME_ZONE },
  });
}

/** Alex, and a nest that they own. */
export async function createOwner({
  nestName = "Home",
  isPro = false,
} = {}): Promise<{ owner: TestUser; nestId: string }> {
  const owner = await createUser("Alex");
  if (isPro) await setProDays(owner, 30);
  const { id: nestId } = await createNest(owner, nestName);
  return { owner, nestId };
}

/** A new user who has joined the nest by invite. */
export async function addMember(
  owner: TestUser,
  nestId: string,
  displayName: string,
): Promise<TestUser> {
  const member = await createUser(displayName);
  const { code } = await owner.api.post("/invites", { body: { nestId } });
  await member.api.post("/invites/{code}/accept", { path: { code } });
  return member;
}

export function createSubject(
  user: TestUser,
  fields: Pick<Subject, "nestId" | "type" | "name">,
): Promise<Subject> {
  return user.api.post("/subjects", { body: { id: randomUUID(), ...fields } });
}

export function createTracker(
  user: TestUser,
  fields: Pick<Tracker, "nestId" | "name"> & Partial<Tracker>,
): Promise<Tracker> {
  return user.api.post("/trackers", {
    body: {
      id: randomUUID(),
      kind: "completion",
      color: "#B24A0B",
      icon: "bone",
      ...fields,
    },
  });
}
