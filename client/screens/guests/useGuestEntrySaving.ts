import {
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from "@tanstack/react-query";
import { useState } from "react";

import type { GuestEntry, GuestTracker } from "@/api/types";
import { useServices } from "@/hooks/useServices";
import { useRuntime } from "@/hooks/useSession";
import { findConflictingEntry } from "@/lib/entries/duplicates";
import {
  buildEntryContent,
  CURRENT_TIME_INPUT,
  type EntryFormValues,
} from "@/lib/entries/entryForm";
import {
  createGuestEntry,
  getGuestViewQuery,
  isLinkInactive,
} from "@/screens/guests/guestApi";

export type GuestEntryValues = Omit<EntryFormValues, "time">;

interface SaveRequest {
  values: GuestEntryValues;
  /** The guest has accepted the duplicate warning. */
  isConfirmed: boolean;
}

/** Resolves to `null` once the entry is stored, or to the recent entry that the guest must be warned about first. */
export function useGuestEntrySaving(
  token: string,
  tracker: GuestTracker,
): UseMutationResult<GuestEntry | null, Error, SaveRequest> {
  const { publicApi, clock } = useRuntime();
  const queryClient = useQueryClient();
  // With one id for the form, a double press or a retry makes one entry.
  const [id] = useState(useServices().createId);
  const viewQuery = getGuestViewQuery(publicApi, token);
  const reloadView = () =>
    queryClient.invalidateQueries({ queryKey: viewQuery.queryKey });

  async function saveEntry({
    values,
    isConfirmed,
  }: SaveRequest): Promise<GuestEntry | null> {
    const content = buildEntryContent(
      tracker.kind,
      { ...values, time: CURRENT_TIME_INPUT },
      clock.getNow(),
    );
    const entry = {
      ...content,
      id,
      trackerId: tracker.id,
      loggedAt: content.occurredAt,
    };
    if (!isConfirmed && tracker.minIntervalMinutes !== null) {
      const { entries } = await queryClient.fetchQuery(viewQuery);
      const conflict = findConflictingEntry(
        tracker,
        entries.filter(({ trackerId }) => trackerId === tracker.id),
        entry,
      );
      if (conflict) return conflict;
    }
    await createGuestEntry(publicApi, token, entry);
    await reloadView();
    return null;
  }

  return useMutation({
    mutationFn: saveEntry,
    onError: (error) => isLinkInactive(error) && reloadView(),
  });
}
