import ChevronDownIcon from "lucide-react-native/icons/chevron-down";
import ChevronRightIcon from "lucide-react-native/icons/chevron-right";
import ChevronUpIcon from "lucide-react-native/icons/chevron-up";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Entry, Tracker } from "@/api/types";
import { AppPressable } from "@/components/AppPressable";
import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { TrackerIcon } from "@/components/TrackerIcon";
import { SIZES, SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import { joinLabels } from "@/lib/joinLabels";
import type { DayNumber } from "@/lib/time/zonedDays";
import { CalendarSection } from "@/screens/insights/CalendarSection";
import { InsightSummary } from "@/screens/insights/InsightSummary";
import { TimeOfDaySection } from "@/screens/insights/TimeOfDaySection";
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
  const { t } = useTranslation("insights");
  const { colors } = useTheme();
  const { insights, metric, setMetric, overview } = useTrackerInsights(
    tracker,
    entries,
    today,
    dayCount,
  );
  const [isExpanded, setIsExpanded] = useState(false);
  const hasEntries = insights.totals.count > 0;
  const ExpandIcon = isExpanded ? ChevronUpIcon : ChevronDownIcon;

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
      {hasEntries && (
        <AppPressable
          label={t("showPatterns")}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={[
            styles.row,
            styles.disclosure,
            { borderColor: colors.border },
          ]}
        >
          <AppText variant="smallLabel" color="primary" style={styles.fill}>
            {t("showPatterns")}
          </AppText>
          <ExpandIcon size={20} color={colors.primary} />
        </AppPressable>
      )}
      {hasEntries && isExpanded && (
        <>
          <CalendarSection
            entries={entries}
            today={today}
            color={tracker.color}
          />
          <TimeOfDaySection insights={insights} color={tracker.color} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  fill: { flex: 1 },
  section: { paddingTop: SPACING.md, borderTopWidth: 1 },
  disclosure: {
    minHeight: SIZES.touchTarget,
    marginBottom: -SPACING.sm,
    paddingTop: SPACING.xs,
    borderTopWidth: 1,
  },
});
