import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { TrackerColor } from "@/api/types";
import { AppText } from "@/components/AppText";
import { SPACING } from "@/constants/theme";
import { useTrackerPalette } from "@/hooks/useTheme";
import { HEATMAP_MAX_LEVEL } from "@/lib/insights/heatmap";

interface HeatmapLegendProps {
  color: TrackerColor;
  lessLabel: string;
  moreLabel: string;
}

const OPACITIES = Array.from(
  { length: HEATMAP_MAX_LEVEL },
  (_, index) => (index + 1) / HEATMAP_MAX_LEVEL,
);

export function HeatmapLegend({
  color,
  lessLabel,
  moreLabel,
}: HeatmapLegendProps): ReactNode {
  const palette = useTrackerPalette(color);
  return (
    <View aria-hidden style={styles.legend}>
      <AppText variant="footnote" color="textSecondary">
        {lessLabel}
      </AppText>
      {OPACITIES.map((opacity) => (
        <View
          key={opacity}
          style={[styles.swatch, { backgroundColor: palette.solid, opacity }]}
        />
      ))}
      <AppText variant="footnote" color="textSecondary">
        {moreLabel}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: SPACING.xs,
    marginTop: -SPACING.xs,
  },
  swatch: { width: 12, height: 12, borderRadius: 3 },
});
