import { randomUUID } from "node:crypto";

import { createApiClient, type ApiClient } from "@/api/client";
import type { Session } from "@/api/types";
import { DAY_MS } from "@/lib/time/durations";

import { createDevApi } from "../dev/devApi";

export interface Household {
  nestId: string;
  ownerId: string;
  trackerId: string;
  ownerApi: ApiClient;
  signInOwner: () => Promise<Session>;
  signInMember: () => Promise<Session>;
}

/** A new nest with an owner who has Pro, a member and one text tracker. */
export async function createHousehold(baseUrl: string): Promise<Household> {
  const [nestId, trackerId] = [randomUUID(), randomUUID()];
  const devApi = createDevApi(baseUrl);
  const signInOwner = () =>
    devApi.createSession(`owner-${nestId}@example.com`, "Owner");
  const signInMember = () =>
    devApi.createSession(`member-${nestId}@example.com`, "Member");
  const [owner, member] = [await signInOwner(), await signInMember()];
  const ownerApi = createApiClient({
    baseUrl,
    sessionToken: owner.sessionToken,
  });
  const memberApi = createApiClient({
    baseUrl,
    sessionToken: member.sessionToken,
  });

  await devApi.setProExpiry(owner, new Date(Date.now() + DAY_MS).toISOString());
  await ownerApi.post("/nests", {
    body: { id: nestId, name: "Simulation", timezone: "UTC" },
  });
  await ownerApi.post("/trackers", {
    body: {
      id: trackerId,
      nestId,
      name: "Log",
      kind: "text",
      color: "#2563C9",
      icon: "pill",
    },
  });
  const { code } = await ownerApi.post("/invites", { body: { nestId } });
  await memberApi.post("/invites/{code}/accept", { path: { code } });
  return {
    nestId,
    ownerId: owner.user.id,
    trackerId,
    ownerApi,
    signInOwner,
    signInMember,
  };
}
