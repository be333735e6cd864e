import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/EmptyState";
import { ListGroup } from "@/components/ListGroup";
import { Sheet } from "@/components/Sheet";
import { TrackerRow } from "@/components/TrackerRow";
import { useEntryView } from "@/hooks/useEntries";
import { useEntryLabels } from "@/hooks/useEntryLabels";
import { useLogging } from "@/hooks/useLogging";
import { useNest } from "@/hooks/useNest";
import { useNow } from "@/hooks/useNow";
import { groupTrackersBySubject } from "@/lib/groupTrackersBySubject";
import { RoutineChips } from "@/screens/logging/RoutineChips";

interface QuickLogSheetProps {
  onClose: () => void;
}

export function QuickLogSheet({ onClose }: QuickLogSheetProps): ReactNode {
  const { t } = useTranslation("logging");
  const navigation = useNavigation();
  const { activeTrackers, subjects } = useNest();
  const { entriesByTrackerId } = useEntryView();
  const { describeLastEntry, getTrackerTitle } = useEntryLabels();
  const { logTracker, openEntryForm } = useLogging();
  const now = useNow();
  const groups = groupTrackersBySubject(activeTrackers, subjects);
  const labelWithoutSubject =
    groups.length > 1 ? t("quickLog.withoutSubject") : undefined;

  function openAddTrackers(): void {
    onClose();
    navigation.navigate("AddTrackers");
  }

  return (
    <Sheet title={t("quickLog.title")} onClose={onClose}>
      <RoutineChips />
      {groups.map(({ subject, trackers }) => (
        <ListGroup
          key={subject?.id ?? ""}
          label={subject?.name ?? labelWithoutSubject}
        >
          {trackers.map((tracker) => (
            <TrackerRow
              key={tracker.id}
              tracker={tracker}
              fullName={getTrackerTitle(tracker)}
              caption={describeLastEntry(
                entriesByTrackerId.get(tracker.id)?.[0],
                now,
              )}
              onPress={() => logTracker(tracker)}
              onLog={() => logTracker(tracker)}
              onMore={() => openEntryForm(tracker)}
            />
          ))}
        </ListGroup>
      ))}
      {groups.length === 0 && (
        <EmptyState
          illustration="trackers"
          title={t("quickLog.empty.title")}
          message={t("quickLog.empty.message")}
          action={{
            label: t("quickLog.empty.action"),
            onPress: openAddTrackers,
          }}
        />
      )}
    </Sheet>
  );
}
