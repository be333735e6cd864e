import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { TrackerColor } from "@/api/types";
import { TimeOfDayChart } from "@/components/charts/TimeOfDayChart";
import { useFormatter } from "@/hooks/useFormatter";
import type { TrackerInsights } from "@/lib/insights/trackerInsights";
import { ChartHeading } from "@/screens/insights/ChartHeading";
import { useInsightText } from "@/screens/insights/useInsightText";

interface TimeOfDaySectionProps {
  insights: TrackerInsights;
  color: TrackerColor;
}

export function TimeOfDaySection({
  insights: { days, hourCounts, totals },
  color,
}: TimeOfDaySectionProps): ReactNode {
  const { t } = useTranslation("insights");
  const { formatMinuteOfDay, formatNumber } = useFormatter();
  const { describeCount } = useInsightText();

  const formatHour = (hour: number): string =>
    formatMinuteOfDay((hour % 24) * 60);
  const getHourBounds = (hour: number): { start: string; end: string } => ({
    start: formatHour(hour),
    end: formatHour(hour + 1),
  });
  const maxCount = Math.max(...hourCounts);
  const summary =
    maxCount === 1 && totals.count > 1
      ? t("timeOfDay.scattered")
      : t("timeOfDay.busiest", getHourBounds(hourCounts.indexOf(maxCount)));

  return (
    <>
      <ChartHeading
        title={t("timeOfDay.title")}
        period={t("period.lastDays", { dayCount: days.length })}
        subtitle={summary}
      />
      <TimeOfDayChart
        hourCounts={hourCounts}
        color={color}
        summary={summary}
        formatHour={formatHour}
        formatCount={formatNumber}
        describeHour={(hour) =>
          t("readout", {
            label: t("timeOfDay.hourRange", getHourBounds(hour)),
            value: describeCount(hourCounts[hour]!),
          })
        }
      />
    </>
  );
}
