import { type ReactNode, useState } from "react";
import { Rect } from "react-native-svg";

import type { TrackerColor } from "@/api/types";
import { estimateLabelWidth, fitLabels } from "@/components/charts/axisLabels";
import { ChartCanvas } from "@/components/charts/ChartCanvas";
import { ChartFrame } from "@/components/charts/ChartFrame";
import { ChartLabel } from "@/components/charts/ChartLabel";
import { useTheme, useTrackerPalette } from "@/hooks/useTheme";
import { getHeatmapLevel, HEATMAP_MAX_LEVEL } from "@/lib/insights/heatmap";
import { DAYS_PER_WEEK } from "@/lib/time/durations";

interface CalendarHeatmapProps {
  /** One count a day, oldest first, starting on the first day of a week. */
  counts: readonly number[];
  /** Seven labels, from the first day of the week. */
  weekdayLabels: readonly string[];
  monthLabels: readonly { text: string; dayIndex: number }[];
  color: TrackerColor;
  summary: string;
  describeDay: (index: number) => string;
}

const HEADER_HEIGHT = 20;
const ROW_HEIGHT = 19;
const CELL_GAP = 3;
const LABEL_GAP = 6;
const HEIGHT = HEADER_HEIGHT + DAYS_PER_WEEK * ROW_HEIGHT;

export function CalendarHeatmap({
  counts,
  weekdayLabels,
  monthLabels,
  color,
  summary,
  describeDay,
}: CalendarHeatmapProps): ReactNode {
  const { colors } = useTheme();
  const palette = useTrackerPalette(color);
  const [width, setWidth] = useState(0);

  const maxCount = Math.max(...counts);
  const weekCount = Math.ceil(counts.length / DAYS_PER_WEEK);
  const gridLeft =
    Math.max(...weekdayLabels.map(estimateLabelWidth)) + LABEL_GAP;
  const columnWidth = (width - gridLeft) / weekCount;
  const getColumn = (index: number): number =>
    Math.floor(index / DAYS_PER_WEEK);
  const positionedMonths = monthLabels.map(({ text, dayIndex }) => ({
    text,
    x:
      gridLeft +
      getColumn(dayIndex) * columnWidth +
      estimateLabelWidth(text) / 2,
  }));

  function findDayIndex(x: number, y: number): number {
    const column = Math.max(Math.floor((x - gridLeft) / columnWidth), 0);
    const row = Math.min(
      Math.max(Math.floor((y - HEADER_HEIGHT) / ROW_HEIGHT), 0),
      DAYS_PER_WEEK - 1,
    );
    return column * DAYS_PER_WEEK + row;
  }

  return (
    <ChartFrame
      key={counts.length}
      height={HEIGHT}
      summary={summary}
      itemCount={counts.length}
      describeItem={describeDay}
      findItemIndex={findDayIndex}
      getItemPosition={(index) => getColumn(index) / (weekCount - 1)}
      onWidthChange={setWidth}
    >
      {(selectedIndex) =>
        width > 0 && (
          <ChartCanvas width={width} height={HEIGHT}>
            {fitLabels(positionedMonths, width).map((label) => (
              <ChartLabel key={label.x} {...label} y={HEADER_HEIGHT / 2} />
            ))}
            {weekdayLabels.map((text, row) => (
              <ChartLabel
                key={row}
                text={text}
                x={0}
                y={HEADER_HEIGHT + (row + 0.5) * ROW_HEIGHT}
                anchor="start"
              />
            ))}
            {counts.map((count, index) => (
              <Rect
                key={index}
                x={gridLeft + getColumn(index) * columnWidth + CELL_GAP / 2}
                y={
                  HEADER_HEIGHT +
                  (index % DAYS_PER_WEEK) * ROW_HEIGHT +
                  CELL_GAP / 2
                }
                width={columnWidth - CELL_GAP}
                height={ROW_HEIGHT - CELL_GAP}
                rx={4}
                fill={count === 0 ? colors.surfaceRaised : palette.solid}
                fillOpacity={
                  count === 0
                    ? 1
                    : getHeatmapLevel(count, maxCount) / HEATMAP_MAX_LEVEL
                }
                stroke={index === selectedIndex ? colors.text : "none"}
                strokeWidth={2}
              />
            ))}
          </ChartCanvas>
        )
      }
    </ChartFrame>
  );
}
