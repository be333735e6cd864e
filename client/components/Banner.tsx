import type { LucideIcon } from "lucide-react-native";
import CircleAlertIcon from "lucide-react-native/icons/circle-alert";
import InfoIcon from "lucide-react-native/icons/info";
import { type ReactNode, useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";

import { AppPressable } from "@/components/AppPressable";
import { AppText } from "@/components/AppText";
import { RADII, SPACING, type Tone, TONE_COLORS } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

interface BannerProps {
  message: string;
  title?: string;
  /** A `danger` banner is an alert, which screen readers announce. */
  tone?: Tone;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
}

export function Banner({
  message,
  title,
  tone = "neutral",
  icon,
  action,
}: BannerProps): ReactNode {
  const { colors } = useTheme();
  const { content, fill } = TONE_COLORS[tone];
  const isAlert = tone === "danger";
  const Icon = icon ?? (tone === "neutral" ? InfoIcon : CircleAlertIcon);

  useEffect(() => {
    if (isAlert) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [isAlert, message]);

  return (
    <View style={[styles.banner, { backgroundColor: colors[fill] }]}>
      <Icon size={20} color={colors[content]} />
      <View style={styles.body}>
        <View accessible role={isAlert ? "alert" : undefined}>
          {title ? (
            <AppText variant="smallLabel" color={content}>
              {title}
            </AppText>
          ) : null}
          <AppText variant="secondary" color={content}>
            {message}
          </AppText>
        </View>
        {action && (
          <AppPressable
            label={action.label}
            onPress={action.onPress}
            style={styles.action}
          >
            <AppText
              variant="smallLabel"
              color={content}
              style={styles.actionLabel}
            >
              {action.label}
            </AppText>
          </AppPressable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.input,
  },
  body: { flex: 1 },
  action: {
    alignSelf: "flex-start",
    justifyContent: "center",
    marginTop: -SPACING.xs,
    marginBottom: -SPACING.md,
  },
  actionLabel: { textDecorationLine: "underline" },
});
