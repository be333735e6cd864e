import { reloadAppAsync } from "expo";

import type { Session } from "@/api/types";
import { DAY_MS } from "@/lib/time/durations";
import type { SessionStore } from "@/services/sessionStore";

import type { DevApi } from "../devApi";

export interface DevActionOptions {
  devApi: DevApi;
  sessionStore: SessionStore;
  setProExpiry: (expiresAt: string) => Promise<void>;
}

/** Actions by label, in groups by title. */
type DevActionGroups = Record<string, Record<string, () => Promise<void>>>;

export function createDevActions({
  devApi,
  sessionStore,
  setProExpiry,
}: DevActionOptions): DevActionGroups {
  async function restartAs(session: Session): Promise<void> {
    await sessionStore.save(session);
    await reloadAppAsync();
  }

  async function restartWithProFor(durationMs: number): Promise<void> {
    await setProExpiry(new Date(Date.now() + durationMs).toISOString());
    await reloadAppAsync();
  }

  return {
    "Sign in": {
      "Demo household": async () =>
        restartAs((await devApi.createDemoHousehold()).owner),
      Robin: async () =>
        restartAs(await devApi.createSession("robin@example.com", "Robin")),
      Kim: async () =>
        restartAs(await devApi.createSession("kim@example.com", "Kim")),
      "New user": async () =>
        restartAs(await devApi.createSession(`user-${Date.now()}@example.com`)),
    },
    Pro: {
      "Grant 30 days": () => restartWithProFor(30 * DAY_MS),
      Expire: () => restartWithProFor(-DAY_MS),
    },
  };
}
