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
  const formatter = createDeviceFormatter(timeZone);
  return i18n.t("reminders:notification.lastLogged", {
    time: formatter.formatDateTime(
      Date.parse(latestEntry.occurredAt),
      trigger.time,
    ),
    name: formatter.formatAuthorName(latestEntry.authorName),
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

function listScheduleItems(
  views: ReminderView[],
  now: number,
): ScheduleItem<ReminderView>[] {
  return buildSchedule(views, getCalendars()[0].timeZone ?? "UTC", now).items;
}

/** Android can deliver a notification well after its time. Until then it stays, if it is still due. */
function isAwaitingDelivery(
  { id, trigger }: LocalReminder,
  views: ReminderView[],
  now: number,
): boolean {
  if (trigger.type !== "once" || trigger.time > now) return false;
  const itemsJustBefore = listScheduleItems(views, trigger.time - 1);
  return itemsJustBefore.some((item) => item.id === id);
}

/** Makes the pending notifications equal to the schedule of `views`, and leaves unchanged ones alone. */
export async function reconcileNotifications(
  gateway: PushGateway,
  views: ReminderView[],
  now: number,
): Promise<void> {
  const expected = listScheduleItems(views, now).map(toLocalReminder);
  const expectedIds = new Set(expected.map(({ id }) => id));
  const pending = await gateway.listScheduled();
  const pendingJson = new Set(
    pending.map((reminder) => JSON.stringify(reminder)),
  );

  for (const reminder of pending) {
    if (
      !expectedIds.has(reminder.id) &&
      !isAwaitingDelivery(reminder, views, now)
    )
      await gateway.cancel(reminder.id);
  }
  for (const reminder of expected) {
    if (!pendingJson.has(JSON.stringify(reminder)))
      await gateway.scheduleLocal(reminder);
  }
}
