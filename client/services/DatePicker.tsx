import DateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { getCalendars } from "expo-localization";
import { type ReactNode, useEffect, useEffectEvent, useRef } from "react";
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

type DialogMode = "date" | "time";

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

export function InlineWheel(props: DatePickerProps): ReactNode {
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

/**
 * Android has no combined dialog, so `datetime` asks for the date and then for the time. The
 * library's component would reopen its dialog, and reset the selection, whenever a callback changes.
 */
export function SystemDialogs(props: DatePickerProps): ReactNode {
  const openMode = useRef<DialogMode>("date");
  const reportDismissal = useEffectEvent(props.onDismiss);
  const reportValue = useEffectEvent((date: Date) => {
    props.onChange(date.getTime());
    props.onDismiss();
  });

  const showDialogs = useEffectEvent(() => {
    function openDialog(
      mode: DialogMode,
      value: Date,
      onSelect: (date: Date) => void,
    ): void {
      openMode.current = mode;
      DateTimePickerAndroid.open({
        ...getPickerProps(props),
        mode,
        value,
        is24Hour: getCalendars()[0].uses24hourClock ?? undefined,
        onValueChange: (_event, date) => onSelect(date),
        onDismiss: () => reportDismissal(),
      });
    }

    const value = new Date(props.value);
    if (props.mode === "datetime")
      openDialog("date", value, (date) =>
        openDialog("time", date, reportValue),
      );
    else openDialog(props.mode, value, reportValue);
  });

  useEffect(() => {
    showDialogs();
    return () => void DateTimePickerAndroid.dismiss(openMode.current);
  }, []);

  return null;
}

export const DeviceDatePicker =
  Platform.OS === "ios" ? InlineWheel : SystemDialogs;
