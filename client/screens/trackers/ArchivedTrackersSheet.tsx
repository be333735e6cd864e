import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Tracker } from "@/api/types";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { Sheet } from "@/components/Sheet";
import { TrackerIcon } from "@/components/TrackerIcon";
import { useEntryLabels } from "@/hooks/useEntryLabels";
import { useIsCompact } from "@/hooks/useIsCompact";
import { RestoreTrackerButton } from "@/screens/trackers/RestoreTrackerButton";

interface ArchivedTrackersSheetProps {
  trackers: Tracker[];
  onClose: () => void;
}

export function ArchivedTrackersSheet({
  trackers,
  onClose,
}: ArchivedTrackersSheetProps): ReactNode {
  const { t } = useTranslation("trackers");
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const { getTrackerTitle } = useEntryLabels();

  function openTracker(trackerId: string): void {
    onClose();
    navigation.navigate("TrackerDetail", { trackerId });
  }

  return (
    <Sheet title={t("archived.title")} onClose={onClose}>
      <ListGroup footer={t("archived.message")}>
        {trackers.map((tracker) => (
          <ListRow
            key={tracker.id}
            title={getTrackerTitle(tracker)}
            leading={!isCompact && <TrackerIcon tracker={tracker} />}
            onPress={() => openTracker(tracker.id)}
            trailing={
              <RestoreTrackerButton tracker={tracker} onRestored={onClose} />
            }
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
