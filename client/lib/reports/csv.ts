import Papa from "papaparse";

import type { Entry } from "@/api/types";
import { MINUTE_MS } from "@/lib/time/durations";
import { getUtcOffset } from "@/lib/time/utcOffset";

import type { ReportRow } from "./reportRows";

const HEADER = ["date", "tracker", "subject", "value", "note", "author"];
const BYTE_ORDER_MARK = "\uFEFF";
const LINE_BREAK = "\r\n";
/** Also matches text that already looks escaped, so that removing one apostrophe always restores the original. */
const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

type CsvRecord = [date: string, ...fields: (string | number)[]];

/** Serializes `rows` as RFC 4180 with a byte order mark, which Excel needs to read UTF-8. */
export function buildCsv(rows: readonly ReportRow[], timeZone: string): string {
  const records = rows
    .map((row) => ({
      epochSeconds: Math.floor(row.time / 1000),
      record: buildRecord(row, timeZone),
    }))
    .sort(
      (first, second) =>
        first.epochSeconds - second.epochSeconds ||
        compareRecords(first.record, second.record),
    )
    .map(({ record }) => record);
  const content = Papa.unparse([HEADER, ...records], {
    escapeFormulae: FORMULA_PATTERN,
    newline: LINE_BREAK,
  });
  return BYTE_ORDER_MARK + content + LINE_BREAK;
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

/** Orders simultaneous records by content, not by id, so that an imported export exports identically. */
function compareRecords(first: CsvRecord, second: CsvRecord): number {
  const firstKey = first.join();
  const secondKey = second.join();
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
  const hours = String(Math.floor(Math.abs(offsetMinutes) / 60)).padStart(
    2,
    "0",
  );
  const minutes = String(Math.abs(offsetMinutes) % 60).padStart(2, "0");
  return `${clockTime}${offsetMinutes < 0 ? "-" : "+"}${hours}:${minutes}`;
}
