import ChevronRightIcon from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Entry, Tracker } from "@/api/types";
import { AppPressable } from "@/components/AppPressable";
import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { TrackerIcon } from "@/components/TrackerIcon";
import { SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import { joinLabels } from "@/lib/joinLabels";
import type { DayNumber } from "@/lib/time/zonedDays";
import { InsightSummary } from "@/screens/insights/InsightSummary";
import { PatternsDisclosure } from "@/screens/insights/PatternsDisclosure";
import { useTrackerInsights } from "@/screens/insights/useTrackerInsights";

interface InsightCardProps {
  tracker: Tracker;
  title: string;
  /** The tracker's entries, newest first. */
  entries: readonly Entry[];
  today: DayNumber;
  dayCount: number;
  forecast?: ReactNode;
  onOpen: () => void;
}

export function InsightCard({
  tracker,
  title,
  entries,
  today,
  dayCount,
  forecast,
  onOpen,
}: InsightCardProps): ReactNode {
  const { colors } = useTheme();
  const { insights, metric, setMetric, overview } = useTrackerInsights(
    tracker,
    entries,
    today,
    dayCount,
  );

  return (
    <Card>
      <AppPressable
        label={joinLabels(title, overview)}
        onPress={onOpen}
        style={styles.row}
      >
        <TrackerIcon tracker={tracker} />
        <View style={styles.fill}>
          <AppText variant="label">{title}</AppText>
          <AppText variant="secondary" color="textSecondary">
            {overview}
          </AppText>
        </View>
        <ChevronRightIcon size={20} color={colors.textSecondary} />
      </AppPressable>
      <InsightSummary
        tracker={tracker}
        insights={insights}
        metric={metric}
        onMetricChange={setMetric}
      />
      {forecast ? (
        <View style={[styles.section, { borderColor: colors.border }]}>
          {forecast}
        </View>
      ) : null}
      {insights.totals.count > 0 && (
        <PatternsDisclosure
          entries={entries}
          insights={insights}
          today={today}
          color={tracker.color}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  fill: { flex: 1 },
  section: { paddingTop: SPACING.md, borderTopWidth: 1 },
});
