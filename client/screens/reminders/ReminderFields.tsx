import ClockIcon from "lucide-react-native/icons/clock";
import { type ReactNode, useState } from "react";
import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { FieldError } from "@/components/FieldError";
import { FormSection } from "@/components/FormSection";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { PickerSheet } from "@/components/PickerSheet";
import { TrackerIcon } from "@/components/TrackerIcon";
import { useEntryLabels } from "@/hooks/useEntryLabels";
import { useFormatter } from "@/hooks/useFormatter";
import { useNest } from "@/hooks/useNest";
import { useServices } from "@/hooks/useServices";
import { useTheme } from "@/hooks/useTheme";
import { useZoneCity } from "@/hooks/useTimeZones";
import { parseClockTime, serializeClockTime } from "@/lib/time/clockTime";
import { MINUTE_MS } from "@/lib/time/durations";
import { getZonedMinuteOfDay } from "@/lib/time/zonedDays";
import type { ReminderFormValues } from "@/screens/reminders/reminderForm";
import { WeekdayButton } from "@/screens/reminders/WeekdayButton";

interface FieldProps {
  control: Control<ReminderFormValues>;
}

/** The time picker shows a day in UTC, on which every clock time exists. */
const PICKER_DAY_START = Date.UTC(2026, 0, 1);

export function TrackerField({ control }: FieldProps): ReactNode {
  const { t } = useTranslation("reminders");
  const { activeTrackers } = useNest();
  const { getTrackerTitle } = useEntryLabels();
  const { field } = useController({ control, name: "trackerId" });
  const [isPicking, setIsPicking] = useState(false);
  const options = activeTrackers.map((tracker) => ({
    value: tracker.id,
    label: getTrackerTitle(tracker),
    leading: <TrackerIcon tracker={tracker} />,
  }));
  const selected = options.find(({ value }) => value === field.value);
  return (
    <FormSection label={t("editor.tracker")}>
      <ListGroup>
        <ListRow
          leading={selected?.leading}
          title={selected?.label ?? t("editor.tracker")}
          onPress={() => setIsPicking(true)}
        />
      </ListGroup>
      <PickerSheet
        visible={isPicking}
        title={t("editor.tracker")}
        options={options}
        value={field.value}
        onChange={field.onChange}
        onClose={() => setIsPicking(false)}
      />
    </FormSection>
  );
}

export function WeekdaysField({ control }: FieldProps): ReactNode {
  const { t } = useTranslation("reminders");
  const { weekdays } = useFormatter();
  const { field, fieldState } = useController({
    control,
    name: "weekdays",
    rules: {
      validate: (days) => days.length > 0 || t("editor.weekdaysRequired"),
    },
  });

  function toggleWeekday(weekday: number): void {
    field.onChange(
      weekdays.filter((day) => field.value.includes(day) !== (day === weekday)),
    );
  }

  return (
    <FormSection label={t("editor.weekdays")}>
      <View style={styles.week}>
        {weekdays.map((weekday) => (
          <WeekdayButton
            key={weekday}
            weekday={weekday}
            selected={field.value.includes(weekday)}
            onPress={() => toggleWeekday(weekday)}
          />
        ))}
      </View>
      <FieldError message={fieldState.error?.message} />
    </FormSection>
  );
}

export function ClockTimeField({ control }: FieldProps): ReactNode {
  const { t } = useTranslation("reminders");
  const { DatePicker } = useServices();
  const { scheme } = useTheme();
  const { formatMinuteOfDay, timeZone } = useFormatter();
  const getZoneCity = useZoneCity();
  const { field } = useController({ control, name: "time" });
  const [isPicking, setIsPicking] = useState(false);
  const minuteOfDay = parseClockTime(field.value);
  return (
    <FormSection
      label={t("editor.time")}
      hint={t("editor.timeZone", {
        timeZone: getZoneCity(timeZone),
      })}
    >
      <ListGroup>
        <ListRow
          icon={ClockIcon}
          title={formatMinuteOfDay(minuteOfDay)}
          onPress={() => setIsPicking(!isPicking)}
        />
      </ListGroup>
      {isPicking && (
        <DatePicker
          mode="time"
          timeZone="UTC"
          value={PICKER_DAY_START + minuteOfDay * MINUTE_MS}
          isDark={scheme === "dark"}
          onChange={(time) =>
            field.onChange(serializeClockTime(getZonedMinuteOfDay(time, "UTC")))
          }
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </FormSection>
  );
}

const styles = StyleSheet.create({ week: { flexDirection: "row" } });
