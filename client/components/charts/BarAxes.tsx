import { Fragment, type ReactNode } from "react";
import { Line } from "react-native-svg";

import {
  BAR_CHART_HEIGHT,
  type BarLayout,
  TICK_LABEL_GAP,
} from "@/components/charts/barLayout";
import { ChartCanvas } from "@/components/charts/ChartCanvas";
import { ChartLabel } from "@/components/charts/ChartLabel";
import { useTheme } from "@/hooks/useTheme";

interface BarAxesProps {
  layout: BarLayout;
  width: number;
  /** The centre of the selected bar. */
  cursorX: number | null;
}

const AXIS_LABEL_Y = BAR_CHART_HEIGHT - 8;

export function BarAxes({ layout, width, cursorX }: BarAxesProps): ReactNode {
  const { colors } = useTheme();
  const { plotLeft, baselineY } = layout;
  return (
    <ChartCanvas width={width} height={BAR_CHART_HEIGHT}>
      {layout.ticks.map(({ text, y }) => (
        <Fragment key={y}>
          <Line x1={plotLeft} x2={width} y1={y} y2={y} stroke={colors.border} />
          <ChartLabel
            text={text}
            x={plotLeft - TICK_LABEL_GAP}
            y={y}
            anchor="end"
          />
        </Fragment>
      ))}
      <Line
        x1={plotLeft}
        x2={width}
        y1={baselineY}
        y2={baselineY}
        stroke={colors.textSecondary}
        strokeOpacity={0.4}
      />
      {cursorX === null ? (
        layout.valueLabels.map((label, index) => (
          <ChartLabel key={index} {...label} isEmphasized />
        ))
      ) : (
        <Line
          x1={cursorX}
          x2={cursorX}
          y1={0}
          y2={baselineY}
          stroke={colors.textSecondary}
        />
      )}
      {layout.axisLabels.map((label) => (
        <ChartLabel key={label.x} {...label} y={AXIS_LABEL_Y} />
      ))}
    </ChartCanvas>
  );
}
