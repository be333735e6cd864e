import { useTranslation } from "react-i18next";

import type { Tracker } from "@/api/types";
import { useCountOptions } from "@/hooks/useCountOptions";
import { useFormatter } from "@/hooks/useFormatter";
import type { Metric } from "@/lib/insights/metrics";
import type { Totals } from "@/lib/insights/totals";
import type { DayNumber } from "@/lib/time/zonedDays";

interface InsightText {
  /** `3 times`, or `Nothing logged`. */
  describeCount: (count: number) => string;
  /** `720 ml in total`, `120 ml on average`, `5 yes · 1 no` or the count. */
  describeTotals: (totals: Totals, tracker: Tracker, metric: Metric) => string;
  /** `Sun, Mar 8: 3 times`. */
  describeDay: (day: DayNumber, value: string) => string;
}

export function useInsightText(): InsightText {
  const { t } = useTranslation("insights");
  const { formatDay, formatNumber } = useFormatter();
  const getCountOptions = useCountOptions();

  function describeCount(count: number): string {
    return count === 0
      ? t("nothingLogged")
      : t("times", getCountOptions(count));
  }

  function describeTotals(
    totals: Totals,
    { kind, unit }: Tracker,
    metric: Metric,
  ): string {
    if (kind === "yesno" && totals.count > 0) {
      return t("yesAndNo", {
        yesCount: formatNumber(totals.yesCount),
        noCount: formatNumber(totals.noCount),
      });
    }
    if (metric === "count" || totals.average === null)
      return describeCount(totals.count);
    return metric === "sum"
      ? t("total", { value: formatNumber(totals.sum, unit) })
      : t("average", { value: formatNumber(totals.average, unit) });
  }

  return {
    describeCount,
    describeTotals,
    describeDay: (day, value) =>
      t("readout", { label: formatDay(day, "weekdayMonthDay"), value }),
  };
}
