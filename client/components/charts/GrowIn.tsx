import { type ReactNode, useEffect } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import { useChartScale } from "@/components/charts/useChartScale";

interface GrowInProps {
  /** In chart units. */
  originY: number;
  children: ReactNode;
}

const DURATION_MS = 400;

/** Scales `children` vertically from `originY` on mount. Reanimated skips the motion when the system reduces it. */
export function GrowIn({ originY, children }: GrowInProps): ReactNode {
  const chartScale = useChartScale();
  const scaleY = useSharedValue(0);
  useEffect(() => {
    scaleY.set(
      withTiming(1, {
        duration: DURATION_MS,
        easing: Easing.out(Easing.cubic),
      }),
    );
  }, [scaleY]);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ scaleY: scaleY.get() }],
  }));

  return (
    <Animated.View
      style={[
        StyleSheet.absoluteFill,
        { transformOrigin: [0, originY * chartScale, 0] },
        animatedStyle,
      ]}
    >
      {children}
    </Animated.View>
  );
}
