import CalendarIcon from "lucide-react-native/icons/calendar";
import { type ReactNode, useState } from "react";
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";

import { Chip } from "@/components/Chip";
import { ChipRow } from "@/components/ChipRow";
import { FieldError } from "@/components/FieldError";
import { SectionLabel } from "@/components/SectionLabel";
import { LIMITS } from "@/constants/limits";
import { SPACING } from "@/constants/theme";
import { useFormatter } from "@/hooks/useFormatter";
import { useIsCompact } from "@/hooks/useIsCompact";
import { useNow } from "@/hooks/useNow";
import { useServices } from "@/hooks/useServices";
import { useRuntime } from "@/hooks/useSession";
import { useTheme } from "@/hooks/useTheme";
import { resolveTimeInput, type TimeInput } from "@/lib/entries/entryForm";
import { DAY_MS, MINUTE_MS } from "@/lib/time/durations";
import { validateOccurredAt } from "@/lib/validation";

interface TimeFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, TimeInput>;
  /** The entry's stored time, which stays valid however old it is. */
  storedTime?: number;
}

const MINUTES_AGO_OPTIONS = [0, 15, 60];

export function TimeField<Values extends FieldValues>({
  control,
  name,
  storedTime,
}: TimeFieldProps<Values>): ReactNode {
  const { t } = useTranslation("logging");
  const { DatePicker } = useServices();
  const { clock } = useRuntime();
  const { scheme } = useTheme();
  const {
    formatDateTime,
    formatRelativeTime,
    formatValidationError,
    timeZone,
  } = useFormatter();
  const now = useNow();
  // On a narrow screen the picker's chip wraps to a line of its own, which has room for its label.
  const isCompact = useIsCompact();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function validateTime(input: TimeInput): string | undefined {
    const time = resolveTimeInput(input, clock.getNow());
    return time === storedTime
      ? undefined
      : formatValidationError(validateOccurredAt(time, clock.getNow()));
  }

  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate: validateTime },
  });
  const input: TimeInput = field.value;
  const isAbsolute = input.type === "absolute";

  function selectMinutesAgo(minutesAgo: number): void {
    setIsPickerOpen(false);
    field.onChange({ type: "relative", minutesAgo });
  }

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
  }

  return (
    <View style={styles.field}>
      <SectionLabel>{t("form.when")}</SectionLabel>
      <ChipRow>
        {MINUTES_AGO_OPTIONS.map((minutesAgo) => (
          <Chip
            key={minutesAgo}
            role="radio"
            label={
              minutesAgo === 0
                ? t("form.now")
                : formatRelativeTime(now - minutesAgo * MINUTE_MS, now)
            }
            selected={
              input.type === "relative" && input.minutesAgo === minutesAgo
            }
            onPress={() => selectMinutesAgo(minutesAgo)}
          />
        ))}
        <Chip
          icon={CalendarIcon}
          label={
            isAbsolute ? formatDateTime(input.time, now) : t("form.pickTime")
          }
          isLabelHidden={!isAbsolute && !isCompact}
          selected={isAbsolute}
          onPress={togglePicker}
        />
      </ChipRow>
      {isPickerOpen && (
        <DatePicker
          mode="datetime"
          value={resolveTimeInput(input, now)}
          minimum={now - LIMITS.occurredAtMaxAgeDays * DAY_MS}
          maximum={now}
          timeZone={timeZone}
          isDark={scheme === "dark"}
          onChange={(time) => field.onChange({ type: "absolute", time })}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
});
