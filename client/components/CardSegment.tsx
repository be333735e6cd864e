import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { RADII, SPACING } from "@/constants/theme";
import { IsOnCardContext } from "@/hooks/useControlFill";
import { useTheme } from "@/hooks/useTheme";

export type CardPosition = "only" | "first" | "middle" | "last";

interface CardSegmentProps {
  position: CardPosition;
  children: ReactNode;
}

export function getCardPosition(index: number, rowCount: number): CardPosition {
  if (rowCount === 1) {
    return "only";
  }
  if (index === 0) {
    return "first";
  }
  return index === rowCount - 1 ? "last" : "middle";
}

/** One row's part of a card, with the divider above it, so that a virtualized list can draw a card row by row. */
export function CardSegment({
  position,
  children,
}: CardSegmentProps): ReactNode {
  const { colors } = useTheme();
  const isTop = position === "only" || position === "first";
  const isBottom = position === "only" || position === "last";
  return (
    <View
      style={[
        styles.segment,
        isTop && styles.top,
        isBottom && styles.bottom,
        { backgroundColor: colors.surface },
      ]}
    >
      {!isTop && (
        <View style={[styles.divider, { backgroundColor: colors.border }]} />
      )}
      <IsOnCardContext value>{children}</IsOnCardContext>
    </View>
  );
}

const styles = StyleSheet.create({
  segment: { paddingHorizontal: SPACING.lg },
  top: {
    paddingTop: SPACING.xs,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  bottom: {
    paddingBottom: SPACING.xs,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
  divider: { height: 1 },
});
