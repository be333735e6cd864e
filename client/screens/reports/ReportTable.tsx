import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { SPACING } from "@/constants/theme";
import { useFormatter } from "@/hooks/useFormatter";
import { useTheme, useTrackerPalette } from "@/hooks/useTheme";
import type { ReportRow } from "@/lib/reports/reportRows";
import { getZonedDay } from "@/lib/time/zonedDays";

interface ReportTableProps {
  rows: readonly ReportRow[];
}

const COLUMNS = ["date", "tracker", "value"] as const;

export function ReportTable({ rows }: ReportTableProps): ReactNode {
  const { t } = useTranslation("reports");
  return (
    <Card style={styles.table}>
      <View style={styles.cells}>
        {COLUMNS.map((column) => (
          <AppText
            key={column}
            variant="caption"
            color="textSecondary"
            align={column === "value" ? "right" : "left"}
            style={styles[column]}
          >
            {t(`columns.${column}`)}
          </AppText>
        ))}
      </View>
      {rows.map((row) => (
        <TableRow key={row.entry.id} {...row} />
      ))}
    </Card>
  );
}

function TableRow({ time, entry, tracker, subjectName }: ReportRow): ReactNode {
  const { t } = useTranslation("reports");
  const { colors } = useTheme();
  const palette = useTrackerPalette(tracker.color);
  const {
    formatAuthorName,
    formatClockTime,
    formatDay,
    formatEntryValue,
    timeZone,
  } = useFormatter();
  return (
    <View accessible style={[styles.row, { borderColor: colors.border }]}>
      <View style={styles.cells}>
        <View style={styles.date}>
          <AppText variant="secondary">
            {formatDay(getZonedDay(time, timeZone), "monthDay")}
          </AppText>
          <AppText variant="footnote" color="textSecondary">
            {formatClockTime(time)}
          </AppText>
        </View>
        <View style={styles.tracker}>
          <AppText variant="smallLabel" numberOfLines={2}>
            {tracker.name}
          </AppText>
          <AppText variant="footnote" color="textSecondary" numberOfLines={1}>
            {subjectName}
          </AppText>
        </View>
        <View style={styles.value}>
          <AppText
            variant="smallLabel"
            align="right"
            numberOfLines={2}
            style={{ color: palette.solid }}
          >
            {formatEntryValue(entry, tracker.unit) ?? t("done")}
          </AppText>
          <AppText
            variant="footnote"
            color="textSecondary"
            align="right"
            numberOfLines={1}
          >
            {formatAuthorName(entry.authorName)}
          </AppText>
        </View>
      </View>
      {entry.note ? (
        <AppText variant="footnote" color="textSecondary" numberOfLines={2}>
          {entry.note}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: SPACING.sm },
  row: { gap: SPACING.xs, paddingTop: SPACING.sm, borderTopWidth: 1 },
  cells: { flexDirection: "row", gap: SPACING.sm },
  date: { flex: 3 },
  tracker: { flex: 4 },
  value: { flex: 4 },
});
