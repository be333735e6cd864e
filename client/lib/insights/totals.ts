import type { Entry } from "@/api/types";

export interface Totals {
  count: number;
  yesCount: number;
  noCount: number;
  sum: number;
  /** Null, like `minimum` and `maximum`, when no entry has a number. */
  average: number | null;
  minimum: number | null;
  maximum: number | null;
}

/** Values have at most two decimals, so adding them as integer hundredths is exact. */
const HUNDREDTHS_PER_UNIT = 100;

export function computeTotals(entries: readonly Entry[]): Totals {
  let yesCount = 0;
  let noCount = 0;
  let numberCount = 0;
  let sumInHundredths = 0;
  let minimum: number | null = null;
  let maximum: number | null = null;
  for (const { valueBool, valueNumber } of entries) {
    if (valueBool === true) yesCount += 1;
    if (valueBool === false) noCount += 1;
    if (valueNumber !== null) {
      numberCount += 1;
      sumInHundredths += Math.round(valueNumber * HUNDREDTHS_PER_UNIT);
      minimum = Math.min(minimum ?? valueNumber, valueNumber);
      maximum = Math.max(maximum ?? valueNumber, valueNumber);
    }
  }
  return {
    count: entries.length,
    yesCount,
    noCount,
    sum: sumInHundredths / HUNDREDTHS_PER_UNIT,
    average:
      numberCount === 0
        ? null
        : sumInHundredths / numberCount / HUNDREDTHS_PER_UNIT,
    minimum,
    maximum,
  };
}
