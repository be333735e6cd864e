import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { TrackerColor } from "@/api/types";
import { ChartLegend } from "@/components/charts/ChartLegend";
import { RADII, SPACING } from "@/constants/theme";
import { useTrackerPalette } from "@/hooks/useTheme";

interface ShareBarProps {
  /** Largest first. Each label holds the name and its percentage. */
  shares: readonly { label: string; fraction: number }[];
  color: TrackerColor;
  summary: string;
}

const OPACITY_RATIO = 0.6;

export function ShareBar({ shares, color, summary }: ShareBarProps): ReactNode {
  const palette = useTrackerPalette(color);
  const items = shares.map((share, index) => ({
    ...share,
    color: palette.solid,
    opacity: OPACITY_RATIO ** index,
  }));
  return (
    <View accessible role="img" aria-label={summary} style={styles.container}>
      <View style={styles.bar}>
        {items.map(({ fraction, opacity }, index) => (
          <View
            key={index}
            style={[
              styles.segment,
              { flexGrow: fraction, backgroundColor: palette.solid, opacity },
            ]}
          />
        ))}
      </View>
      <ChartLegend items={items} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  bar: { flexDirection: "row", gap: 3, height: 10 },
  segment: { minWidth: 4, borderRadius: RADII.pill },
});
