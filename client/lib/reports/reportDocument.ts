import type { TFunction } from "i18next";

import type { Tracker } from "@/api/types";
import type { Formatter } from "@/lib/format/createFormatter";
import { formatTrackerTitle } from "@/lib/formatTrackerTitle";
import { summarizeIntervals } from "@/lib/insights/intervals";
import { getDefaultMetric } from "@/lib/insights/metrics";
import { computeTotals } from "@/lib/insights/totals";
import type { PrintTable } from "@/lib/reports/pagination";
import type { ReportDocument } from "@/lib/reports/reportHtml";
import type { ReportRow, ReportScope } from "@/lib/reports/reportRows";

interface DocumentContext {
  nestName: string;
  scope: ReportScope;
  now: number;
  language: string;
  formatter: Formatter;
  t: TFunction<["reports", "common"]>;
}

/** Words `rows` (oldest first) as the PDF's title, summary table and entry table. */
export function buildReportDocument(
  rows: readonly ReportRow[],
  context: DocumentContext,
): ReportDocument {
  const { nestName, scope, now, language, formatter, t } = context;
  return {
    language,
    brand: t("common:appName"),
    title: nestName,
    subtitles: [
      t("document.period", {
        firstDay: formatter.formatDay(scope.range.firstDay),
        lastDay: formatter.formatDay(scope.range.lastDay),
      }),
      t("document.timeZone", {
        timeZone: scope.timeZone.replaceAll("_", " "),
        date: formatter.formatDate(now),
      }),
    ],
    tables: [buildSummaryTable(rows, context), buildEntryTable(rows, context)],
    formatFooter: (pageNumber, pageCount) =>
      t("document.footer", { nestName, pageNumber, pageCount }),
  };
}

function buildSummaryTable(
  rows: readonly ReportRow[],
  context: DocumentContext,
): PrintTable {
  const { scope, formatter, t } = context;
  const subjectsById = new Map(
    scope.subjects.map((subject) => [subject.id, subject]),
  );
  return {
    heading: t("document.summary"),
    columns: [
      { title: t("columns.tracker"), width: 170 },
      { title: t("columns.entryCount"), width: 65 },
      { title: t("columns.values"), width: 215 },
      { title: t("columns.meanInterval"), width: 100 },
      { title: t("columns.longestGap"), width: 100 },
    ],
    trackerColumnIndex: 0,
    rows: scope.trackers.flatMap((tracker) => {
      const trackerRows = rows.filter((row) => row.tracker.id === tracker.id);
      if (tracker.archived && trackerRows.length === 0) return [];
      const intervals = summarizeIntervals(trackerRows.map((row) => row.time));
      const cells = [
        formatTrackerTitle(tracker, subjectsById),
        formatter.formatNumber(trackerRows.length),
        describeValues(tracker, trackerRows, context),
        intervals ? formatter.formatDuration(intervals.meanIntervalMs) : "",
        intervals ? formatter.formatDuration(intervals.longestGapMs) : "",
      ];
      return { color: tracker.color, cells };
    }),
  };
}

function describeValues(
  tracker: Tracker,
  rows: readonly ReportRow[],
  { formatter: { formatNumber }, t }: DocumentContext,
): string {
  const { yesCount, noCount, sum, average, minimum, maximum } = computeTotals(
    rows.map((row) => row.entry),
  );
  if (yesCount + noCount > 0) {
    return t("document.yesAndNo", {
      yesCount: formatNumber(yesCount),
      noCount: formatNumber(noCount),
    });
  }
  if (average === null || minimum === null || maximum === null) return "";
  const formatValue = (value: number): string =>
    formatNumber(value, tracker.unit);
  return [
    ...(getDefaultMetric(tracker) === "sum"
      ? [t("document.total", { value: formatValue(sum) })]
      : []),
    t("document.average", { value: formatValue(average) }),
    t("document.extremes", {
      minimum: formatValue(minimum),
      maximum: formatValue(maximum),
    }),
  ].join("\n");
}

function buildEntryTable(
  rows: readonly ReportRow[],
  { formatter, t }: DocumentContext,
): PrintTable {
  const doneLabel = t("done");
  return {
    heading: t("document.entries"),
    columns: [
      { title: t("columns.date"), width: 90 },
      { title: t("columns.time"), width: 72 },
      { title: t("columns.tracker"), width: 100 },
      { title: t("columns.subject"), width: 68 },
      { title: t("columns.value"), width: 95 },
      { title: t("columns.note"), width: 145 },
      { title: t("columns.author"), width: 80 },
    ],
    trackerColumnIndex: 2,
    rows: rows.map(({ time, entry, tracker, subjectName }) => ({
      color: tracker.color,
      cells: [
        formatter.formatDate(time),
        formatter.formatClockTime(time),
        tracker.name,
        subjectName,
        formatter.formatEntryValue(entry, tracker.unit) ?? doneLabel,
        entry.note ?? "",
        formatter.formatAuthorName(entry.authorName),
      ],
    })),
  };
}
