import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "@/components/Chip";
import { ChipRow } from "@/components/ChipRow";
import { RANGE_PRESETS, type RangePreset } from "@/lib/reports/rangePresets";

interface RangePresetsProps {
  /** Null when the user has picked the dates. */
  preset: RangePreset | null;
  onChange: (preset: RangePreset) => void;
}

export function RangePresets({
  preset,
  onChange,
}: RangePresetsProps): ReactNode {
  const { t } = useTranslation("reports");
  return (
    <ChipRow scrollable>
      {RANGE_PRESETS.map((option) => (
        <Chip
          key={option}
          role="radio"
          label={t(`presets.${option}`)}
          selected={option === preset}
          onPress={() => onChange(option)}
        />
      ))}
    </ChipRow>
  );
}
