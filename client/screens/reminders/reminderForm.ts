import type { Reminder } from "@/api/types";
import { LIMITS } from "@/constants/limits";
import { WORKDAYS, type ReminderRule } from "@/lib/reminders/dueTime";

/** Holds the fields of every mode, so that switching modes loses no input. */
export interface ReminderFormValues {
  trackerId: string;
  mode: Reminder["mode"];
  time: string;
  weekdays: number[];
  overdueHours: string;
}

export function buildFormValues(
  trackerId: string,
  reminder?: Reminder,
): ReminderFormValues {
  return {
    trackerId,
    mode: reminder?.mode ?? "time",
    time: reminder?.time ?? "08:00",
    weekdays: reminder?.weekdays ?? WORKDAYS,
    overdueHours: String(reminder?.overdueHours ?? 8),
  };
}

export function isValidOverdueHours(text: string): boolean {
  const hours = Number(text);
  return (
    Number.isInteger(hours) && hours >= 1 && hours <= LIMITS.overdueMaxHours
  );
}

export function isRuleComplete({
  mode,
  weekdays,
  overdueHours,
}: ReminderFormValues): boolean {
  if (mode === "overdue") return isValidOverdueHours(overdueHours);
  return mode === "time" || weekdays.length > 0;
}

export function buildRule({
  mode,
  time,
  weekdays,
  overdueHours,
}: ReminderFormValues): Omit<ReminderRule, "createdAt"> {
  return {
    mode,
    time: mode === "overdue" ? null : time,
    weekdays: mode === "weekdays" ? weekdays : null,
    overdueHours: mode === "overdue" ? Number(overdueHours) : null,
  };
}
