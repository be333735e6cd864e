import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { Entry } from "@/api/types";
import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { TrackerIcon } from "@/components/TrackerIcon";
import { SPACING } from "@/constants/theme";
import { useEntryLabels } from "@/hooks/useEntryLabels";
import { useFormatter } from "@/hooks/useFormatter";
import { useNow } from "@/hooks/useNow";
import { useTrackerPalette } from "@/hooks/useTheme";
import { useEntryTracker } from "@/screens/entries/useEntryTracker";

interface EntrySummaryCardProps {
  entry: Entry;
}

export function EntrySummaryCard({ entry }: EntrySummaryCardProps): ReactNode {
  const { t } = useTranslation("entries");
  const { formatEntryValue, formatRelativeTime } = useFormatter();
  const { getTrackerTitle } = useEntryLabels();
  const tracker = useEntryTracker(entry);
  const palette = useTrackerPalette(tracker.color);
  const now = useNow();

  return (
    <Card color={tracker.color} style={styles.card}>
      <TrackerIcon tracker={tracker} size={56} variant="solid" />
      <AppText
        role="heading"
        variant="label"
        align="center"
        style={styles.title}
      >
        {getTrackerTitle(tracker)}
      </AppText>
      <AppText
        selectable
        variant={entry.valueText === null ? "display" : "heading"}
        align="center"
        style={{ color: palette.solid }}
      >
        {formatEntryValue(entry, tracker.unit) ?? t("detail.done")}
      </AppText>
      <AppText variant="secondary" color="textSecondary">
        {formatRelativeTime(Date.parse(entry.occurredAt), now)}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", gap: SPACING.xs, paddingVertical: SPACING.xxl },
  title: { marginTop: SPACING.sm },
});
