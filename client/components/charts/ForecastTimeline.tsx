import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import Svg, { Circle, Line, Rect } from "react-native-svg";

import type { TrackerColor } from "@/api/types";
import { AppText } from "@/components/AppText";
import {
  MAX_CHART_SCALE,
  useChartScale,
} from "@/components/charts/useChartScale";
import { useTheme, useTrackerPalette } from "@/hooks/useTheme";
import type { Forecast } from "@/lib/forecast/forecast";

interface ForecastTimelineProps {
  /** The latest few entries, in epoch milliseconds. */
  times: readonly number[];
  now: number;
  forecast: Forecast;
  color: TrackerColor;
  estimateLabel: string;
  nowLabel: string;
}

const TRACK_HEIGHT = 32;
const CENTER_Y = TRACK_HEIGHT / 2;
const BAND_HEIGHT = 24;
const LABEL_WIDTH = 120;
/** The margins leave room for a label centred on either end. */
const MARGIN_PERCENT = 12;

export function ForecastTimeline({
  times,
  now,
  forecast,
  color,
  estimateLabel,
  nowLabel,
}: ForecastTimelineProps): ReactNode {
  const { colors } = useTheme();
  const palette = useTrackerPalette(color);
  const marginPercent = MARGIN_PERCENT * useChartScale();

  const bandStart = forecast.expectedAt - forecast.standardDeviationMs;
  const bandEnd = forecast.expectedAt + forecast.standardDeviationMs;
  const firstTime = Math.min(...times, now, bandStart);
  const span = Math.max(now, bandEnd) - firstTime || 1;
  const getPercent = (time: number): number =>
    marginPercent + ((time - firstTime) / span) * (100 - 2 * marginPercent);
  const estimateX = `${getPercent(forecast.expectedAt)}%` as const;
  const nowX = `${getPercent(now)}%` as const;

  return (
    <Animated.View entering={FadeIn}>
      <AppText
        variant="caption"
        maxFontSizeMultiplier={MAX_CHART_SCALE}
        style={[styles.label, { left: estimateX, color: palette.solid }]}
      >
        {estimateLabel}
      </AppText>
      <View aria-hidden>
        <Svg width="100%" height={TRACK_HEIGHT}>
          <Line
            x1="0%"
            x2="100%"
            y1={CENTER_Y}
            y2={CENTER_Y}
            stroke={colors.textSecondary}
            strokeOpacity={0.25}
            strokeWidth={2}
          />
          <Rect
            x={`${getPercent(bandStart)}%`}
            y={CENTER_Y - BAND_HEIGHT / 2}
            width={`${getPercent(bandEnd) - getPercent(bandStart)}%`}
            height={BAND_HEIGHT}
            rx={8}
            fill={palette.tint}
          />
          {times.map((time, index) => (
            <Circle
              key={index}
              cx={`${getPercent(time)}%`}
              cy={CENTER_Y}
              r={5.5}
              fill={palette.solid}
            />
          ))}
          <Line
            x1={nowX}
            x2={nowX}
            y1={CENTER_Y - 9}
            y2={CENTER_Y + 9}
            stroke={colors.textSecondary}
            strokeWidth={2}
          />
          <Line
            testID="estimate-marker"
            x1={estimateX}
            x2={estimateX}
            y1={0}
            y2={TRACK_HEIGHT}
            stroke={palette.solid}
            strokeWidth={2.5}
            strokeDasharray="4 3"
          />
        </Svg>
        <AppText
          variant="footnote"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_CHART_SCALE}
          style={[styles.label, { left: nowX }]}
        >
          {nowLabel}
        </AppText>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  label: {
    width: LABEL_WIDTH,
    marginLeft: -LABEL_WIDTH / 2,
    textAlign: "center",
  },
});
