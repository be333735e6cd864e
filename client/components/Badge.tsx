import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { RADII, SPACING, type Tone, TONE_COLORS } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Badge({
  label,
  tone = "neutral",
  icon: Icon,
}: BadgeProps): ReactNode {
  const { colors } = useTheme();
  const { content, fill } = TONE_COLORS[tone];
  return (
    <View style={styles.container}>
      <View style={[styles.badge, { backgroundColor: colors[fill] }]}>
        {Icon && <Icon size={12} color={colors[content]} />}
        <AppText variant="caption" color={content} style={styles.label}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the badge at its own width in a stretching column.
  container: { flexDirection: "row", flexShrink: 1 },
  badge: {
    flexDirection: "row",
    flexShrink: 1,
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADII.pill,
  },
  label: { flexShrink: 1 },
});
