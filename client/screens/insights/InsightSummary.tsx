import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Tracker } from "@/api/types";
import { SegmentedControl } from "@/components/SegmentedControl";
import { type Metric, METRICS } from "@/lib/insights/metrics";
import type { TrackerInsights } from "@/lib/insights/trackerInsights";
import { AuthorShares } from "@/screens/insights/AuthorShares";
import { DayChart } from "@/screens/insights/DayChart";
import { IntervalStats } from "@/screens/insights/IntervalStats";

interface InsightSummaryProps {
  tracker: Tracker;
  insights: TrackerInsights;
  metric: Metric;
  onMetricChange: (metric: Metric) => void;
}

export function InsightSummary({
  tracker,
  insights,
  metric,
  onMetricChange,
}: InsightSummaryProps): ReactNode {
  const { t } = useTranslation("insights");
  if (insights.totals.count === 0) return null;
  return (
    <>
      <DayChart tracker={tracker} insights={insights} metric={metric} />
      {tracker.kind === "number" && (
        <SegmentedControl
          label={t("metrics.label")}
          options={METRICS.map((value) => ({
            value,
            label: t(`metrics.${value}`),
          }))}
          value={metric}
          onChange={onMetricChange}
        />
      )}
      {insights.intervals && <IntervalStats intervals={insights.intervals} />}
      <AuthorShares shares={insights.authorShares} color={tracker.color} />
    </>
  );
}
