import type { TFunction } from "i18next";

import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/lib/time/durations";

export interface DurationFormatter {
  /** `just now`, `35 min ago`, `2 h ago`, `3 days ago`, `7 months ago` or `2 years ago`, rounded down. A future `time` is `just now`. */
  formatRelativeTime: (time: number, now: number) => string;
  /** `25 min`, `9 h 40 min` or `3 days 4 h`, rounded to the smaller unit. */
  formatDuration: (durationMs: number) => string;
}

const YEAR_MS = 365 * DAY_MS;
const MONTH_MS = YEAR_MS / 12;
/** Both are above 1, so their strings need no singular. */
const MIN_AGE_IN_MONTHS_MS = 4 * MONTH_MS;
const MIN_AGE_IN_YEARS_MS = 2 * YEAR_MS;

export function createDurationFormatter(t: TFunction): DurationFormatter {
  const ns = "time";

  function formatRelativeTime(time: number, now: number): string {
    const elapsedMs = now - time;
    if (elapsedMs < MINUTE_MS) {
      return t("justNow", { ns });
    }
    if (elapsedMs < HOUR_MS) {
      return t("minutesAgo", {
        ns,
        minutes: Math.floor(elapsedMs / MINUTE_MS),
      });
    }
    if (elapsedMs < DAY_MS) {
      return t("hoursAgo", { ns, hours: Math.floor(elapsedMs / HOUR_MS) });
    }
    if (elapsedMs < MIN_AGE_IN_MONTHS_MS) {
      return t("daysAgo", { ns, count: Math.floor(elapsedMs / DAY_MS) });
    }
    if (elapsedMs < MIN_AGE_IN_YEARS_MS) {
      return t("monthsAgo", { ns, months: Math.floor(elapsedMs / MONTH_MS) });
    }
    return t("yearsAgo", { ns, years: Math.floor(elapsedMs / YEAR_MS) });
  }

  function formatDuration(durationMs: number): string {
    const totalMinutes = Math.round(durationMs / MINUTE_MS);
    if (totalMinutes < 60) {
      return t("minutes", { ns, minutes: totalMinutes });
    }
    if (totalMinutes < 24 * 60) {
      const hours = Math.floor(totalMinutes / 60);
      const minutes = totalMinutes % 60;
      return minutes === 0
        ? t("hours", { ns, hours })
        : t("hoursAndMinutes", { ns, hours, minutes });
    }
    const totalHours = Math.round(durationMs / HOUR_MS);
    const count = Math.floor(totalHours / 24);
    const hours = totalHours % 24;
    return hours === 0
      ? t("days", { ns, count })
      : t("daysAndHours", { ns, count, hours });
  }

  return { formatRelativeTime, formatDuration };
}
