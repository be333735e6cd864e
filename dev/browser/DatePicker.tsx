import type { ReactNode } from "react";

import { parseClockTime, serializeClockTime } from "@/lib/time/clockTime";
import {
  formatIsoDay,
  getZonedDay,
  getZonedMinuteOfDay,
  getZonedTime,
  parseIsoDay,
} from "@/lib/time/zonedDays";
import type { DatePickerProps } from "@/services/DatePicker";

const INPUT_TYPE_BY_MODE = {
  date: "date",
  time: "time",
  datetime: "datetime-local",
};

function formatInputValue(
  time: number,
  { mode, timeZone }: DatePickerProps,
): string {
  const date = formatIsoDay(getZonedDay(time, timeZone));
  const clock = serializeClockTime(getZonedMinuteOfDay(time, timeZone));
  return { date, time: clock, datetime: `${date}T${clock}` }[mode];
}

/** The part that the mode's input omits keeps its current value. */
function parseInputValue(text: string, props: DatePickerProps): number {
  const [currentDate, currentClock] = formatInputValue(props.value, {
    ...props,
    mode: "datetime",
  }).split("T");
  const [date, clock] = {
    date: [text, currentClock],
    time: [currentDate, text],
    datetime: text.split("T"),
  }[props.mode];
  return getZonedTime(
    parseIsoDay(date!),
    parseClockTime(clock!),
    props.timeZone,
  );
}

/** Like a device's picker, it reports no value outside `minimum` and `maximum`. */
export function BrowserDatePicker(props: DatePickerProps): ReactNode {
  const { minimum = -Infinity, maximum = Infinity } = props;

  function handleChange(text: string) {
    if (!text) return;
    const time = parseInputValue(text, props);
    props.onChange(Math.min(Math.max(time, minimum), maximum));
  }

  return (
    <input
      aria-label="Date picker"
      type={INPUT_TYPE_BY_MODE[props.mode]}
      defaultValue={formatInputValue(props.value, props)}
      onChange={(event) => handleChange(event.target.value)}
      style={{
        colorScheme: props.isDark ? "dark" : "light",
        padding: 12,
        border: "1px solid #8886",
        borderRadius: 12,
        background: "transparent",
        font: "16px system-ui",
      }}
    />
  );
}
