import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Entry, TrackerColor } from "@/api/types";
import { CalendarHeatmap } from "@/components/charts/CalendarHeatmap";
import { HeatmapLegend } from "@/components/charts/HeatmapLegend";
import { useFormatter } from "@/hooks/useFormatter";
import { computeDayBuckets } from "@/lib/insights/dayBuckets";
import { getHeatmapRange, HEATMAP_WEEK_COUNT } from "@/lib/insights/heatmap";
import { type DayNumber, formatIsoDay } from "@/lib/time/zonedDays";
import { ChartHeading } from "@/screens/insights/ChartHeading";
import { useInsightText } from "@/screens/insights/useInsightText";

interface CalendarSectionProps {
  entries: readonly Entry[];
  today: DayNumber;
  color: TrackerColor;
}

export function CalendarSection({
  entries,
  today,
  color,
}: CalendarSectionProps): ReactNode {
  const { t } = useTranslation("insights");
  const { formatDay, formatWeekday, timeZone, weekdays, weekStart } =
    useFormatter();
  const { describeCount, describeDay } = useInsightText();

  const range = getHeatmapRange(today, weekStart);
  const days = computeDayBuckets(entries, range, timeZone);
  const counts = days.map((bucket) => bucket.count);
  const monthLabels = days.flatMap(({ day }, dayIndex) =>
    formatIsoDay(day).endsWith("-01")
      ? { text: formatDay(day, "month"), dayIndex }
      : [],
  );

  return (
    <>
      <ChartHeading
        title={t("calendar.title")}
        period={t("calendar.period", { weekCount: HEATMAP_WEEK_COUNT })}
      />
      <CalendarHeatmap
        counts={counts}
        weekdayLabels={weekdays.map((weekday) =>
          formatWeekday(weekday, "narrow"),
        )}
        monthLabels={monthLabels}
        color={color}
        summary={t("calendar.summary", {
          weekCount: HEATMAP_WEEK_COUNT,
          count: counts.filter((count) => count > 0).length,
        })}
        describeDay={(index) =>
          describeDay(range.firstDay + index, describeCount(counts[index]!))
        }
      />
      <HeatmapLegend
        color={color}
        lessLabel={t("calendar.less")}
        moreLabel={t("calendar.more")}
      />
    </>
  );
}
