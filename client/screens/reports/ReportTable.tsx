import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { SPACING } from "@/constants/theme";
import { useFormatter } from "@/hooks/useFormatter";
import { useIsCompact } from "@/hooks/useIsCompact";
import { useTheme, useTrackerPalette } from "@/hooks/useTheme";
import { joinCaption } from "@/lib/joinCaption";
import type { ReportRow } from "@/lib/reports/reportRows";
import { getZonedDay } from "@/lib/time/zonedDays";

interface ReportTableProps {
  rows: readonly ReportRow[];
}

const COLUMNS = ["date", "tracker", "value"] as const;
const MIN_COLUMNS_WIDTH = 300;

/** With large text the columns do not fit, so each row lists its cells one below the other. */
export function ReportTable({ rows }: ReportTableProps): ReactNode {
  const { t } = useTranslation("reports");
  const { colors } = useTheme();
  const isStacked = useIsCompact(MIN_COLUMNS_WIDTH);
  const Cells = isStacked ? StackedCells : ColumnCells;
  return (
    <Card style={styles.table}>
      {!isStacked && (
        <View aria-hidden style={styles.cells}>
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
      )}
      {rows.map((row, index) => (
        <View
          key={row.entry.id}
          accessible
          style={[
            styles.row,
            { borderColor: colors.border },
            (index > 0 || !isStacked) && styles.dividedRow,
          ]}
        >
          <Cells {...row} />
          {row.entry.note ? (
            <AppText variant="footnote" numberOfLines={2}>
              {row.entry.note}
            </AppText>
          ) : null}
        </View>
      ))}
    </Card>
  );
}

function useCellTexts({
  time,
  entry,
  tracker,
}: ReportRow): Record<"day" | "clockTime" | "value" | "author", string> {
  const { t } = useTranslation("reports");
  const formatter = useFormatter();
  return {
    day: formatter.formatDay(getZonedDay(time, formatter.timeZone), "monthDay"),
    clockTime: formatter.formatClockTime(time),
    value: formatter.formatEntryValue(entry, tracker.unit) ?? t("done"),
    author: formatter.formatAuthorName(entry.authorName),
  };
}

function ColumnCells(row: ReportRow): ReactNode {
  const { day, clockTime, value, author } = useCellTexts(row);
  const palette = useTrackerPalette(row.tracker.color);
  return (
    <View style={styles.cells}>
      <View style={styles.date}>
        <AppText variant="secondary">{day}</AppText>
        <AppText variant="footnote" color="textSecondary">
          {clockTime}
        </AppText>
      </View>
      <View style={styles.tracker}>
        <AppText variant="smallLabel" numberOfLines={2}>
          {row.tracker.name}
        </AppText>
        <AppText variant="footnote" color="textSecondary" numberOfLines={1}>
          {row.subjectName}
        </AppText>
      </View>
      <View style={styles.value}>
        <AppText
          variant="smallLabel"
          align="right"
          numberOfLines={2}
          style={{ color: palette.solid }}
        >
          {value}
        </AppText>
        <AppText
          variant="footnote"
          color="textSecondary"
          align="right"
          numberOfLines={1}
        >
          {author}
        </AppText>
      </View>
    </View>
  );
}

function StackedCells(row: ReportRow): ReactNode {
  const { day, clockTime, value, author } = useCellTexts(row);
  const palette = useTrackerPalette(row.tracker.color);
  return (
    <View>
      <AppText variant="smallLabel">
        {joinCaption(row.tracker.name, row.subjectName)}
      </AppText>
      <AppText
        variant="smallLabel"
        numberOfLines={3}
        style={{ color: palette.solid }}
      >
        {value}
      </AppText>
      <AppText variant="footnote" color="textSecondary">
        {joinCaption(day, clockTime, author)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: SPACING.sm },
  row: { gap: SPACING.xs },
  dividedRow: { paddingTop: SPACING.sm, borderTopWidth: 1 },
  cells: { flexDirection: "row", gap: SPACING.sm },
  date: { flex: 3 },
  tracker: { flex: 4 },
  value: { flex: 4 },
});
