import { useSyncState } from "@/hooks/useSyncState";
import { countUnsentEntries } from "@/sync/outbox/items";

/** Counts the entries in the outbox for `nestId`, or for every nest if it is omitted. */
export function useUnsentEntryCount(nestId?: string): number {
  return useSyncState(({ outbox }) =>
    countUnsentEntries(
      nestId ? outbox.filter((item) => item.nestId === nestId) : outbox,
    ),
  );
}
