import PencilIcon from "lucide-react-native/icons/pencil";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { BackHeader } from "@/components/BackHeader";
import { EmptyState } from "@/components/EmptyState";
import { IconButton } from "@/components/IconButton";
import { Screen } from "@/components/Screen";
import { SPACING } from "@/constants/theme";
import { useCloseScreen } from "@/hooks/useCloseScreen";
import { useTrackerEntries } from "@/hooks/useEntries";
import { useEntryHistory } from "@/hooks/useEntryHistory";
import { useEntryLabels } from "@/hooks/useEntryLabels";
import { useNest } from "@/hooks/useNest";
import { useNestAccess } from "@/hooks/useNestAccess";
import type { ScreenProps } from "@/navigation/types";
import { EntryList } from "@/screens/entries/EntryList";
import { TrackerCharts } from "@/screens/insights/TrackerCharts";
import { ReadOnlyBanner } from "@/screens/pro/ReadOnlyBanner";
import { TrackerReminders } from "@/screens/reminders/TrackerReminders";
import { ConnectionNotice } from "@/screens/shared/ConnectionNotice";
import { HistoryHeading } from "@/screens/trackers/HistoryHeading";
import { TrackerStatusCard } from "@/screens/trackers/TrackerStatusCard";

export function TrackerDetailScreen({
  navigation,
  route,
}: ScreenProps<"TrackerDetail">): ReactNode {
  const { t } = useTranslation(["trackers", "common"]);
  const { trackerId } = route.params;
  const tracker = useNest().trackersById.get(trackerId);
  const history = useEntryHistory({ trackerIds: [trackerId] });
  const hasEntries = useTrackerEntries(trackerId).length > 0;
  const { getTrackerTitle } = useEntryLabels();
  const { isReadOnly } = useNestAccess();
  const closeScreen = useCloseScreen();

  if (!tracker) {
    return (
      <Screen header={<BackHeader onBack={closeScreen} />}>
        <EmptyState
          illustration="search"
          title={t("detail.missingTitle")}
          message={t("detail.missingMessage")}
          action={{ label: t("common:back"), onPress: closeScreen }}
        />
      </Screen>
    );
  }

  const editButton = (
    <IconButton
      icon={PencilIcon}
      label={t("detail.edit")}
      onPress={() => navigation.navigate("TrackerEditor", { trackerId })}
    />
  );

  return (
    <Screen
      scrollable={false}
      header={
        <BackHeader
          title={getTrackerTitle(tracker)}
          onBack={closeScreen}
          trailing={!isReadOnly && editButton}
        />
      }
    >
      <EntryList
        history={history}
        variant="tracker"
        header={
          <View style={styles.sections}>
            <ReadOnlyBanner />
            <ConnectionNotice />
            <TrackerStatusCard tracker={tracker} />
            {!tracker.archived && <TrackerReminders tracker={tracker} />}
            <TrackerCharts tracker={tracker} />
            {hasEntries && <HistoryHeading trackerId={trackerId} />}
          </View>
        }
        emptyState={
          <EmptyState
            illustration="insights"
            title={t("detail.noHistoryTitle")}
            message={t("detail.noHistoryMessage")}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { gap: SPACING.md },
});
