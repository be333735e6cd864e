import PlusIcon from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppPressable } from "@/components/AppPressable";
import { RADII, SIZES, SPACING } from "@/constants/theme";
import { useBottomInset } from "@/hooks/useBottomInset";
import { useTheme } from "@/hooks/useTheme";

interface FloatingButtonProps {
  label: string;
  onPress: () => void;
}

/** The screen's "+" button. */
export function FloatingButton({
  label,
  onPress,
}: FloatingButtonProps): ReactNode {
  const { colors } = useTheme();
  const bottom = useBottomInset() + SPACING.lg;
  return (
    <AppPressable
      label={label}
      onPress={onPress}
      style={[styles.button, { bottom, backgroundColor: colors.primary }]}
    >
      <PlusIcon size={28} color={colors.onPrimary} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: "absolute",
    right: SPACING.lg,
    width: SIZES.floatingButton,
    height: SIZES.floatingButton,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    boxShadow: "0 6px 16px rgba(0, 0, 0, 0.25)",
  },
});
