import { type DayRange, getTrailingDays } from "@/lib/time/dayRange";
import {
  type DayNumber,
  formatIsoDay,
  parseIsoDay,
} from "@/lib/time/zonedDays";

export const RANGE_PRESETS = [
  "last7Days",
  "last30Days",
  "last90Days",
  "thisMonth",
  "lastMonth",
  "last365Days",
] as const;

export type RangePreset = (typeof RANGE_PRESETS)[number];

export function getPresetRange(
  preset: RangePreset,
  today: DayNumber,
): DayRange {
  switch (preset) {
    case "last7Days":
      return getTrailingDays(today, 7);
    case "last30Days":
      return getTrailingDays(today, 30);
    case "last90Days":
      return getTrailingDays(today, 90);
    case "last365Days":
      return getTrailingDays(today, 365);
    case "thisMonth":
      return getMonthToDate(today);
    case "lastMonth":
      return getMonthToDate(getMonthToDate(today).firstDay - 1);
  }
}

function getMonthToDate(day: DayNumber): DayRange {
  return {
    firstDay: parseIsoDay(`${formatIsoDay(day).slice(0, 7)}-01`),
    lastDay: day,
  };
}
