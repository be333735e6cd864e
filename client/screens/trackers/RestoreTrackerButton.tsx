import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Tracker } from "@/api/types";
import { Button } from "@/components/Button";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import { useNestAccess } from "@/hooks/useNestAccess";
import { useToast } from "@/hooks/useToast";
import { useTrackerArchiving } from "@/screens/trackers/useTrackerArchiving";

interface RestoreTrackerButtonProps {
  tracker: Tracker;
  onRestored?: () => void;
}

/** Renders nothing for a user who may not restore `tracker`. */
export function RestoreTrackerButton({
  tracker,
  onRestored,
}: RestoreTrackerButtonProps): ReactNode {
  const { t } = useTranslation("trackers");
  const { canManage, isReadOnly } = useNestAccess();
  const { showToast } = useToast();
  const getErrorMessage = useErrorMessage();
  const archiving = useTrackerArchiving();
  if (isReadOnly || !canManage(tracker.createdBy)) return null;

  // This button unmounts when the tracker is restored, and `mutate` would then skip its callbacks.
  function restoreTracker(): void {
    archiving.mutateAsync({ trackerId: tracker.id, archived: false }).then(
      () => {
        onRestored?.();
        showToast({ message: t("archived.restored", { name: tracker.name }) });
      },
      (error: unknown) =>
        showToast({ tone: "error", message: getErrorMessage(error) }),
    );
  }

  return (
    <Button
      size="small"
      variant="outline"
      label={t("archived.restore")}
      accessibilityLabel={t("archived.restoreNamed", { name: tracker.name })}
      busy={archiving.isPending}
      onPress={restoreTracker}
    />
  );
}
