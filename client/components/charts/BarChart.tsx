import { type ReactNode, useState } from "react";
import { Rect } from "react-native-svg";

import type { TrackerColor } from "@/api/types";
import { BarAxes } from "@/components/charts/BarAxes";
import {
  BAR_CHART_HEIGHT,
  type BarSeries,
  computeBarLayout,
} from "@/components/charts/barLayout";
import { ChartCanvas } from "@/components/charts/ChartCanvas";
import { ChartFrame } from "@/components/charts/ChartFrame";
import { GrowIn } from "@/components/charts/GrowIn";
import { useTheme, useTrackerPalette } from "@/hooks/useTheme";

interface BarChartProps extends BarSeries {
  color: TrackerColor;
  summary: string;
  /** Returns the day and value of a bar, shown when it is touched. */
  describeBar: (index: number) => string;
}

const DIMMED_OPACITY = 0.45;
const MAX_CORNER_RADIUS = 6;

export function BarChart({
  color,
  summary,
  describeBar,
  ...series
}: BarChartProps): ReactNode {
  const { colors } = useTheme();
  const palette = useTrackerPalette(color);
  const [width, setWidth] = useState(0);
  const layout = computeBarLayout(series, width);
  const getCenterX = (index: number): number =>
    layout.plotLeft + (index + 0.5) * layout.slotWidth;

  function getOpacity(barIndex: number, selectedIndex: number | null): number {
    const isDimmed =
      selectedIndex === null
        ? series.bars[barIndex]?.isPartial
        : barIndex !== selectedIndex;
    return isDimmed ? DIMMED_OPACITY : 1;
  }

  return (
    <ChartFrame
      key={series.bars.length}
      height={BAR_CHART_HEIGHT}
      summary={summary}
      itemCount={series.bars.length}
      describeItem={describeBar}
      findItemIndex={(x) =>
        Math.floor((x - layout.plotLeft) / layout.slotWidth)
      }
      getItemPosition={(index) => index / (series.bars.length - 1)}
      onWidthChange={setWidth}
    >
      {(selectedIndex) =>
        width > 0 && (
          <>
            <BarAxes
              layout={layout}
              width={width}
              cursorX={
                selectedIndex === null ? null : getCenterX(selectedIndex)
              }
            />
            <GrowIn originY={layout.baselineY}>
              <ChartCanvas width={width} height={BAR_CHART_HEIGHT}>
                {layout.shapes.map(
                  ({ barIndex, isDownwardSeries, x, y, height }) => (
                    <Rect
                      key={`${barIndex}-${isDownwardSeries}`}
                      x={x}
                      y={y}
                      width={layout.barWidth}
                      height={height}
                      rx={Math.min(
                        layout.barWidth / 3,
                        height / 2,
                        MAX_CORNER_RADIUS,
                      )}
                      fill={
                        isDownwardSeries ? colors.textSecondary : palette.solid
                      }
                      fillOpacity={getOpacity(barIndex, selectedIndex)}
                    />
                  ),
                )}
              </ChartCanvas>
            </GrowIn>
          </>
        )
      }
    </ChartFrame>
  );
}
