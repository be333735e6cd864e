import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import type { TrackerColor } from "@/api/types";
import { RADII, SPACING } from "@/constants/theme";
import { getTrackerPalette } from "@/constants/trackerColors";
import { IsOnCardContext } from "@/hooks/useControlFill";
import { useTheme } from "@/hooks/useTheme";

interface CardProps extends ViewProps {
  /** Tints the card in a tracker's color. */
  color?: TrackerColor;
}

export function Card({
  color,
  style,
  children,
  ...viewProps
}: CardProps): ReactNode {
  const { colors, scheme } = useTheme();
  const backgroundColor = color
    ? getTrackerPalette(color, scheme).surface
    : colors.surface;
  return (
    <View style={[styles.card, { backgroundColor }, style]} {...viewProps}>
      <IsOnCardContext value>{children}</IsOnCardContext>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADII.card },
});
