import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import type { Entry } from "@/api/types";
import { UNDO_WINDOW_MS } from "@/constants/timing";
import { useServices } from "@/hooks/useServices";
import { useSession } from "@/hooks/useSession";
import { useStorageErrorToast } from "@/hooks/useStorageErrorToast";
import { useToast } from "@/hooks/useToast";

type Undo = () => Promise<boolean>;

/** Deletes an entry and offers the undo in a toast. */
export function useEntryDeletion(
  onDeleted: () => void,
): UseMutationResult<Undo, Error, Entry> {
  const { t } = useTranslation(["entries", "common"]);
  const { accessibility } = useServices();
  const { engine } = useSession();
  const { showToast } = useToast();
  const showStorageError = useStorageErrorToast();

  async function restoreEntry(undo: Undo): Promise<void> {
    const isRestored = await undo();
    if (!isRestored)
      showToast({ tone: "error", message: t("detail.undoExpired") });
  }

  return useMutation({
    mutationFn: async (entry: Entry) =>
      engine.entries.deleteEntryWithUndo(
        entry,
        await accessibility.getTimeoutMs(UNDO_WINDOW_MS),
      ),
    onError: showStorageError,
    onSuccess: (undo) => {
      onDeleted();
      showToast({
        message: t("detail.deleted"),
        action: {
          label: t("common:undo"),
          onPress: () => void restoreEntry(undo).catch(showStorageError),
        },
      });
    },
  });
}
