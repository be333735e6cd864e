import { randomUUID } from "node:crypto";

import type { GuestLink } from "@/api/types";

import { runSql } from "./database";
import type { TestUser } from "./users";

/** Maria's link for one day. The owner must be Pro. */
export function createGuestLink(
  owner: TestUser,
  nestId: string,
  trackerIds: string[],
): Promise<GuestLink> {
  return owner.api.post("/guest-links", {
    body: {
      id: randomUUID(),
      nestId,
      guestName: "Maria",
      trackerIds,
      expiresInDays: 1,
    },
  });
}

export function expireGuestLink({ id }: GuestLink): void {
  runSql(
    "UPDATE guest_links SET expires_at = expires_at - interval '25 hours' WHERE id = %s",
    id,
  );
}
