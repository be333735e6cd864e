import type { DayRange } from "@/lib/time/dayRange";
import { formatIsoDay } from "@/lib/time/zonedDays";

/** Keeps only letters and digits of `nestName`, so the result is valid in any file system and in a file URI. */
export function buildReportFileName(
  nestName: string,
  range: DayRange,
  extension: "csv" | "pdf",
): string {
  const words = nestName.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  const prefix = ["Tended", ...words].join("-");
  return `${prefix}_${formatIsoDay(range.firstDay)}_${formatIsoDay(range.lastDay)}.${extension}`;
}
