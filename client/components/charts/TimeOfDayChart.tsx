import type { ReactNode } from "react";

import type { TrackerColor } from "@/api/types";
import { BarChart } from "@/components/charts/BarChart";

interface TimeOfDayChartProps {
  /** 24 counts, from midnight. */
  hourCounts: readonly number[];
  color: TrackerColor;
  summary: string;
  formatHour: (hour: number) => string;
  formatCount: (count: number) => string;
  describeHour: (hour: number) => string;
}

const HOURS_PER_LABEL = 6;

export function TimeOfDayChart({
  hourCounts,
  color,
  summary,
  formatHour,
  formatCount,
  describeHour,
}: TimeOfDayChartProps): ReactNode {
  const bars = hourCounts.map((count, hour) => ({
    value: count,
    axisLabel: hour % HOURS_PER_LABEL === 0 ? formatHour(hour) : undefined,
  }));
  return (
    <BarChart
      bars={bars}
      minTickStep={1}
      formatValue={formatCount}
      color={color}
      summary={summary}
      describeBar={describeHour}
    />
  );
}
