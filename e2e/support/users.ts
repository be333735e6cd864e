import { randomUUID } from "node:crypto";

import { type ApiClient, createApiClient } from "@/api/client";
import type { Session } from "@/api/types";
import { DAY_MS } from "@/lib/time/durations";

import { createDevApi } from "../../dev/devApi";
import { getEnvironment } from "../harness/environment";

/** The zone of test devices and of the nests that tests create. */
export const TIME_ZONE = "America/New_York";

export interface TestUser {
  session: Session;
  api: ApiClient;
}

const getDevApi = () => createDevApi(getEnvironment().apiUrl);

function createTestUser(session: Session): TestUser {
  const { sessionToken } = session;
  const api = createApiClient({
    baseUrl: getEnvironment().apiUrl,
    sessionToken,
  });
  return { session, api };
}

export function createEmailAddress(): string {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

/** A user with no nest. Without `displayName`, onboarding asks for one. */
export async function createUser(displayName?: string): Promise<TestUser> {
  return createTestUser(
    await getDevApi().createSession(createEmailAddress(), displayName),
  );
}

/** Maple Street: Alex (owner) and Sam, a dog, a baby, a fern and 90 days of entries. */
export async function createDemoHousehold(): Promise<{
  owner: TestUser;
  member: TestUser;
  nestId: string;
}> {
  const { owner, member, nestId } = await getDevApi().createDemoHousehold();
  return {
    owner: createTestUser(owner),
    member: createTestUser(member),
    nestId,
  };
}

/** A negative `dayCount` makes Pro lapse. */
export function setProDays(user: TestUser, dayCount: number): Promise<void> {
  const expiresAt = new Date(Date.now() + dayCount * DAY_MS).toISOString();
  return getDevApi().setProExpiry(user.session, expiresAt);
}
