import type { Entry, Reminder } from "@/api/types";
import { ALL_WEEKDAYS, getDueTime } from "@/lib/reminders/dueTime";
import { parseClockTime } from "@/lib/time/clockTime";
import { DAYS_PER_WEEK, MINUTE_MS } from "@/lib/time/durations";
import { getUtcOffset } from "@/lib/time/utcOffset";

/** iOS keeps 64 pending notifications and silently drops the rest. */
const MAX_NOTIFICATION_COUNT = 60;
const MINUTES_PER_DAY = 24 * 60;
export const SNOOZE_MINUTES = 15;

/** Repeating triggers are in the device's zone, and keep firing while the app stays closed. */
export type NotificationTrigger =
  | { type: "once"; time: number }
  | { type: "daily"; minuteOfDay: number }
  /** `weekday` is 0 for Sunday. */
  | { type: "weekly"; weekday: number; minuteOfDay: number };

export interface ScheduleInput {
  reminder: Reminder;
  latestEntry: Entry | undefined;
  /** The nest's zone. */
  timeZone: string;
  /** When the user last snoozed this reminder. */
  snoozedAt?: number;
}

export interface ScheduleItem<Input> {
  id: string;
  input: Input;
  trigger: NotificationTrigger;
  nextTime: number;
}

interface Schedule<Input> {
  /** Soonest first. */
  items: ScheduleItem<Input>[];
  /** The number of notifications that did not fit the limit. They are scheduled once earlier ones have fired. */
  deferredCount: number;
}

type Slot = Pick<ScheduleItem<unknown>, "trigger" | "nextTime"> & {
  name: string;
};

function listRepeatingSlots(
  input: ScheduleInput,
  time: string,
  deviceTimeZone: string,
  now: number,
): Slot[] {
  const { reminder, timeZone } = input;
  const weekdays = reminder.weekdays ?? ALL_WEEKDAYS;
  const weekdaySlots =
    weekdays.length === ALL_WEEKDAYS.length ? [null] : weekdays;

  return weekdaySlots.map((weekday) => {
    const nextTime = getDueTime(
      { ...reminder, weekdays: weekday === null ? null : [weekday] },
      { ...input, now },
    );
    const zoneDifferenceMs =
      getUtcOffset(nextTime, deviceTimeZone) - getUtcOffset(nextTime, timeZone);
    const deviceMinutes = parseClockTime(time) + zoneDifferenceMs / MINUTE_MS;
    const dayShift = Math.floor(deviceMinutes / MINUTES_PER_DAY);
    const minuteOfDay = deviceMinutes - dayShift * MINUTES_PER_DAY;
    const trigger: NotificationTrigger =
      weekday === null
        ? { type: "daily", minuteOfDay }
        : {
            type: "weekly",
            weekday: (weekday + dayShift + DAYS_PER_WEEK) % DAYS_PER_WEEK,
            minuteOfDay,
          };
    return { name: String(weekday ?? "daily"), trigger, nextTime };
  });
}

function createSingleSlot(name: string, time: number): Slot {
  return { name, trigger: { type: "once", time }, nextTime: time };
}

function listSlots(
  input: ScheduleInput,
  deviceTimeZone: string,
  now: number,
): Slot[] {
  const { reminder, latestEntry, snoozedAt } = input;
  const slots =
    reminder.time === null
      ? [createSingleSlot("overdue", getDueTime(reminder, { ...input, now }))]
      : listRepeatingSlots(input, reminder.time, deviceTimeZone, now);
  const latestLoggedAt = latestEntry ? Date.parse(latestEntry.loggedAt) : 0;
  if (snoozedAt !== undefined && latestLoggedAt < snoozedAt) {
    slots.push(
      createSingleSlot("snooze", snoozedAt + SNOOZE_MINUTES * MINUTE_MS),
    );
  }
  return slots.filter(({ nextTime }) => nextTime > now);
}

/** The notifications that should be pending at `now`. */
export function buildSchedule<Input extends ScheduleInput>(
  inputs: Input[],
  deviceTimeZone: string,
  now: number,
): Schedule<Input> {
  const items = inputs
    .filter(({ reminder }) => reminder.enabled)
    .flatMap((input) =>
      listSlots(input, deviceTimeZone, now).map(({ name, ...slot }) => ({
        ...slot,
        input,
        id: `${input.reminder.id}:${name}`,
      })),
    )
    .sort((first, second) => first.nextTime - second.nextTime);
  return {
    items: items.slice(0, MAX_NOTIFICATION_COUNT),
    deferredCount: Math.max(items.length - MAX_NOTIFICATION_COUNT, 0),
  };
}
