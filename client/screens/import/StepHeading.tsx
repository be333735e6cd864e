import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { ProgressBar } from "@/components/ProgressBar";
import { SPACING } from "@/constants/theme";

interface StepHeadingProps {
  /** From 1. */
  step: number;
  title: string;
  message: string;
}

const STEP_COUNT = 3;

export function StepHeading({
  step,
  title,
  message,
}: StepHeadingProps): ReactNode {
  const { t } = useTranslation("import");
  return (
    <View style={styles.heading}>
      <ProgressBar
        label={t("step", { step, stepCount: STEP_COUNT })}
        progress={step / STEP_COUNT}
      />
      <AppText role="heading" variant="title" style={styles.title}>
        {title}
      </AppText>
      <AppText color="textSecondary">{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.xs },
  title: { marginTop: SPACING.md },
});
