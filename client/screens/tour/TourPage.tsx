import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { SPACING } from "@/constants/theme";
import { useIsCompact } from "@/hooks/useIsCompact";
import type { SampleHousehold } from "@/screens/tour/sampleHousehold";
import {
  ActivityPreview,
  InsightsPreview,
  RemindersPreview,
  ReportsPreview,
  TrackersPreview,
} from "@/screens/tour/samplePreviews";

export const TOUR_PAGES = [
  { name: "trackers", Preview: TrackersPreview },
  { name: "activity", Preview: ActivityPreview },
  { name: "insights", Preview: InsightsPreview },
  { name: "reports", Preview: ReportsPreview },
  { name: "reminders", Preview: RemindersPreview },
] as const;

interface TourPageProps {
  page: (typeof TOUR_PAGES)[number];
  household: SampleHousehold;
  isCurrent: boolean;
}

export function TourPage({
  page: { name, Preview },
  household,
  isCurrent,
}: TourPageProps): ReactNode {
  const { t } = useTranslation("tour");
  const isCompact = useIsCompact();
  return (
    <ScrollView aria-hidden={!isCurrent} contentContainerStyle={styles.page}>
      <View style={styles.heading}>
        <AppText
          role="heading"
          variant={isCompact ? "heading" : "title"}
          align="center"
        >
          {t(`pages.${name}.title`)}
        </AppText>
        <AppText
          variant={isCompact ? "secondary" : "body"}
          color="textSecondary"
          align="center"
        >
          {t(`pages.${name}.message`)}
        </AppText>
      </View>
      <View
        accessible
        role="img"
        aria-label={t(`pages.${name}.description`)}
        style={styles.previewFrame}
      >
        <View aria-hidden style={styles.preview}>
          <Preview {...household} />
        </View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    gap: SPACING.xl,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  heading: { gap: SPACING.xs },
  previewFrame: { flexGrow: 1, justifyContent: "center" },
  preview: { gap: SPACING.lg, pointerEvents: "none" },
});
