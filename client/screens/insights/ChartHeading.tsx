import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { SPACING } from "@/constants/theme";

interface ChartHeadingProps {
  title: string;
  period: string;
  subtitle?: string;
}

export function ChartHeading({
  title,
  period,
  subtitle,
}: ChartHeadingProps): ReactNode {
  return (
    <View>
      <View style={styles.row}>
        <AppText role="heading" variant="label">
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {period}
        </AppText>
      </View>
      {subtitle ? (
        <AppText variant="secondary" color="textSecondary">
          {subtitle}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
  },
});
