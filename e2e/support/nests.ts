import { randomUUID } from "node:crypto";

import type { Entry, Nest, NewEntry, Subject, Tracker } from "@/api/types";

import { createUser, type TestUser, TIME_ZONE } from "./users";

export function createNest(owner: TestUser, name = "Home"): Promise<Nest> {
  return owner.api.post("/nests", {
    body: { id: randomUUID(), name, timezone: TIME_ZONE },
  });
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

export async function createEntry(
  author: TestUser,
  fields: Pick<NewEntry, "trackerId"> & Partial<NewEntry>,
): Promise<Entry> {
  const now = new Date().toISOString();
  const { results } = await author.api.post("/entries", {
    body: {
      entries: [
        { id: randomUUID(), occurredAt: now, loggedAt: now, ...fields },
      ],
    },
  });
  const result = results[0]!;
  if (result.status === "rejected") throw new Error(result.error.message);
  return result.entry;
}
