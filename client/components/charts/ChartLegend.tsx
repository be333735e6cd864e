import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { SPACING } from "@/constants/theme";

interface ChartLegendProps {
  items: readonly { label: string; color: string; opacity?: number }[];
}

export function ChartLegend({ items }: ChartLegendProps): ReactNode {
  return (
    <View style={styles.legend}>
      {items.map(({ label, color, opacity }, index) => (
        <View key={index} style={styles.item}>
          <View style={[styles.swatch, { backgroundColor: color, opacity }]} />
          <AppText
            variant="secondary"
            color="textSecondary"
            style={styles.label}
          >
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
  },
  item: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    maxWidth: "100%",
  },
  swatch: { width: 10, height: 10, borderRadius: 3 },
  label: { flexShrink: 1 },
});
