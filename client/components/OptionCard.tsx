import type { LucideIcon } from "lucide-react-native";
import ChevronRightIcon from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppPressable } from "@/components/AppPressable";
import { AppText } from "@/components/AppText";
import { IconCircle } from "@/components/IconCircle";
import { SelectionMark } from "@/components/SelectionMark";
import { RADII, SPACING } from "@/constants/theme";
import { useControlFill } from "@/hooks/useControlFill";
import { useTheme } from "@/hooks/useTheme";

interface OptionCardProps {
  title: string;
  description?: string;
  icon?: LucideIcon;
  badge?: ReactNode;
  /** Makes the card a radio button. Without it, the card is a button with a chevron. */
  selected?: boolean;
  onPress: () => void;
  disabled?: boolean;
}

export function OptionCard({
  title,
  description,
  icon,
  badge,
  selected,
  onPress,
  disabled,
}: OptionCardProps): ReactNode {
  const { colors } = useTheme();
  const fill = useControlFill();
  const isRadio = selected !== undefined;
  return (
    <AppPressable
      role={isRadio ? "radio" : "button"}
      label={title}
      accessibilityHint={description}
      aria-checked={selected}
      onPress={onPress}
      disabled={disabled}
      style={[
        styles.card,
        {
          backgroundColor: fill,
          borderColor: selected ? colors.primary : fill,
        },
      ]}
    >
      {icon && <IconCircle icon={icon} />}
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <AppText variant="label">{title}</AppText>
          {badge}
        </View>
        {description ? (
          <AppText variant="secondary" color="textSecondary">
            {description}
          </AppText>
        ) : null}
      </View>
      {isRadio ? (
        <SelectionMark shape="radio" selected={selected} />
      ) : (
        <ChevronRightIcon size={20} color={colors.textSecondary} />
      )}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderWidth: 2,
    borderRadius: RADII.tile,
  },
  text: { flex: 1 },
  titleRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.sm,
  },
});
