import ChevronDownIcon from "lucide-react-native/icons/chevron-down";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppPressable } from "@/components/AppPressable";
import { AppText } from "@/components/AppText";
import { MAX_HEADER_FONT_SCALE, SIZES, SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

interface TabHeaderProps {
  title: string;
  /** Makes the title a button with a chevron. */
  titleAction?: { label: string; onPress: () => void };
  trailing?: ReactNode;
}

export function TabHeader({
  title,
  titleAction,
  trailing,
}: TabHeaderProps): ReactNode {
  const { colors } = useTheme();
  const heading = (
    <AppText
      role="heading"
      variant="title"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
      style={styles.heading}
    >
      {title}
    </AppText>
  );
  return (
    <View style={styles.header}>
      {titleAction ? (
        <AppPressable
          label={titleAction.label}
          onPress={titleAction.onPress}
          style={[styles.row, styles.heading]}
        >
          {heading}
          <View>
            <ChevronDownIcon size={20} color={colors.text} />
          </View>
        </AppPressable>
      ) : (
        heading
      )}
      <View style={styles.row}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.md,
    minHeight: SIZES.header,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  row: { flexDirection: "row", alignItems: "center", gap: 6 },
  heading: { flexShrink: 1 },
});
