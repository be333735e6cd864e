import ListChecksIcon from "lucide-react-native/icons/list-checks";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { CardSegment } from "@/components/CardSegment";
import { SIZES, SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

interface RunHeaderRowProps {
  routineName: string | undefined;
  entryCount: number;
}

export function RunHeaderRow({
  routineName,
  entryCount,
}: RunHeaderRowProps): ReactNode {
  const { t } = useTranslation("entries");
  const { colors } = useTheme();

  return (
    <CardSegment position="first">
      <View accessible style={styles.row}>
        <View style={styles.icon}>
          <ListChecksIcon size={20} color={colors.primary} />
        </View>
        <AppText
          variant="smallLabel"
          color="primary"
          numberOfLines={1}
          style={styles.name}
        >
          {routineName ?? t("run.unnamed")}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {t("run.entryCount", { count: entryCount })}
        </AppText>
      </View>
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  icon: { width: SIZES.touchTarget, alignItems: "center" },
  name: { flex: 1 },
});
