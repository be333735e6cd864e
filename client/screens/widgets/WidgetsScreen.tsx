import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { BackHeader } from "@/components/BackHeader";
import { Screen } from "@/components/Screen";
import { SPACING } from "@/constants/theme";
import { useCloseScreen } from "@/hooks/useCloseScreen";
import type { ScreenProps } from "@/navigation/types";
import { HomeScreenSection } from "@/screens/widgets/HomeScreenSection";
import { PinnedTrackersSection } from "@/screens/widgets/PinnedTrackersSection";
import { WatchSection } from "@/screens/widgets/WatchSection";

export function WidgetsScreen({
  navigation,
}: ScreenProps<"Widgets">): ReactNode {
  const { t } = useTranslation("widgets");
  const closeScreen = useCloseScreen();
  return (
    <Screen
      header={<BackHeader title={t("title")} onBack={closeScreen} />}
      contentStyle={styles.content}
    >
      <HomeScreenSection />
      <WatchSection />
      <PinnedTrackersSection
        onCreateTracker={() => navigation.navigate("AddTrackers")}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xxl, paddingTop: SPACING.md },
});
