import DateTimePicker from "@react-native-community/datetimepicker";
import { getCalendars } from "expo-localization";
import { useState } from "react";
import { Platform } from "react-native";

/** Times are epoch milliseconds. The picker is visible while it is mounted. */
export interface DatePickerProps {
  mode: "date" | "time" | "datetime";
  value: number;
  minimum?: number;
  maximum?: number;
  timeZone: string;
  isDark: boolean;
  onChange: (value: number) => void;
  /** Called when the picker has closed itself, which only a dialog does. */
  onDismiss: () => void;
}

function getPickerProps({
  value,
  minimum,
  maximum,
  timeZone,
}: DatePickerProps) {
  return {
    value: new Date(value),
    minimumDate: minimum === undefined ? undefined : new Date(minimum),
    maximumDate: maximum === undefined ? undefined : new Date(maximum),
    timeZoneName: timeZone,
  };
}

function InlineWheel(props: DatePickerProps) {
  return (
    <DateTimePicker
      {...getPickerProps(props)}
      mode={props.mode}
      display="spinner"
      themeVariant={props.isDark ? "dark" : "light"}
      onValueChange={(_event, date) => props.onChange(date.getTime())}
    />
  );
}

/** Android has no combined dialog, so `datetime` asks for the date and then for the time. */
function SystemDialogs(props: DatePickerProps) {
  // The dialog reopens when its props change, so it keeps those of its first render.
  const [dialog, setDialog] = useState(() => ({
    ...getPickerProps(props),
    mode: props.mode === "time" ? ("time" as const) : ("date" as const),
  }));

  function handleValueChange(date: Date) {
    if (props.mode === "datetime" && dialog.mode === "date") {
      setDialog({ ...dialog, mode: "time", value: date });
    } else {
      props.onChange(date.getTime());
      props.onDismiss();
    }
  }

  return (
    <DateTimePicker
      {...dialog}
      key={dialog.mode}
      is24Hour={getCalendars()[0].uses24hourClock ?? undefined}
      onValueChange={(_event, date) => handleValueChange(date)}
      onDismiss={props.onDismiss}
    />
  );
}

export const DeviceDatePicker =
  Platform.OS === "ios" ? InlineWheel : SystemDialogs;
