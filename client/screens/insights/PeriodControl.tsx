import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { SegmentedControl } from "@/components/SegmentedControl";

interface PeriodControlProps {
  dayCount: number;
  onChange: (dayCount: number) => void;
}

export const DEFAULT_DAY_COUNT = 7;
const DAY_COUNTS = [DEFAULT_DAY_COUNT, 30, 90];

export function PeriodControl({
  dayCount,
  onChange,
}: PeriodControlProps): ReactNode {
  const { t } = useTranslation("insights");
  const options = DAY_COUNTS.map((value) => ({
    value,
    label: t("period.days", { dayCount: value }),
  }));
  return (
    <SegmentedControl
      label={t("period.label")}
      options={options}
      value={dayCount}
      onChange={onChange}
    />
  );
}
