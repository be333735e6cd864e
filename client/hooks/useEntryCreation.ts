import { useTranslation } from "react-i18next";

import type { Tracker } from "@/api/types";
import { useNest } from "@/hooks/useNest";
import { useRuntime, useSession } from "@/hooks/useSession";
import { useStorageErrorToast } from "@/hooks/useStorageErrorToast";
import { useToast } from "@/hooks/useToast";
import { findConflictingEntry } from "@/lib/entries/duplicates";
import type { IntervalConflict } from "@/stores/loggingStore";
import { selectEntryView } from "@/stores/nestView";
import type { EntryDraft } from "@/sync/outbox/EntryCommands";

interface EntryCreation {
  findConflicts: (drafts: EntryDraft[]) => IntervalConflict[];
  /** Stores `drafts` atomically and offers one undo in a toast about `name`. Rejects if storage fails. */
  saveEntries: (drafts: EntryDraft[], name: string) => Promise<void>;
  /** Logs a completion at the current time. A storage failure is shown in a toast. */
  saveCompletion: (tracker: Tracker) => void;
}

export function useEntryCreation(): EntryCreation {
  const { t } = useTranslation(["logging", "common"]);
  const { nest, trackersById } = useNest();
  const { engine } = useSession();
  const { clock } = useRuntime();
  const { showToast } = useToast();
  const showStorageError = useStorageErrorToast();

  function findConflicts(drafts: EntryDraft[]): IntervalConflict[] {
    const view = selectEntryView(engine.store.getState(), nest.id);
    const now = new Date(clock.getNow()).toISOString();
    return drafts.flatMap((draft) => {
      const tracker = trackersById.get(draft.trackerId);
      const entries = view?.entriesByTrackerId.get(draft.trackerId) ?? [];
      const entry =
        tracker &&
        findConflictingEntry(tracker, entries, { occurredAt: now, ...draft });
      return entry ? [{ tracker, entry }] : [];
    });
  }

  async function saveEntries(
    drafts: EntryDraft[],
    name: string,
  ): Promise<void> {
    const entries = await engine.entries.createEntries(nest.id, drafts);
    showToast({
      message: t("logged", { name }),
      action: {
        label: t("common:undo"),
        onPress: () =>
          void engine.entries.deleteEntries(entries).catch(showStorageError),
      },
    });
  }

  return {
    findConflicts,
    saveEntries,
    saveCompletion: ({ id, name }) =>
      void saveEntries([{ trackerId: id }], name).catch(showStorageError),
  };
}
