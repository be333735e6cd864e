import { useNavigation } from "@react-navigation/native";
import BellIcon from "lucide-react-native/icons/bell";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IconCircle } from "@/components/IconCircle";
import { ListRow } from "@/components/ListRow";
import { Toggle } from "@/components/Toggle";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import { useIsCompact } from "@/hooks/useIsCompact";
import { useNow } from "@/hooks/useNow";
import { useToast } from "@/hooks/useToast";
import { getDueTime } from "@/lib/reminders/dueTime";
import { useReminderSaving } from "@/screens/reminders/useReminderSaving";
import { useReminderText } from "@/screens/reminders/useReminderText";
import type { ReminderView } from "@/stores/reminderView";

interface ReminderRowProps {
  view: ReminderView;
}

export function ReminderRow({ view }: ReminderRowProps): ReactNode {
  const { reminder, tracker } = view;
  const { t } = useTranslation("reminders");
  const navigation = useNavigation();
  const { describeRule, describeDueTime } = useReminderText();
  const { showToast } = useToast();
  const getErrorMessage = useErrorMessage();
  const saving = useReminderSaving(reminder.id);
  const isCompact = useIsCompact();
  const now = useNow();
  const title = describeRule(reminder);
  const isEnabled = saving.isPending
    ? saving.variables.enabled === true
    : reminder.enabled;

  function setEnabled(enabled: boolean): void {
    const { trackerId, mode, time, weekdays, overdueHours } = reminder;
    saving.mutate(
      { trackerId, mode, time, weekdays, overdueHours, enabled },
      {
        onError: (error) =>
          showToast({ tone: "error", message: getErrorMessage(error) }),
      },
    );
  }

  return (
    <ListRow
      leading={
        !isCompact && <IconCircle icon={BellIcon} color={tracker.color} />
      }
      title={title}
      subtitle={
        isEnabled
          ? describeDueTime(getDueTime(reminder, { ...view, now }), now)
          : t("status.off")
      }
      onPress={() =>
        navigation.navigate("ReminderEditor", { reminderId: reminder.id })
      }
      trailing={
        <Toggle
          label={t("toggle", { name: title })}
          value={isEnabled}
          disabled={saving.isPending}
          onChange={setEnabled}
        />
      }
    />
  );
}
