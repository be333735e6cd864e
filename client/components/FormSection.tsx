import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { SPACING } from "@/constants/theme";

interface FormSectionProps {
  label: string;
  hint?: string;
  children: ReactNode;
}

/** Labels a control in the same way as `TextField` labels its input. */
export function FormSection({
  label,
  hint,
  children,
}: FormSectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <AppText variant="smallLabel">{label}</AppText>
      {children}
      {hint ? (
        <AppText variant="secondary" color="textSecondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
});
