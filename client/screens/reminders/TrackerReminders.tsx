import { useNavigation } from "@react-navigation/native";
import BellPlusIcon from "lucide-react-native/icons/bell-plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Tracker } from "@/api/types";
import { IconCircle } from "@/components/IconCircle";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { useReminders } from "@/hooks/useReminders";
import { PermissionNotice } from "@/screens/reminders/PermissionNotice";
import { ReminderRow } from "@/screens/reminders/ReminderRow";

interface TrackerRemindersProps {
  tracker: Tracker;
}

/** The reminders section of Tracker Detail. */
export function TrackerReminders({
  tracker,
}: TrackerRemindersProps): ReactNode {
  const { t } = useTranslation("reminders");
  const navigation = useNavigation();
  const views = (useReminders() ?? []).filter(
    ({ reminder }) => reminder.trackerId === tracker.id,
  );
  return (
    <>
      {views.some(({ reminder }) => reminder.enabled) && <PermissionNotice />}
      <ListGroup>
        {views.map((view) => (
          <ReminderRow key={view.reminder.id} view={view} />
        ))}
        <ListRow
          leading={<IconCircle icon={BellPlusIcon} color={tracker.color} />}
          title={t("add")}
          onPress={() =>
            navigation.navigate("ReminderEditor", { trackerId: tracker.id })
          }
        />
      </ListGroup>
    </>
  );
}
