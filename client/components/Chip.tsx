import type { LucideIcon } from "lucide-react-native";
import ChevronDownIcon from "lucide-react-native/icons/chevron-down";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppPressable } from "@/components/AppPressable";
import { AppText } from "@/components/AppText";
import { RADII, SPACING } from "@/constants/theme";
import { useControlFill } from "@/hooks/useControlFill";
import { useTheme } from "@/hooks/useTheme";

interface ChipProps {
  label: string;
  onPress: () => void;
  /** `radio` for one choice among several, `checkbox` for any number of them. */
  role?: "button" | "radio" | "checkbox";
  selected?: boolean;
  icon?: LucideIcon;
  /** Shows only the icon. */
  isLabelHidden?: boolean;
  /** Shows a chevron, for a chip that opens a picker. */
  hasMenu?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  role = "button",
  selected,
  icon: Icon,
  isLabelHidden = false,
  hasMenu = false,
  disabled,
  accessibilityLabel = label,
}: ChipProps): ReactNode {
  const { colors } = useTheme();
  const fill = useControlFill();
  const contentColor = selected ? "onPrimary" : "text";
  const stateProps =
    role === "button"
      ? { "aria-selected": selected }
      : { "aria-checked": selected ?? false };
  return (
    <AppPressable
      role={role}
      label={accessibilityLabel}
      onPress={onPress}
      disabled={disabled}
      style={styles.target}
      {...stateProps}
    >
      <View
        style={[
          styles.pill,
          { backgroundColor: selected ? colors.primary : fill },
        ]}
      >
        {Icon && <Icon size={16} color={colors[contentColor]} />}
        {!isLabelHidden && (
          <AppText
            variant="smallLabel"
            color={contentColor}
            numberOfLines={1}
            style={styles.label}
          >
            {label}
          </AppText>
        )}
        {hasMenu && (
          <ChevronDownIcon
            size={14}
            strokeWidth={2.5}
            color={colors[contentColor]}
            style={styles.chevron}
          />
        )}
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: "center", maxWidth: "100%" },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    minHeight: 36,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
  },
  label: { flexShrink: 1 },
  chevron: { marginLeft: -2, marginRight: -SPACING.xs },
});
