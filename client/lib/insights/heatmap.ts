import type { DayRange } from "@/lib/time/dayRange";
import { DAYS_PER_WEEK } from "@/lib/time/durations";
import { type DayNumber, getWeekday } from "@/lib/time/zonedDays";

export const HEATMAP_WEEK_COUNT = 13;
export const HEATMAP_MAX_LEVEL = 4;

/** Returns the days of the last 13 calendar weeks up to `today`. `firstWeekday` is 0 for Sunday through 6. */
export function getHeatmapRange(
  today: DayNumber,
  firstWeekday: number,
): DayRange {
  const startOfWeek =
    today -
    ((getWeekday(today) - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK);
  return {
    firstDay: startOfWeek - (HEATMAP_WEEK_COUNT - 1) * DAYS_PER_WEEK,
    lastDay: today,
  };
}

/** Returns 0 for a `count` of zero, and otherwise 1 to `HEATMAP_MAX_LEVEL` in proportion to `maxCount`. */
export function getHeatmapLevel(count: number, maxCount: number): number {
  return count === 0 ? 0 : Math.ceil((count / maxCount) * HEATMAP_MAX_LEVEL);
}
