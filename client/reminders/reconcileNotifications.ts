import { getCalendars } from "expo-localization";

import { buildSchedule, type ScheduleItem } from "@/lib/reminders/schedule";
import { createDeviceFormatter } from "@/locales/createDeviceFormatter";
import { i18n } from "@/locales/i18n";
import type { LocalReminder, PushGateway } from "@/services/pushGateway";
import type { ReminderView } from "@/stores/reminderView";

/** A repeating notification has one text for every day, so it cannot name the last entry. */
function formatBody({
  input: { latestEntry, timeZone },
  trigger,
}: ScheduleItem<ReminderView>): string {
  if (trigger.type !== "once") return i18n.t("reminders:notification.due");
  if (!latestEntry) return i18n.t("reminders:notification.neverLogged");
  return i18n.t("reminders:notification.lastLogged", {
    time: createDeviceFormatter(timeZone).formatDateTime(
      Date.parse(latestEntry.occurredAt),
      trigger.time,
    ),
    name: latestEntry.authorName,
  });
}

function toLocalReminder(item: ScheduleItem<ReminderView>): LocalReminder {
  const { id, input, trigger } = item;
  return {
    id,
    reminderId: input.reminder.id,
    title: input.title,
    body: formatBody(item),
    trigger,
  };
}

/** Makes the pending notifications equal to the schedule of `views`, and leaves unchanged ones alone. */
export async function reconcileNotifications(
  gateway: PushGateway,
  views: ReminderView[],
  now: number,
): Promise<void> {
  const expected = buildSchedule(
    views,
    getCalendars()[0].timeZone ?? "UTC",
    now,
  ).items.map(toLocalReminder);
  const expectedIds = new Set(expected.map(({ id }) => id));
  const pending = await gateway.listScheduled();
  const pendingJson = new Set(
    pending.map((reminder) => JSON.stringify(reminder)),
  );

  for (const { id } of pending) {
    if (!expectedIds.has(id)) await gateway.cancel(id);
  }
  for (const reminder of expected) {
    if (!pendingJson.has(JSON.stringify(reminder)))
      await gateway.scheduleLocal(reminder);
  }
}
