import { queryOptions, type UseQueryOptions } from "@tanstack/react-query";

import type { ApiClient } from "@/api/client";
import { hasErrorCode, RequestError } from "@/api/errors";
import type { GuestEntry, GuestView, NewEntry } from "@/api/types";

/** A malformed or pruned token is reported as `not_found`. */
export function isLinkInactive(error: unknown): boolean {
  return hasErrorCode(error, "guest_link_inactive", "not_found");
}

export function getGuestViewQuery(
  publicApi: ApiClient,
  token: string,
): UseQueryOptions<GuestView, Error, GuestView, string[]> {
  return queryOptions({
    queryKey: ["guest", token],
    queryFn: () => publicApi.get("/guest/{token}", { path: { token } }),
    gcTime: 0,
  });
}

/** Resolves to the stored entry. Rejects with a `RequestError` whether the server refuses the request or only the entry. */
export async function createGuestEntry(
  publicApi: ApiClient,
  token: string,
  entry: NewEntry,
): Promise<GuestEntry | undefined> {
  const { results } = await publicApi.post("/guest/{token}/entries", {
    path: { token },
    body: { entries: [entry] },
  });
  const [result] = results;
  if (result?.status === "rejected")
    throw new RequestError(result.error.code, result.error.message);
  return result?.entry;
}
