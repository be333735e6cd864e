import type { LucideIcon } from "lucide-react-native";
import ChartSplineIcon from "lucide-react-native/icons/chart-spline";
import HouseIcon from "lucide-react-native/icons/house";
import LinkIcon from "lucide-react-native/icons/link";
import ListChecksIcon from "lucide-react-native/icons/list-checks";
import SparklesIcon from "lucide-react-native/icons/sparkles";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { CloseHeader } from "@/components/CloseHeader";
import { IconCircle } from "@/components/IconCircle";
import { Screen } from "@/components/Screen";
import { LIMITS } from "@/constants/limits";
import { SPACING } from "@/constants/theme";
import { useCloseScreen } from "@/hooks/useCloseScreen";
import { useIsCompact } from "@/hooks/useIsCompact";

interface PaywallLayoutProps {
  icon?: LucideIcon;
  title: string;
  message: string;
  footer?: ReactNode;
  /** Between the heading and the list of features. */
  children?: ReactNode;
}

const FEATURES = [
  { name: "forecasts", icon: ChartSplineIcon, color: "#2563C9" },
  { name: "routines", icon: ListChecksIcon, color: "#B24A0B" },
  { name: "guestLinks", icon: LinkIcon, color: "#8B3FC0" },
  { name: "nests", icon: HouseIcon, color: "#1E7A43" },
] as const;

export function PaywallLayout({
  icon = SparklesIcon,
  title,
  message,
  footer,
  children,
}: PaywallLayoutProps): ReactNode {
  const { t } = useTranslation("pro");
  const closeScreen = useCloseScreen();
  const isCompact = useIsCompact();

  return (
    <Screen
      header={<CloseHeader title={t("title")} onClose={closeScreen} />}
      footer={footer}
      contentStyle={styles.content}
    >
      <View style={styles.heading}>
        {!isCompact && (
          <View style={styles.icon}>
            <IconCircle icon={icon} variant="solid" size={children ? 56 : 88} />
          </View>
        )}
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        <AppText variant="secondary" color="textSecondary" align="center">
          {message}
        </AppText>
      </View>
      {children}
      <Card>
        {FEATURES.map(({ name, ...iconProps }) => (
          <View key={name} accessible style={styles.feature}>
            <IconCircle {...iconProps} size={36} />
            <View style={styles.featureText}>
              <AppText variant="smallLabel">
                {t(`features.${name}.title`, { limit: LIMITS.nestsPerProUser })}
              </AppText>
              <AppText variant="footnote" color="textSecondary">
                {t(`features.${name}.description`)}
              </AppText>
            </View>
          </View>
        ))}
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: "center" },
  heading: { alignItems: "center", gap: SPACING.sm, marginBottom: SPACING.xs },
  icon: { marginBottom: SPACING.sm },
  feature: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  featureText: { flex: 1 },
});
