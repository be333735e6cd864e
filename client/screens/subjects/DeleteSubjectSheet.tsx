import Trash2Icon from "lucide-react-native/icons/trash-2";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Subject } from "@/api/types";
import { useNest } from "@/hooks/useNest";
import { useNestMutation } from "@/hooks/useNestMutation";
import { ConfirmRequestSheet } from "@/screens/shared/ConfirmRequestSheet";

interface DeleteSubjectSheetProps {
  subject: Subject;
  onDeleted: () => void;
  onClose: () => void;
}

/** Confirms the deletion, which first archives the subject's trackers. */
export function DeleteSubjectSheet({
  subject,
  onDeleted,
  onClose,
}: DeleteSubjectSheetProps): ReactNode {
  const { t } = useTranslation(["subjects", "common"]);
  const trackers = useNest().activeTrackers.filter(
    ({ subjectId }) => subjectId === subject.id,
  );
  const deletion = useNestMutation(async (api) => {
    for (const { id: trackerId } of trackers) {
      await api.patch("/trackers/{trackerId}", {
        path: { trackerId },
        body: { archived: true },
      });
    }
    await api.delete("/subjects/{subjectId}", {
      path: { subjectId: subject.id },
    });
  });

  const { name } = subject;
  const trackerNames = trackers.map((tracker) => tracker.name).join(", ");
  const texts =
    trackers.length > 0
      ? {
          title: t("deletion.archiveTitle"),
          message: t("deletion.archiveMessage", {
            name,
            count: trackers.length,
            trackers: trackerNames,
          }),
          confirmLabel: t("deletion.archiveConfirm"),
        }
      : {
          title: t("deletion.title", { name }),
          message: t("deletion.message"),
          confirmLabel: t("common:delete"),
        };

  return (
    <ConfirmRequestSheet
      {...texts}
      icon={Trash2Icon}
      sendRequest={() => deletion.mutateAsync().then(onDeleted)}
      onClose={onClose}
    />
  );
}
