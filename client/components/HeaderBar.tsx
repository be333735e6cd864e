import type { ReactNode, Ref } from "react";
import { StyleSheet, type Text, View } from "react-native";

import { AppText } from "@/components/AppText";
import { MAX_HEADER_FONT_SCALE, SIZES, SPACING } from "@/constants/theme";

interface HeaderBarProps {
  title?: string;
  titleRef?: Ref<Text>;
  leading: ReactNode;
  trailing?: ReactNode;
}

/** Centers `title` on the screen for as long as it fits between `leading` and `trailing`. */
export function HeaderBar({
  title,
  titleRef,
  leading,
  trailing,
}: HeaderBarProps): ReactNode {
  return (
    <View style={styles.header}>
      <View style={styles.side}>{leading}</View>
      {title ? (
        <AppText
          ref={titleRef}
          accessible
          role="heading"
          variant="label"
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
      ) : null}
      <View style={[styles.side, styles.trailing]}>
        {trailing || <View style={styles.counterweight} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    minHeight: SIZES.header,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  side: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    minWidth: 72,
  },
  trailing: { justifyContent: "flex-end" },
  counterweight: { width: SIZES.touchTarget },
  title: { flexShrink: 1 },
});
