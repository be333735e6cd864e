import { type ReactNode, type Ref, useState } from "react";
import { StyleSheet, type Text, View } from "react-native";

import { AppText } from "@/components/AppText";
import { MAX_HEADER_FONT_SCALE, SIZES, SPACING } from "@/constants/theme";

interface HeaderBarProps {
  title?: string;
  titleRef?: Ref<Text>;
  leading: ReactNode;
  trailing?: ReactNode;
}

/** Matching a wider trailing control would leave the title too little room. */
const MAX_MATCHED_WIDTH = 72;

/** Centers `title` on the screen for as long as it fits between `leading` and `trailing`. */
export function HeaderBar({
  title,
  titleRef,
  leading,
  trailing,
}: HeaderBarProps): ReactNode {
  const [trailingWidth, setTrailingWidth] = useState(0);
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <View
          style={[
            styles.controls,
            { minWidth: Math.min(trailingWidth, MAX_MATCHED_WIDTH) },
          ]}
        >
          {leading}
        </View>
      </View>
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
        <View
          style={[styles.controls, styles.trailingControls]}
          onLayout={(event) => setTrailingWidth(event.nativeEvent.layout.width)}
        >
          {trailing}
        </View>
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
  side: { flexGrow: 1, flexDirection: "row" },
  trailing: { justifyContent: "flex-end" },
  controls: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  trailingControls: { justifyContent: "flex-end", minWidth: SIZES.touchTarget },
  title: { flexShrink: 1 },
});
