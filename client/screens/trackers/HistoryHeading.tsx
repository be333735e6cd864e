import { useNavigation } from "@react-navigation/native";
import FileTextIcon from "lucide-react-native/icons/file-text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Chip } from "@/components/Chip";
import { SPACING } from "@/constants/theme";

interface HistoryHeadingProps {
  trackerId: string;
}

export function HistoryHeading({ trackerId }: HistoryHeadingProps): ReactNode {
  const { t } = useTranslation("trackers");
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="heading">
        {t("detail.history")}
      </AppText>
      <Chip
        icon={FileTextIcon}
        label={t("detail.report")}
        onPress={() => navigation.navigate("Reports", { trackerId })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
  },
});
