import { type ReactNode, useEffect } from "react";
import type { DimensionValue } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { RADII } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

interface SkeletonProps {
  width?: DimensionValue;
  height: number;
  radius?: number;
}

const PULSE_DURATION_MS = 800;

/** A pulsing block that stands for content that is loading. */
export function Skeleton({
  width = "100%",
  height,
  radius = RADII.input,
}: SkeletonProps): ReactNode {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true),
    );
  }, [opacity]);

  return (
    <Animated.View
      style={[
        {
          width,
          height,
          borderRadius: radius,
          backgroundColor: colors.border,
        },
        pulseStyle,
      ]}
    />
  );
}
