import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useState } from "react";

import { fetchHistoryPages } from "@/api/history";
import type { Entry } from "@/api/types";
import { useEntryView } from "@/hooks/useEntries";
import { useNest } from "@/hooks/useNest";
import { useSession } from "@/hooks/useSession";
import { useSyncState } from "@/hooks/useSyncState";
import { type DayRange, getRangeBounds } from "@/lib/time/dayRange";
import { getNestQueryKey } from "@/stores/queryClient";
import { applyEntryChanges, selectNewerEntries } from "@/sync/cache/entrySet";
import { applyOutbox } from "@/sync/outbox/applyOutbox";

export interface LoadProgress {
  entryCount: number;
  /** The share of the period that has been fetched, from 0 to 1. */
  fraction: number;
}

export type ReportEntries =
  | { status: "ready"; entries: readonly Entry[] }
  | { status: "loading"; progress: LoadProgress; cancel: () => void }
  | { status: "cancelled"; retry: () => void }
  | { status: "failed"; error: unknown; retry: () => void };

const NO_PROGRESS: LoadProgress = { entryCount: 0, fraction: 0 };

/**
 * Returns entries, newest first, that cover all of `range`, or else none.
 * The part before the cache is fetched and held only while the screen is open, since it can be years long.
 */
export function useReportEntries(range: DayRange): ReportEntries {
  const { api } = useSession();
  const { nest } = useNest();
  const queryClient = useQueryClient();
  const view = useEntryView();
  const [progress, setProgress] = useState(NO_PROGRESS);

  const bounds = getRangeBounds(range, nest.timezone);
  const from = bounds.from;
  const before = Math.min(bounds.before, Date.parse(view.completeFrom));
  const isCached = from >= before;
  const queryKey = getNestQueryKey(nest.id, "report", from, before);

  const { data, error, isFetching, refetch } = useQuery({
    queryKey,
    enabled: !isCached,
    staleTime: Infinity,
    gcTime: 0,
    queryFn: async ({ signal }) => {
      const entries: Entry[] = [];
      function addPage(page: Entry[]): void {
        entries.push(...page);
        const oldestTime = Math.min(
          before,
          ...page.map((entry) => Date.parse(entry.occurredAt)),
        );
        setProgress({
          entryCount: entries.length,
          fraction: (before - oldestTime) / (before - from),
        });
      }
      setProgress(NO_PROGRESS);
      const query = {
        from: new Date(from).toISOString(),
        before: new Date(before).toISOString(),
      };
      await fetchHistoryPages(api, nest.id, query, addPage, signal);
      return entries;
    },
  });
  const mergedEntries = useMergedEntries(data);
  const retry = (): void => void refetch();

  if (isCached) return { status: "ready", entries: view.entries };
  if (mergedEntries) return { status: "ready", entries: mergedEntries };
  if (isFetching)
    return {
      status: "loading",
      progress,
      cancel: () => void queryClient.cancelQueries({ queryKey }),
    };
  return error
    ? { status: "failed", error, retry }
    : { status: "cancelled", retry };
}

/** Adds `fetchedEntries` to the cached ones, with newer revisions and unsent changes taking precedence. */
function useMergedEntries(
  fetchedEntries: readonly Entry[] | undefined,
): readonly Entry[] | null {
  const { nest } = useNest();
  const cachedEntries = useSyncState(
    (state) => state.cachedNests[nest.id]?.entries,
  );
  const outbox = useSyncState((state) => state.outbox);
  if (!fetchedEntries || !cachedEntries) return null;
  return applyOutbox(
    applyEntryChanges(
      cachedEntries,
      selectNewerEntries(cachedEntries, fetchedEntries),
    ),
    outbox.filter((item) => item.nestId === nest.id),
  );
}
