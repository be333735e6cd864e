import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, type TextStyle } from "react-native";

import { AppText } from "@/components/AppText";

interface SectionLabelProps {
  style?: StyleProp<TextStyle>;
  children: string;
}

export function SectionLabel({
  style,
  children,
}: SectionLabelProps): ReactNode {
  return (
    <AppText
      role="heading"
      variant="caption"
      color="textSecondary"
      style={[styles.label, style]}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { textTransform: "uppercase", letterSpacing: 0.4 },
});
