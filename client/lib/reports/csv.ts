import Papa from "papaparse";

import type { Entry } from "@/api/types";
import type { ReportRow } from "@/lib/reports/reportRows";
import { serializeClockTime } from "@/lib/time/clockTime";
import { MINUTE_MS } from "@/lib/time/durations";
import { getUtcOffset } from "@/lib/time/utcOffset";

const HEADER = ["date", "tracker", "subject", "value", "note", "author"];
const BYTE_ORDER_MARK = "\uFEFF";
const CHUNK_ROW_COUNT = 250;
const LINE_BREAK = "\r\n";
/** Also matches text that already looks escaped, so that removing one apostrophe always restores the original. */
const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

type CsvRecord = (string | number)[];

/** Serializes `rows` as RFC 4180 with a byte order mark, which Excel needs to read UTF-8. */
export function buildCsv(rows: readonly ReportRow[], timeZone: string): string {
  const sortedRows = [...rows].sort((first, second) =>
    compareRows(first, second, timeZone),
  );
  const chunks = [BYTE_ORDER_MARK, serializeRecords([HEADER])];
  for (let index = 0; index < sortedRows.length; index += CHUNK_ROW_COUNT) {
    const chunkRows = sortedRows.slice(index, index + CHUNK_ROW_COUNT);
    chunks.push(
      serializeRecords(chunkRows.map((row) => buildRecord(row, timeZone))),
    );
  }
  return chunks.join("");
}

function serializeRecords(records: CsvRecord[]): string {
  const content = Papa.unparse(records, {
    escapeFormulae: FORMULA_PATTERN,
    newline: LINE_BREAK,
  });
  // Unlike +, join copies into a flat string, which frees the many small ones that unparse concatenated.
  return [content, LINE_BREAK].join("");
}

function buildRecord(
  { time, entry, tracker, subjectName }: ReportRow,
  timeZone: string,
): CsvRecord {
  return [
    formatTimestamp(time, timeZone),
    tracker.unit ? `${tracker.name} (${tracker.unit})` : tracker.name,
    subjectName,
    getValue(entry),
    entry.note ?? "",
    entry.authorName,
  ];
}

/** Orders rows of the same second by content, not by id, so that an imported export exports identically. */
function compareRows(
  first: ReportRow,
  second: ReportRow,
  timeZone: string,
): number {
  const differenceSeconds =
    Math.floor(first.time / 1000) - Math.floor(second.time / 1000);
  if (differenceSeconds !== 0) return differenceSeconds;
  const firstKey = buildRecord(first, timeZone).join();
  const secondKey = buildRecord(second, timeZone).join();
  if (firstKey === secondKey) return 0;
  return firstKey < secondKey ? -1 : 1;
}

function getValue(entry: Entry): string | number {
  if (entry.valueBool !== null) return entry.valueBool ? "yes" : "no";
  return entry.valueNumber ?? entry.valueText ?? "";
}

/** Formats `time` as `2026-03-31T23:30:00-04:00`. */
function formatTimestamp(time: number, timeZone: string): string {
  const offsetMinutes = Math.round(getUtcOffset(time, timeZone) / MINUTE_MS);
  const clockTime = new Date(time + offsetMinutes * MINUTE_MS)
    .toISOString()
    .slice(0, 19);
  const sign = offsetMinutes < 0 ? "-" : "+";
  return `${clockTime}${sign}${serializeClockTime(Math.abs(offsetMinutes))}`;
}
