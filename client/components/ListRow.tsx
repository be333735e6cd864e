import type { LucideIcon } from "lucide-react-native";
import ChevronRightIcon from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppPressable } from "@/components/AppPressable";
import { AppText } from "@/components/AppText";
import { SelectionMark } from "@/components/SelectionMark";
import { SPACING } from "@/constants/theme";
import { useIsCompact } from "@/hooks/useIsCompact";
import { useTheme } from "@/hooks/useTheme";
import { joinLabels } from "@/lib/joinLabels";

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** A short text at the end of the row, such as a count. */
  value?: string;
  icon?: LucideIcon;
  /** An avatar or tracker icon, instead of `icon`. Very large text takes its space. */
  leading?: ReactNode;
  badge?: ReactNode;
  /** Controls at the end of the row. They are outside its touch target. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** With `radio` or `checkbox`, the row shows `selected` as a mark. */
  role?: "button" | "radio" | "checkbox";
  selected?: boolean;
  /** By default, a plain button row has one. */
  hasChevron?: boolean;
  destructive?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
}

const MIN_LEADING_WIDTH = 240;

export function ListRow({
  title,
  subtitle,
  value,
  icon: Icon,
  leading,
  badge,
  trailing,
  onPress,
  role = "button",
  selected = false,
  destructive = false,
  hasChevron = role === "button" && !destructive && !trailing,
  disabled,
  accessibilityLabel,
}: ListRowProps): ReactNode {
  const { colors } = useTheme();
  const hasVeryLargeText = useIsCompact(MIN_LEADING_WIDTH);
  const content = (
    <>
      {Icon && (
        <Icon size={22} color={destructive ? colors.danger : colors.primary} />
      )}
      {!hasVeryLargeText && leading}
      <View style={styles.columns}>
        <View style={styles.text}>
          <AppText variant="label" color={destructive ? "danger" : "text"}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="secondary" color="textSecondary">
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {value ? (
          <AppText
            variant="secondary"
            color="textSecondary"
            style={styles.value}
          >
            {value}
          </AppText>
        ) : null}
        {badge}
      </View>
      {role !== "button" && <SelectionMark shape={role} selected={selected} />}
      {onPress && hasChevron && (
        <ChevronRightIcon size={20} color={colors.textSecondary} />
      )}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <AppPressable
          role={role}
          label={accessibilityLabel ?? joinLabels(title, subtitle, value)}
          aria-checked={role === "button" ? undefined : selected}
          onPress={onPress}
          disabled={disabled}
          style={styles.content}
        >
          {content}
        </AppPressable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    minHeight: 48,
    paddingVertical: 11,
  },
  columns: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  text: { flexGrow: 1, flexShrink: 1 },
  value: { flexShrink: 1 },
});
