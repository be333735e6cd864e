import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import type { Entry } from "@/api/types";
import { useSession } from "@/hooks/useSession";
import { useStorageErrorToast } from "@/hooks/useStorageErrorToast";
import { useToast } from "@/hooks/useToast";

type Undo = () => Promise<boolean>;

/** Deletes an entry and offers the undo in a toast. */
export function useEntryDeletion(
  onDeleted: () => void,
): UseMutationResult<Undo, Error, Entry> {
  const { t } = useTranslation(["entries", "common"]);
  const { engine } = useSession();
  const { showToast } = useToast();
  const showStorageError = useStorageErrorToast();

  async function restoreEntry(undo: Undo): Promise<void> {
    const isRestored = await undo();
    if (!isRestored)
      showToast({ tone: "error", message: t("detail.undoExpired") });
  }

  return useMutation({
    mutationFn: (entry: Entry) => engine.entries.deleteEntryWithUndo(entry),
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
