import { type DayNumber, getZonedDayStart } from "@/lib/time/zonedDays";

/** Both days are inclusive. */
export interface DayRange {
  firstDay: DayNumber;
  lastDay: DayNumber;
}

/** Returns the `dayCount` days that end with `lastDay`. */
export function getTrailingDays(
  lastDay: DayNumber,
  dayCount: number,
): DayRange {
  return { firstDay: lastDay - dayCount + 1, lastDay };
}

export function listDays({ firstDay, lastDay }: DayRange): DayNumber[] {
  return Array.from(
    { length: lastDay - firstDay + 1 },
    (_, index) => firstDay + index,
  );
}

/** Returns the instants that bound `range` in `timeZone`: `from` is inclusive and `before` is exclusive. */
export function getRangeBounds(
  range: DayRange,
  timeZone: string,
): { from: number; before: number } {
  return {
    from: getZonedDayStart(range.firstDay, timeZone),
    before: getZonedDayStart(range.lastDay + 1, timeZone),
  };
}

/** Sets one bound of `range` to `day`. The other bound follows if the two would cross. */
export function moveRangeBound(
  range: DayRange,
  bound: keyof DayRange,
  day: DayNumber,
): DayRange {
  return bound === "firstDay"
    ? { firstDay: day, lastDay: Math.max(range.lastDay, day) }
    : { firstDay: Math.min(range.firstDay, day), lastDay: day };
}
