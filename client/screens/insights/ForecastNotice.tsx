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
  trailing?: ReactNode;
}

export function ForecastNotice({
  icon: Icon,
  title,
  message,
  trailing,
}: ForecastNoticeProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <Icon size={20} color={colors.textSecondary} />
      <View style={styles.text}>
        <AppText variant="smallLabel">{title}</AppText>
        <AppText variant="secondary" color="textSecondary">
          {message}
        </AppText>
      </View>
      {trailing ? <View>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  text: { flex: 1 },
});
