import { useInfiniteQuery } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useState } from "react";

import { useEntryView } from "@/hooks/useEntries";
import { useFormatter } from "@/hooks/useFormatter";
import { useNest } from "@/hooks/useNest";
import { useSession } from "@/hooks/useSession";
import { useSyncState } from "@/hooks/useSyncState";
import {
  createEntryMatcher,
  type EntryFilter,
} from "@/lib/entries/entryFilter";
import { getNestQueryKey } from "@/stores/queryClient";
import type { LocalEntry } from "@/sync/types";

const PAGE_SIZE = 100;

export interface EntryHistory {
  /** Newest first. Without a gap, unless `status` is `offline` or `failed`. */
  entries: readonly LocalEntry[];
  /** The state of what follows `entries`. With `partial`, `loadMore` shows more. */
  status: "partial" | "loading" | "offline" | "failed" | "complete";
  loadMore: () => void;
  retry: () => void;
}

/** Pages through the matches before `completeFrom`. The entries go to the cache, so a page keeps only their ids. */
function useOlderPages(filter: EntryFilter, completeFrom: string) {
  const { api, engine } = useSession();
  const nestId = useNest().nest.id;

  return useInfiniteQuery({
    queryKey: getNestQueryKey(nestId, "history", completeFrom, filter),
    queryFn: async ({ pageParam, signal }) => {
      const { entries, nextPageToken } = await api.get(
        "/nests/{nestId}/history",
        {
          path: { nestId },
          query: {
            before: completeFrom,
            subjectId: filter.subjectIds,
            trackerId: filter.trackerIds,
            authorUserId: filter.authorUserIds,
            search: filter.search,
            pageSize: PAGE_SIZE,
            pageToken: pageParam,
          },
          signal,
        },
      );
      await engine.mergeEntries(nestId, entries);
      return {
        entryIds: entries.map(({ id }) => id),
        oldestOccurredAt: entries.at(-1)?.occurredAt,
        nextPageToken,
      };
    },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextPageToken }) => nextPageToken,
    enabled: false,
  });
}

/** The current nest's entries that match `filter`: first from the cache, then page by page from the server. */
export function useEntryHistory(filter: EntryFilter): EntryHistory {
  const nestView = useNest();
  const { formatAuthorName } = useFormatter();
  const { entries: cachedEntries, completeFrom } = useEntryView();
  const isOnline = useSyncState((state) => state.isOnline);
  const { data, hasNextPage, isError, isFetching, fetchNextPage } =
    useOlderPages(filter, completeFrom);
  const filterKey = JSON.stringify(filter);
  const [listWindow, setListWindow] = useState({ filterKey, size: PAGE_SIZE });
  const windowSize =
    listWindow.filterKey === filterKey ? listWindow.size : PAGE_SIZE;

  // The cache holds every tracker's latest entry, so an empty cache means an empty history.
  const isExhausted =
    cachedEntries.length === 0 || (data !== undefined && !hasNextPage);
  const isBlocked = !isOnline || (isError && !isFetching);
  const boundary =
    isExhausted || isBlocked
      ? ""
      : (data?.pages.at(-1)?.oldestOccurredAt ?? completeFrom);
  const serverMatchIds = new Set(data?.pages.flatMap((page) => page.entryIds));
  const matchesFilter = createEntryMatcher(filter, nestView, formatAuthorName);
  const matches = cachedEntries.filter(
    (entry) =>
      (entry.occurredAt >= boundary || entry.syncState !== undefined) &&
      (serverMatchIds.has(entry.id) || matchesFilter(entry)),
  );

  // The snapshot is not reloaded for a backdated entry, but that one is in the cache.
  const hasOlderEntries = [
    nestView.oldestOccurredAt,
    cachedEntries.at(-1)?.occurredAt,
  ].some((occurredAt) => occurredAt && occurredAt < completeFrom);

  function getStatus(): EntryHistory["status"] {
    if (matches.length > windowSize) return "partial";
    if (isExhausted) return "complete";
    if (!isOnline) return hasOlderEntries ? "offline" : "complete";
    return isBlocked ? "failed" : "loading";
  }
  const status = getStatus();
  const pageCount = data?.pages.length ?? 0;
  // An empty nest loads its empty page too, so that its first entry is not followed by a skeleton or an error.
  const needsPage =
    status === "loading" || (cachedEntries.length === 0 && !data && !isBlocked);

  useEffect(() => {
    if (needsPage) void fetchNextPage({ cancelRefetch: false });
  }, [needsPage, filterKey, completeFrom, pageCount, fetchNextPage]);

  const retryFailedPage = useEffectEvent(() => {
    if (isError) void fetchNextPage();
  });
  useEffect(() => {
    if (isOnline) retryFailedPage();
  }, [isOnline]);

  return {
    entries: matches.slice(0, windowSize),
    status,
    loadMore: () => {
      if (status === "partial")
        setListWindow({ filterKey, size: windowSize + PAGE_SIZE });
    },
    retry: () => void fetchNextPage(),
  };
}
