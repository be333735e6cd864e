import { create as createAxios } from "axios";

import type { Session } from "@/api/types";

export interface DemoHousehold {
  owner: Session;
  member: Session;
  nestId: string;
}

export interface DevApi {
  createSession(email: string, displayName?: string): Promise<Session>;
  createDemoHousehold(): Promise<DemoHousehold>;
  setProExpiry(session: Session, expiresAt: string | null): Promise<void>;
}

/** The routes of server/dev/, which the production OpenAPI document does not list. */
export function createDevApi(apiUrl: string): DevApi {
  const http = createAxios({ baseURL: `${apiUrl}/dev` });
  return {
    async createSession(email, displayName) {
      return (await http.post("/sessions", { email, displayName })).data;
    },
    async createDemoHousehold() {
      return (await http.post("/demo-household")).data;
    },
    async setProExpiry({ sessionToken }, expiresAt) {
      await http.put(
        "/subscription",
        { expiresAt },
        { headers: { Authorization: `Bearer ${sessionToken}` } },
      );
    },
  };
}
