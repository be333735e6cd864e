import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";

import type { Reminder } from "@/api/types";
import { useFormatter } from "@/hooks/useFormatter";
import { useNestSwitch } from "@/hooks/useNestSwitch";
import { useServices } from "@/hooks/useServices";
import { useSessionState } from "@/hooks/useSession";
import { useToast } from "@/hooks/useToast";
import { SNOOZE_MINUTES } from "@/lib/reminders/schedule";
import { MINUTE_MS } from "@/lib/time/durations";
import type { ReminderResponse } from "@/services/pushGateway";

/** On a slower network the tracker opens before the sync ends, and says when it last updated. */
const SYNC_TIMEOUT_MS = 2_000;

/** Handles taps on reminder notifications and their Snooze action. */
export function ReminderResponses(): null {
  const { t } = useTranslation("reminders");
  const navigation = useNavigation();
  const { pushGateway } = useServices();
  const { session } = useSessionState();
  const { formatDuration } = useFormatter();
  const { showToast } = useToast();
  const switchNest = useNestSwitch();
  const [openedReminder, setOpenedReminder] = useState<Reminder | null>(null);

  const handleResponse = useEffectEvent(
    async ({ reminderId, action }: ReminderResponse) => {
      const reminder = session?.reminders.store
        .getState()
        .reminders?.find(({ id }) => id === reminderId);
      const nest = session?.engine.store
        .getState()
        .nests?.find(({ id }) => id === reminder?.nestId);
      if (!session || !reminder || !nest) return;

      if (action === "snooze") {
        await session.reminders.snoozeReminder(reminderId);
        showToast({
          message: t("notification.snoozed", {
            duration: formatDuration(SNOOZE_MINUTES * MINUTE_MS),
          }),
        });
      } else if (await switchNest(nest)) {
        await Promise.race([
          session.engine.syncNest(nest.id),
          new Promise((resolve) => setTimeout(resolve, SYNC_TIMEOUT_MS)),
        ]);
        setOpenedReminder({ ...reminder });
      }
    },
  );

  useEffect(
    () => pushGateway.onResponse((response) => void handleResponse(response)),
    [pushGateway],
  );

  // An effect, so that it follows the render in which a change of nest closes the previous nest's screens.
  useEffect(() => {
    if (openedReminder)
      navigation.navigate("TrackerDetail", {
        trackerId: openedReminder.trackerId,
      });
  }, [navigation, openedReminder]);

  return null;
}
