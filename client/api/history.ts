import type { ApiClient } from "@/api/client";
import type { paths } from "@/api/schema";
import type { Entry } from "@/api/types";
import { LIMITS } from "@/constants/limits";

export type HistoryQuery = NonNullable<
  paths["/nests/{nestId}/history"]["get"]["parameters"]["query"]
>;

/** Passes every page that matches `query` to `onPage`, newest first. */
export async function fetchHistoryPages(
  api: ApiClient,
  nestId: string,
  query: HistoryQuery,
  onPage: (entries: Entry[]) => void,
  signal?: AbortSignal,
): Promise<void> {
  let pageToken: string | undefined;
  do {
    const page = await api.get("/nests/{nestId}/history", {
      path: { nestId },
      query: { ...query, pageSize: LIMITS.historyMaxPageSize, pageToken },
      signal,
    });
    onPage(page.entries);
    pageToken = page.nextPageToken ?? undefined;
  } while (pageToken);
}
