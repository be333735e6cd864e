import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { Entry, Tracker } from "@/api/types";
import { useFormatter } from "@/hooks/useFormatter";
import { getDefaultMetric, type Metric } from "@/lib/insights/metrics";
import {
  computeTrackerInsights,
  type TrackerInsights,
} from "@/lib/insights/trackerInsights";
import { getTrailingDays } from "@/lib/time/dayRange";
import type { DayNumber } from "@/lib/time/zonedDays";
import { useInsightText } from "@/screens/insights/useInsightText";

interface TrackerInsightsState {
  insights: TrackerInsights;
  metric: Metric;
  setMetric: (metric: Metric) => void;
  /** The period's total in one line, or that nothing was logged. */
  overview: string;
}

export function useTrackerInsights(
  tracker: Tracker,
  entries: readonly Entry[],
  today: DayNumber,
  dayCount: number,
): TrackerInsightsState {
  const { t } = useTranslation("insights");
  const { timeZone } = useFormatter();
  const { describeTotals } = useInsightText();
  const [selectedMetric, setMetric] = useState<Metric | null>(null);

  const metric = selectedMetric ?? getDefaultMetric(tracker);
  const insights = computeTrackerInsights(
    entries,
    getTrailingDays(today, dayCount),
    timeZone,
  );
  const overview =
    insights.totals.count === 0
      ? t("noEntries", { dayCount })
      : describeTotals(insights.totals, tracker, metric);
  return { insights, metric, setMetric, overview };
}
