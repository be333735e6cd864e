import ChevronLeftIcon from "lucide-react-native/icons/chevron-left";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { IconButton } from "@/components/IconButton";
import { Illustration, type IllustrationName } from "@/components/Illustration";
import { Screen } from "@/components/Screen";
import { SIZES, SPACING } from "@/constants/theme";
import { useIsCompact } from "@/hooks/useIsCompact";
import { type StepName, StepDots } from "@/screens/onboarding/StepDots";

interface OnboardingStepProps {
  /** Omitted when the screen is opened after onboarding. */
  step?: StepName;
  /** Omitted on a compact screen. For a step that does not open the keyboard. */
  illustration?: IllustrationName;
  title: string;
  message: string;
  onBack?: () => void;
  headerAction?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

export function OnboardingStep({
  step,
  illustration,
  title,
  message,
  onBack,
  headerAction,
  footer,
  children,
}: OnboardingStepProps): ReactNode {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const header = (
    <View style={styles.header}>
      <View style={styles.headerSide}>
        {onBack && (
          <IconButton
            icon={ChevronLeftIcon}
            label={t("back")}
            onPress={onBack}
          />
        )}
      </View>
      {step && <StepDots step={step} />}
      <View style={styles.headerSide}>{headerAction}</View>
    </View>
  );
  return (
    <Screen header={header} footer={footer}>
      {illustration && !isCompact && (
        <View style={styles.illustration}>
          <Illustration name={illustration} />
        </View>
      )}
      <View style={[styles.heading, !isCompact && styles.spacedHeading]}>
        <AppText role="heading" variant={isCompact ? "title" : "display"}>
          {title}
        </AppText>
        <AppText color="textSecondary">{message}</AppText>
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    height: SIZES.header,
    paddingHorizontal: SPACING.lg,
  },
  headerSide: { width: SIZES.touchTarget },
  illustration: { alignItems: "center", marginTop: SPACING.sm },
  heading: { gap: SPACING.sm },
  spacedHeading: { marginTop: SPACING.lg, marginBottom: SPACING.sm },
});
