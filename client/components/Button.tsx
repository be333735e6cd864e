import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from "react-native";

import { AppPressable } from "@/components/AppPressable";
import { AppText } from "@/components/AppText";
import { type ColorName, RADII, SIZES, SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: "filled" | "outline" | "text" | "danger" | "dangerText";
  size?: "regular" | "small";
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  /** For a `label` that is ambiguous without its surroundings. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const VARIANT_COLORS: Record<
  NonNullable<ButtonProps["variant"]>,
  { content: ColorName; fill?: ColorName; border?: ColorName }
> = {
  filled: { content: "onPrimary", fill: "primary" },
  outline: { content: "primary", border: "primary" },
  text: { content: "primary" },
  danger: { content: "background", fill: "danger" },
  dangerText: { content: "danger" },
};

export function Button({
  label,
  onPress,
  variant = "filled",
  size = "regular",
  icon: Icon,
  busy = false,
  disabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { content, fill, border } = VARIANT_COLORS[variant];
  const isSmall = size === "small";
  return (
    <AppPressable
      label={accessibilityLabel}
      onPress={onPress}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.target, style]}
    >
      <View
        style={[
          styles.pill,
          styles[size],
          fill && { backgroundColor: colors[fill] },
          border && { borderWidth: 2, borderColor: colors[border] },
        ]}
      >
        <View style={[styles.content, busy && styles.hidden]}>
          {Icon && <Icon size={isSmall ? 16 : 20} color={colors[content]} />}
          <AppText
            variant={isSmall ? "smallLabel" : "button"}
            color={content}
            align="center"
            style={styles.label}
          >
            {label}
          </AppText>
        </View>
        {busy && (
          <ActivityIndicator
            color={colors[content]}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: "center" },
  pill: { justifyContent: "center", borderRadius: RADII.pill },
  regular: {
    minHeight: SIZES.button,
    paddingHorizontal: SPACING.xxl,
    paddingVertical: SPACING.sm,
  },
  small: {
    minHeight: 36,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  content: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
  },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
});
