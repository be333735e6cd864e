import { useTranslation } from "react-i18next";

import { useFormatter } from "@/hooks/useFormatter";
import {
  ALL_WEEKDAYS,
  WORKDAYS,
  type ReminderRule,
} from "@/lib/reminders/dueTime";
import { parseClockTime } from "@/lib/time/clockTime";
import { HOUR_MS } from "@/lib/time/durations";

interface ReminderText {
  /** `Every day at 8:00 AM`. */
  describeRule: (rule: Omit<ReminderRule, "createdAt">) => string;
  /** `Next: Today, 6:25 PM`. */
  describeDueTime: (dueTime: number, now: number) => string;
}

export function useReminderText(): ReminderText {
  const { t } = useTranslation("reminders");
  const formatter = useFormatter();
  return {
    describeRule({ time, weekdays, overdueHours }) {
      if (time === null)
        return t("rule.overdue", {
          duration: formatter.formatDuration((overdueHours ?? 0) * HOUR_MS),
        });
      const clockTime = formatter.formatMinuteOfDay(parseClockTime(time));
      if (weekdays === null || weekdays.length === ALL_WEEKDAYS.length)
        return t("rule.daily", { time: clockTime });
      if ([...weekdays].sort().join() === WORKDAYS.join())
        return t("rule.workdays", { time: clockTime });
      const days = formatter.weekdays
        .filter((day) => weekdays.includes(day))
        .map((day) => formatter.formatWeekday(day, "short"));
      return t("rule.weekdays", { days: days.join(", "), time: clockTime });
    },
    describeDueTime: (dueTime, now) =>
      t(dueTime > now ? "status.next" : "status.overdue", {
        time: formatter.formatDateTime(dueTime, now),
      }),
  };
}
