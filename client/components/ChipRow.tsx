import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/theme";

interface ChipRowProps {
  /** Keeps the chips on one line that scrolls to the screen's edges. Otherwise they wrap. */
  scrollable?: boolean;
  centered?: boolean;
  children: ReactNode;
}

export function ChipRow({
  scrollable = false,
  centered = false,
  children,
}: ChipRowProps): ReactNode {
  if (!scrollable) {
    return (
      <View style={[styles.wrapping, centered && styles.centered]}>
        {children}
      </View>
    );
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrapping: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.sm },
  centered: { justifyContent: "center" },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  scrollContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
