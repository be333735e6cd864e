import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

interface ForecastNoticeProps {
  icon: LucideIcon;
  title: string;
  message: string;
  badge?: ReactNode;
}

export function ForecastNotice({
  icon: Icon,
  title,
  message,
  badge,
}: ForecastNoticeProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <Icon size={20} color={colors.textSecondary} />
      <View style={styles.text}>
        <View style={styles.heading}>
          <AppText variant="smallLabel">{title}</AppText>
          {badge}
        </View>
        <AppText variant="secondary" color="textSecondary">
          {message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.sm,
  },
  text: { flex: 1 },
});
