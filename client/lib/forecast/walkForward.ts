import { computeForecast } from "@/lib/forecast/forecast";
import {
  estimateFromPattern,
  listOccurrences,
} from "@/lib/forecast/patternEstimate";

/** The absolute error of each method's estimate of one entry. */
export interface EstimateErrors {
  index: number;
  forecastErrorMs: number;
  patternErrorMs: number;
}

/**
 * Estimates each of the last `entryCount` of `times` (oldest first) from only the entries before it.
 * Entries for which either method has too little history are omitted.
 */
export function measureEstimateErrors(
  times: readonly number[],
  timeZone: string,
  entryCount: number,
): EstimateErrors[] {
  const occurrences = listOccurrences(times, timeZone);
  return times.flatMap((actualTime, index) => {
    const previousTime = times[index - 1];
    if (previousTime === undefined || index < times.length - entryCount)
      return [];
    const forecast = computeForecast(times.slice(0, index), previousTime);
    const patternEstimate = estimateFromPattern(
      occurrences.slice(0, index),
      timeZone,
    );
    if (forecast === null || patternEstimate === null) return [];
    return {
      index,
      forecastErrorMs: Math.abs(forecast.expectedAt - actualTime),
      patternErrorMs: Math.abs(patternEstimate - actualTime),
    };
  });
}
