import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { TrackerColor } from "@/api/types";
import { RADII, SIZES } from "@/constants/theme";
import { getTrackerPalette } from "@/constants/trackerColors";
import { useTheme } from "@/hooks/useTheme";

interface IconCircleProps {
  icon: LucideIcon;
  /** Without a color, the circle takes the theme's primary color. */
  color?: TrackerColor;
  size?: number;
  variant?: "tinted" | "solid";
}

export function IconCircle({
  icon: Icon,
  color,
  size = SIZES.touchTarget,
  variant = "tinted",
}: IconCircleProps): ReactNode {
  const { colors, scheme } = useTheme();
  const palette = color
    ? getTrackerPalette(color, scheme)
    : {
        solid: colors.primary,
        onSolid: colors.onPrimary,
        tint: colors.surfaceRaised,
      };
  const isSolid = variant === "solid";
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        {
          width: size,
          height: size,
          backgroundColor: isSolid ? palette.solid : palette.tint,
        },
      ]}
    >
      <Icon size={size / 2} color={isSolid ? palette.onSolid : palette.solid} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
  },
});
