import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Tracker } from "@/api/types";
import { BarChart } from "@/components/charts/BarChart";
import { ChartLegend } from "@/components/charts/ChartLegend";
import { useFormatter } from "@/hooks/useFormatter";
import { useTheme, useTrackerPalette } from "@/hooks/useTheme";
import type { DayBucket } from "@/lib/insights/dayBuckets";
import type { Metric } from "@/lib/insights/metrics";
import type { TrackerInsights } from "@/lib/insights/trackerInsights";
import { DAYS_PER_WEEK } from "@/lib/time/durations";
import { getWeekday } from "@/lib/time/zonedDays";
import { useInsightText } from "@/screens/insights/useInsightText";

interface DayChartProps {
  tracker: Tracker;
  insights: TrackerInsights;
  metric: Metric;
}

/** `insights` must hold at least one entry. */
export function DayChart({
  tracker,
  insights: { days, totals },
  metric,
}: DayChartProps): ReactNode {
  const { t } = useTranslation(["insights", "time"]);
  const { colors } = useTheme();
  const palette = useTrackerPalette(tracker.color);
  const { formatDay, formatNumber, formatWeekday } = useFormatter();
  const { describeDay, describeTotals } = useInsightText();
  const isYesNo = tracker.kind === "yesno";

  function getAxisLabel(
    { day }: DayBucket,
    daysAgo: number,
  ): string | undefined {
    if (daysAgo === 0) return t("time:today");
    if (days.length === DAYS_PER_WEEK)
      return formatWeekday(getWeekday(day), "short");
    return daysAgo % DAYS_PER_WEEK === 0
      ? formatDay(day, "monthDay")
      : undefined;
  }

  const getValue = (bucket: DayBucket): number | null =>
    isYesNo ? bucket.yesCount : bucket[metric];
  const describeBucket = (bucket: DayBucket): string =>
    describeDay(bucket.day, describeTotals(bucket, tracker, metric));
  const highestDay = days
    .filter((bucket) => bucket.count > 0)
    .reduce((highest, bucket) =>
      Number(getValue(bucket)) >= Number(getValue(highest)) ? bucket : highest,
    );

  return (
    <>
      <BarChart
        bars={days.map((bucket, index) => ({
          value: getValue(bucket),
          downwardValue: bucket.noCount,
          axisLabel: getAxisLabel(bucket, days.length - 1 - index),
          isPartial: index === days.length - 1,
        }))}
        minTickStep={metric === "count" ? 1 : 0.01}
        formatValue={formatNumber}
        color={tracker.color}
        summary={t("dayChart.summary", {
          title: t(`dayChart.${metric}`),
          dayCount: days.length,
          overview: describeTotals(totals, tracker, metric),
          highest: describeBucket(highestDay),
        })}
        describeBar={(index) => describeBucket(days[index]!)}
      />
      {isYesNo && (
        <ChartLegend
          items={[
            { label: t("dayChart.yes"), color: palette.solid },
            { label: t("dayChart.no"), color: colors.textSecondary },
          ]}
        />
      )}
    </>
  );
}
