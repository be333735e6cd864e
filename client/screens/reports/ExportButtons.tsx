import ShareIcon from "lucide-react-native/icons/share";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { SPACING } from "@/constants/theme";
import { useFormatter } from "@/hooks/useFormatter";
import { useTheme } from "@/hooks/useTheme";
import type { ReportRow, ReportScope } from "@/lib/reports/reportRows";
import { useReportExport } from "@/screens/reports/useReportExport";

interface ExportButtonsProps {
  rows: readonly ReportRow[];
  scope: ReportScope;
}

/** About 300 pages, all of which the phone's web view lays out in memory. */
const PDF_MAX_ROW_COUNT = 10_000;

export function ExportButtons({ rows, scope }: ExportButtonsProps): ReactNode {
  const { t } = useTranslation(["reports", "common"]);
  const { colors } = useTheme();
  const { formatNumber } = useFormatter();
  const { isExporting, startExport, cancelExport } = useReportExport(
    rows,
    scope,
  );
  const isTooLongForPdf = rows.length > PDF_MAX_ROW_COUNT;

  if (isExporting) {
    return (
      <View style={styles.row}>
        <ActivityIndicator color={colors.primary} />
        <AppText role="status" variant="smallLabel" style={styles.status}>
          {t("export.creating")}
        </AppText>
        <Button
          variant="text"
          label={t("common:cancel")}
          onPress={cancelExport}
        />
      </View>
    );
  }

  return (
    <>
      {isTooLongForPdf && (
        <AppText variant="secondary" color="textSecondary" align="center">
          {t("export.tooLongForPdf", {
            maxCount: formatNumber(PDF_MAX_ROW_COUNT),
          })}
        </AppText>
      )}
      <View style={styles.row}>
        <Button
          variant="outline"
          icon={ShareIcon}
          label={t("export.csv")}
          accessibilityLabel={t("export.shareCsv")}
          onPress={() => void startExport("csv")}
          style={styles.button}
        />
        <Button
          icon={ShareIcon}
          label={t("export.pdf")}
          accessibilityLabel={t("export.sharePdf")}
          disabled={isTooLongForPdf}
          onPress={() => void startExport("pdf")}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: SPACING.sm,
  },
  status: { flex: 1 },
  button: { flexGrow: 1 },
});
