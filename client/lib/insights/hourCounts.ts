import { getZonedMinuteOfDay } from "@/lib/time/zonedDays";

/** Returns 24 counts: how many of `times` fall in each clock hour of `timeZone`. */
export function computeHourCounts(
  times: readonly number[],
  timeZone: string,
): number[] {
  const counts = new Array<number>(24).fill(0);
  for (const time of times) {
    const hour = Math.floor(getZonedMinuteOfDay(time, timeZone) / 60);
    counts[hour] = (counts[hour] ?? 0) + 1;
  }
  return counts;
}
