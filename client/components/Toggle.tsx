import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  withSpring,
} from "react-native-reanimated";

import { AppPressable } from "@/components/AppPressable";
import { RADII, SPRING } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

const THUMB_TRAVEL = 20;

export function Toggle({
  label,
  value,
  onChange,
  disabled,
}: ToggleProps): ReactNode {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withSpring(value ? THUMB_TRAVEL : 0, SPRING) },
      { scale: withSpring(value ? 1 : 0.75, SPRING) },
    ],
  }));
  return (
    <AppPressable
      role="switch"
      label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <View
        style={[
          styles.track,
          { backgroundColor: value ? colors.primary : colors.border },
        ]}
      >
        <Animated.View
          style={[
            styles.thumb,
            {
              backgroundColor: value ? colors.background : colors.textSecondary,
            },
            thumbStyle,
          ]}
        />
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: "center" },
  track: { width: 50, padding: 3, borderRadius: RADII.pill },
  thumb: { width: 24, height: 24, borderRadius: RADII.pill },
});
