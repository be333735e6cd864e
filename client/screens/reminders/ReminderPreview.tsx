import BellIcon from "lucide-react-native/icons/bell";
import type { ReactNode } from "react";
import { type Control, useWatch } from "react-hook-form";

import { Banner } from "@/components/Banner";
import { useTrackerEntries } from "@/hooks/useEntries";
import { useNest } from "@/hooks/useNest";
import { useNow } from "@/hooks/useNow";
import { getDueTime } from "@/lib/reminders/dueTime";
import {
  buildRule,
  isRuleComplete,
  type ReminderFormValues,
} from "@/screens/reminders/reminderForm";
import { useReminderText } from "@/screens/reminders/useReminderText";

interface ReminderPreviewProps {
  control: Control<ReminderFormValues>;
  /** Absent for a new reminder. */
  createdAt: string | undefined;
}

/** Says when the reminder in the form would fire next. */
export function ReminderPreview({
  control,
  createdAt,
}: ReminderPreviewProps): ReactNode {
  const { describeRule, describeDueTime } = useReminderText();
  const timeZone = useNest().nest.timezone;
  const now = useNow();
  const values = useWatch({ control, compute: (formValues) => formValues });
  const [latestEntry] = useTrackerEntries(values.trackerId);
  if (!isRuleComplete(values)) return null;

  const rule = {
    ...buildRule(values),
    createdAt: createdAt ?? new Date(now).toISOString(),
  };
  const dueTime = getDueTime(rule, { latestEntry, timeZone, now });
  return (
    <Banner
      icon={BellIcon}
      title={describeRule(rule)}
      message={describeDueTime(dueTime, now)}
    />
  );
}
