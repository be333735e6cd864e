import { tzOffset } from "@date-fns/tz";

import { DAY_MS, MINUTE_MS } from "@/lib/time/durations";

/** Short enough that a period holds at most one transition: zones keep an offset for about a week or longer. */
const PERIOD_MS = 6 * DAY_MS;

interface Period {
  offsetBefore: number;
  offsetAfter: number;
  transitionAt: number;
}

const periodsByTimeZone = new Map<string, Map<number, Period>>();

/**
 * Returns the offset of `timeZone` from UTC at `time`, in milliseconds.
 *
 * An Intl call costs about 0.5 ms with the polyfills that Hermes needs, so offsets are cached per period.
 */
export function getUtcOffset(time: number, timeZone: string): number {
  let periods = periodsByTimeZone.get(timeZone);
  if (!periods) {
    periods = new Map();
    periodsByTimeZone.set(timeZone, periods);
  }
  const periodIndex = Math.floor(time / PERIOD_MS);
  let period = periods.get(periodIndex);
  if (!period) {
    period = computePeriod(periodIndex * PERIOD_MS, timeZone);
    periods.set(periodIndex, period);
  }
  return time < period.transitionAt ? period.offsetBefore : period.offsetAfter;
}

function computePeriod(startsAt: number, timeZone: string): Period {
  let lowerBound = startsAt;
  let upperBound = startsAt + PERIOD_MS;
  const offsetBefore = queryOffset(lowerBound, timeZone);
  const offsetAfter = queryOffset(upperBound, timeZone);
  while (offsetBefore !== offsetAfter && upperBound - lowerBound > MINUTE_MS) {
    const midpoint =
      Math.floor((lowerBound + upperBound) / 2 / MINUTE_MS) * MINUTE_MS;
    if (queryOffset(midpoint, timeZone) === offsetBefore) {
      lowerBound = midpoint;
    } else {
      upperBound = midpoint;
    }
  }
  return { offsetBefore, offsetAfter, transitionAt: upperBound };
}

function queryOffset(time: number, timeZone: string): number {
  return Math.round(tzOffset(timeZone, new Date(time)) * MINUTE_MS);
}
