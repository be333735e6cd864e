import {
  type AxisLabel,
  estimateLabelWidth,
  fitLabels,
} from "@/components/charts/axisLabels";
import { computeTicks } from "@/components/charts/ticks";

export const BAR_CHART_HEIGHT = 148;
const VALUE_LABEL_HEIGHT = 18;
const AXIS_LABEL_HEIGHT = 22;
export const TICK_LABEL_GAP = 6;
const BAR_WIDTH_RATIO = 0.7;
const MAX_BAR_WIDTH = 36;
const MIN_BAR_HEIGHT = 2;
const MAX_DIRECTLY_LABELLED_BAR_COUNT = 7;

export interface ChartBar {
  /** Null means that there is no value, as opposed to a value of zero. */
  value: number | null;
  /** A second series, such as the count of No, drawn downward from the baseline. */
  downwardValue?: number;
  axisLabel?: string;
  /** True for today, whose value can still change. */
  isPartial?: boolean;
}

export interface BarSeries {
  bars: readonly ChartBar[];
  /** The smallest distance between ticks: 1 for counts. */
  minTickStep: number;
  formatValue: (value: number) => string;
}

interface BarShape {
  barIndex: number;
  isDownwardSeries: boolean;
  x: number;
  y: number;
  height: number;
}

export interface BarLayout {
  plotLeft: number;
  slotWidth: number;
  barWidth: number;
  baselineY: number;
  shapes: BarShape[];
  /** Empty when every bar has room for its own value label. */
  ticks: { text: string; y: number }[];
  valueLabels: (AxisLabel & { y: number })[];
  axisLabels: AxisLabel[];
}

export function computeBarLayout(
  { bars, minTickStep, formatValue }: BarSeries,
  width: number,
): BarLayout {
  const hasDownwardSeries = bars.some((bar) => bar.downwardValue);
  const formatLabel = (value: number): string =>
    formatValue(hasDownwardSeries ? Math.abs(value) : value);
  const points = bars.flatMap(({ value, downwardValue }, barIndex) => [
    ...(value === null || (value === 0 && downwardValue)
      ? []
      : [{ barIndex, value, isDownwardSeries: false }]),
    ...(downwardValue
      ? [{ barIndex, value: -downwardValue, isDownwardSeries: true }]
      : []),
  ]);
  const values = points.map((point) => point.value);

  const hasValueLabels =
    bars.length <= MAX_DIRECTLY_LABELLED_BAR_COUNT &&
    values.every(
      (value) => estimateLabelWidth(formatLabel(value)) < width / bars.length,
    );
  const tickValues = hasValueLabels ? [] : computeTicks(values, minTickStep);
  const plotLeft = Math.max(
    0,
    ...tickValues.map(
      (tick) => estimateLabelWidth(formatLabel(tick)) + TICK_LABEL_GAP,
    ),
  );
  const slotWidth = (width - plotLeft) / bars.length;
  const barWidth = Math.min(slotWidth * BAR_WIDTH_RATIO, MAX_BAR_WIDTH);
  const getCenterX = (barIndex: number): number =>
    plotLeft + (barIndex + 0.5) * slotWidth;
  const getY = createVerticalScale([...values, ...tickValues], hasValueLabels);
  const baselineY = getY(0);

  return {
    plotLeft,
    slotWidth,
    barWidth,
    baselineY,
    shapes: points
      .filter((point) => point.value !== 0)
      .map(({ barIndex, value, isDownwardSeries }) => {
        const height = Math.max(
          Math.abs(getY(value) - baselineY),
          MIN_BAR_HEIGHT,
        );
        const y = value > 0 ? baselineY - height : baselineY;
        return {
          barIndex,
          isDownwardSeries,
          x: getCenterX(barIndex) - barWidth / 2,
          y,
          height,
        };
      }),
    ticks: tickValues.map((tick) => ({
      text: formatLabel(tick),
      y: getY(tick),
    })),
    valueLabels: (hasValueLabels ? points : []).map(({ barIndex, value }) => ({
      text: formatLabel(value),
      x: getCenterX(barIndex),
      y:
        getY(value) +
        (value < 0 ? VALUE_LABEL_HEIGHT : -VALUE_LABEL_HEIGHT) / 2,
    })),
    axisLabels: fitLabels(
      bars.flatMap(({ axisLabel }, barIndex) =>
        axisLabel ? { text: axisLabel, x: getCenterX(barIndex) } : [],
      ),
      width,
    ),
  };
}

/** Maps a value to its y coordinate. The scale always includes zero. */
function createVerticalScale(
  values: readonly number[],
  hasValueLabels: boolean,
): (value: number) => number {
  const minimum = Math.min(0, ...values);
  const span = Math.max(0, ...values) - minimum || 1;
  const bottom =
    BAR_CHART_HEIGHT -
    AXIS_LABEL_HEIGHT -
    (hasValueLabels && minimum < 0 ? VALUE_LABEL_HEIGHT : 0);
  return (value) =>
    bottom - ((value - minimum) / span) * (bottom - VALUE_LABEL_HEIGHT);
}
