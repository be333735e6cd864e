import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { SPACING } from "@/constants/theme";
import { useFormatter } from "@/hooks/useFormatter";
import { useIsCompact } from "@/hooks/useIsCompact";
import type { IntervalSummary } from "@/lib/insights/intervals";
import { MINUTE_MS } from "@/lib/time/durations";

interface IntervalStatsProps {
  intervals: IntervalSummary;
}

const MIN_ROW_WIDTH = 280;

export function IntervalStats({ intervals }: IntervalStatsProps): ReactNode {
  const { t } = useTranslation("insights");
  const { formatDuration } = useFormatter();
  const isStacked = useIsCompact(MIN_ROW_WIDTH);
  const stats = [
    { label: t("meanInterval"), durationMs: intervals.meanIntervalMs },
    { label: t("longestGap"), durationMs: intervals.longestGapMs },
  ];
  return (
    <View style={isStacked ? styles.column : styles.row}>
      {stats.map(({ label, durationMs }) => (
        <View key={label} accessible style={!isStacked && styles.statInRow}>
          <AppText variant="heading">
            {durationMs < MINUTE_MS
              ? t("underOneMinute")
              : formatDuration(durationMs)}
          </AppText>
          <AppText variant="footnote" color="textSecondary">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.md },
  column: { gap: SPACING.sm },
  statInRow: { flex: 1 },
});
