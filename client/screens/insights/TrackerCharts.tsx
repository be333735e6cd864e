import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Tracker } from "@/api/types";
import { Card } from "@/components/Card";
import { SPACING } from "@/constants/theme";
import { useTrackerEntries } from "@/hooks/useEntries";
import { useToday } from "@/hooks/useToday";
import { ChartHeading } from "@/screens/insights/ChartHeading";
import { InsightSummary } from "@/screens/insights/InsightSummary";
import { PatternsDisclosure } from "@/screens/insights/PatternsDisclosure";
import {
  DEFAULT_DAY_COUNT,
  PeriodControl,
} from "@/screens/insights/PeriodControl";
import { useTrackerInsights } from "@/screens/insights/useTrackerInsights";

interface TrackerChartsProps {
  tracker: Tracker;
}

/** The chart card of Tracker Detail. There is none until the tracker has an entry. */
export function TrackerCharts({ tracker }: TrackerChartsProps): ReactNode {
  const { t } = useTranslation("insights");
  const entries = useTrackerEntries(tracker.id);
  const today = useToday();
  const [dayCount, setDayCount] = useState(DEFAULT_DAY_COUNT);
  const { insights, metric, setMetric, overview } = useTrackerInsights(
    tracker,
    entries,
    today,
    dayCount,
  );
  if (entries.length === 0) return null;

  return (
    <View style={styles.cards}>
      <PeriodControl dayCount={dayCount} onChange={setDayCount} />
      <Card>
        <ChartHeading
          title={t(`dayChart.${metric}`)}
          period={t("period.lastDays", { dayCount })}
          subtitle={overview}
        />
        <InsightSummary
          tracker={tracker}
          insights={insights}
          metric={metric}
          onMetricChange={setMetric}
        />
        <PatternsDisclosure
          entries={entries}
          insights={insights}
          today={today}
          color={tracker.color}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({ cards: { gap: SPACING.md } });
