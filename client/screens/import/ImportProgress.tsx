import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Banner } from "@/components/Banner";
import { EmptyState } from "@/components/EmptyState";
import { ProgressBar } from "@/components/ProgressBar";
import { SPACING } from "@/constants/theme";
import { useFormatter } from "@/hooks/useFormatter";
import type { CsvImport } from "@/screens/import/types";

interface ImportProgressProps {
  csvImport: CsvImport;
  /** The last poll failed. */
  isStale: boolean;
}

export function ImportProgress({
  csvImport: { writtenCount, entryCount },
  isStale,
}: ImportProgressProps): ReactNode {
  const { t } = useTranslation("import");
  const { formatNumber } = useFormatter();

  return (
    <View style={styles.container}>
      <View>
        <EmptyState
          illustration="report"
          title={t("running.title")}
          message={t("running.message")}
        />
      </View>
      <ProgressBar
        label={t("running.title")}
        progress={writtenCount / Math.max(entryCount, 1)}
      />
      <AppText variant="smallLabel" align="center">
        {t("running.progress", {
          written: formatNumber(writtenCount),
          total: formatNumber(entryCount),
        })}
      </AppText>
      {isStale && <Banner tone="warning" message={t("running.offline")} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: "center", gap: SPACING.md },
});
