import PlusIcon from "lucide-react-native/icons/plus";
import { type ReactNode, use } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  useAnimatedStyle,
  withSpring,
} from "react-native-reanimated";

import { AppPressable } from "@/components/AppPressable";
import { ToastClearanceContext } from "@/components/overlay/overlayContexts";
import { RADII, SIZES, SPACING, SPRING } from "@/constants/theme";
import { useBottomInset } from "@/hooks/useBottomInset";
import { useTheme } from "@/hooks/useTheme";

interface FloatingButtonProps {
  label: string;
  onPress: () => void;
}

/** The screen's "+" button. It moves up while a toast is showing. */
export function FloatingButton({
  label,
  onPress,
}: FloatingButtonProps): ReactNode {
  const { colors } = useTheme();
  const bottom = useBottomInset() + SPACING.lg;
  const toastOverlap = Math.max(0, use(ToastClearanceContext) - bottom);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withSpring(-toastOverlap, SPRING) }],
  }));
  return (
    <Animated.View style={[styles.container, { bottom }, animatedStyle]}>
      <AppPressable
        label={label}
        onPress={onPress}
        style={[styles.button, { backgroundColor: colors.primary }]}
      >
        <PlusIcon size={28} color={colors.onPrimary} />
      </AppPressable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { position: "absolute", right: SPACING.lg },
  button: {
    width: SIZES.floatingButton,
    height: SIZES.floatingButton,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    boxShadow: "0 6px 16px rgba(0, 0, 0, 0.25)",
  },
});
