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
import { selectChangedFields } from "@/lib/selectChangedFields";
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

export type SaveOutcome =
  | { status: "saved" }
  /** An attempt whose response was lost stored other input, and a guest cannot edit. */
  | { status: "savedEarlier" }
  /** The guest must first be warned about this recent entry. */
  | { status: "conflict"; entry: GuestEntry };

export function useGuestEntrySaving(
  token: string,
  tracker: GuestTracker,
): UseMutationResult<SaveOutcome, Error, SaveRequest> {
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
  }: SaveRequest): Promise<SaveOutcome> {
    const { occurredAt, ...content } = buildEntryContent(
      tracker.kind,
      { ...values, time: CURRENT_TIME_INPUT },
      clock.getNow(),
    );
    const entry = {
      ...content,
      id,
      trackerId: tracker.id,
      occurredAt,
      loggedAt: occurredAt,
    };
    if (!isConfirmed && tracker.minIntervalMinutes !== null) {
      const { entries } = await queryClient.fetchQuery(viewQuery);
      const conflict = findConflictingEntry(
        tracker,
        entries.filter(({ trackerId }) => trackerId === tracker.id),
        entry,
      );
      if (conflict) return { status: "conflict", entry: conflict };
    }
    const storedEntry = await createGuestEntry(publicApi, token, entry);
    await reloadView();
    const unsavedFields = selectChangedFields(storedEntry ?? content, content);
    return {
      status: Object.keys(unsavedFields).length > 0 ? "savedEarlier" : "saved",
    };
  }

  return useMutation({
    mutationFn: saveEntry,
    onError: (error) => isLinkInactive(error) && reloadView(),
  });
}
