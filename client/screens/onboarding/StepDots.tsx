import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { RADII, SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

const STEP_NAMES = ["signIn", "name", "nest"] as const;

export type StepName = (typeof STEP_NAMES)[number];

interface StepDotsProps {
  step: StepName;
}

export function StepDots({ step }: StepDotsProps): ReactNode {
  const { t } = useTranslation("onboarding");
  const { colors } = useTheme();
  const currentIndex = STEP_NAMES.indexOf(step);
  return (
    <View
      accessible
      role="img"
      aria-label={t("step", {
        step: currentIndex + 1,
        stepCount: STEP_NAMES.length,
      })}
      style={styles.row}
    >
      {STEP_NAMES.map((name, index) => (
        <View
          key={name}
          style={[
            styles.dot,
            index === currentIndex && styles.currentDot,
            {
              backgroundColor:
                index <= currentIndex ? colors.primary : colors.border,
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.sm },
  dot: { width: 10, height: 10, borderRadius: RADII.pill },
  currentDot: { width: 28 },
});
