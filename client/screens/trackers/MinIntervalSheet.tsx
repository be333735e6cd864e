import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Chip } from "@/components/Chip";
import { ChipRow } from "@/components/ChipRow";
import { Sheet } from "@/components/Sheet";
import { useFormatter } from "@/hooks/useFormatter";
import { MINUTE_MS } from "@/lib/time/durations";

interface MinIntervalSheetProps {
  /** For a tracker that the screen behind the sheet does not single out. */
  trackerName?: string;
  minutes: number | null;
  /** Followed by `onClose`. */
  onChange: (minutes: number | null) => void;
  onClose: () => void;
}

const PRESET_HOURS = [
  0.25, 0.5, 1, 2, 3, 4, 5, 6, 8, 10, 12, 20, 24, 48, 72, 168, 336, 720,
];

export function MinIntervalSheet({
  trackerName,
  minutes,
  onChange,
  onClose,
}: MinIntervalSheetProps): ReactNode {
  const { t } = useTranslation("trackers");
  const { formatDuration } = useFormatter();

  function selectInterval(selectedMinutes: number | null): void {
    onChange(selectedMinutes);
    onClose();
  }

  return (
    <Sheet
      title={t("minInterval.title")}
      subtitle={trackerName}
      onClose={onClose}
      footer={
        <Button
          variant="outline"
          label={t("minInterval.none")}
          onPress={() => selectInterval(null)}
        />
      }
    >
      <AppText color="textSecondary">{t("minInterval.message")}</AppText>
      <ChipRow>
        {PRESET_HOURS.map((hours) => hours * 60).map((presetMinutes) => (
          <Chip
            key={presetMinutes}
            role="radio"
            label={formatDuration(presetMinutes * MINUTE_MS)}
            selected={presetMinutes === minutes}
            onPress={() => selectInterval(presetMinutes)}
          />
        ))}
      </ChipRow>
    </Sheet>
  );
}
