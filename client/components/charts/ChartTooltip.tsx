import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { MAX_CHART_SCALE } from "@/components/charts/useChartScale";
import { RADII, SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

interface ChartTooltipProps {
  text: string;
  /** From 0 at the chart's left edge to 1 at its right edge. */
  position: number;
}

export function ChartTooltip({ text, position }: ChartTooltipProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <View style={{ flexGrow: position }} />
      <View style={[styles.bubble, { backgroundColor: colors.text }]}>
        <AppText
          variant="caption"
          color="background"
          maxFontSizeMultiplier={MAX_CHART_SCALE}
        >
          {text}
        </AppText>
      </View>
      <View style={{ flexGrow: 1 - position }} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: "absolute",
    top: -SPACING.xs,
    left: 0,
    right: 0,
    flexDirection: "row",
    pointerEvents: "none",
  },
  bubble: {
    flexShrink: 1,
    borderRadius: RADII.input,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
});
