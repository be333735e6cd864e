import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import type { NotificationTrigger } from "@/lib/reminders/schedule";
import { i18n } from "@/locales/i18n";

export type NotificationPermission = "granted" | "denied" | "undetermined";

export interface LocalReminder {
  id: string;
  reminderId: string;
  title: string;
  body: string;
  trigger: NotificationTrigger;
}

export interface ReminderResponse {
  reminderId: string;
  action: "open" | "snooze";
}

export interface PushGateway {
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system's prompt, if it can still be shown. */
  requestPermission(): Promise<NotificationPermission>;
  listScheduled(): Promise<LocalReminder[]>;
  /** Replaces a pending notification with the same id. */
  scheduleLocal(reminder: LocalReminder): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Removes the notifications that have already been shown. */
  dismissDelivered(): Promise<void>;
  /** Also delivers the response that started the app. Returns the function that unsubscribes. */
  onResponse(listener: (response: ReminderResponse) => void): () => void;
}

const CHANNEL_ID = "reminders";
const CATEGORY_ID = "reminder";
const SNOOZE_ACTION_ID = "snooze";

function toPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return "granted";
  return canAskAgain ? "undetermined" : "denied";
}

function toExpoTrigger(
  trigger: NotificationTrigger,
): Notifications.SchedulableNotificationTriggerInput {
  const { DATE, DAILY, WEEKLY } = Notifications.SchedulableTriggerInputTypes;
  if (trigger.type === "once")
    return { type: DATE, date: trigger.time, channelId: CHANNEL_ID };
  const clockTime = {
    hour: Math.floor(trigger.minuteOfDay / 60),
    minute: trigger.minuteOfDay % 60,
    channelId: CHANNEL_ID,
  };
  // Expo numbers Sunday as 1.
  return trigger.type === "daily"
    ? { type: DAILY, ...clockTime }
    : { type: WEEKLY, weekday: trigger.weekday + 1, ...clockTime };
}

/** The reminder travels as one JSON string, which both platforms return unchanged. */
function readReminder({
  content,
}: Notifications.NotificationRequest): LocalReminder {
  return JSON.parse(String(content.data?.reminder)) as LocalReminder;
}

/** Android shows its permission prompt only after a channel exists. */
async function registerChannel(): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t("reminders:title"),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export const devicePushGateway: PushGateway = {
  getPermission: async () =>
    toPermission(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    await registerChannel();
    return toPermission(await Notifications.requestPermissionsAsync());
  },

  listScheduled: async () =>
    (await Notifications.getAllScheduledNotificationsAsync()).map(readReminder),

  async scheduleLocal(reminder) {
    const { id, title, body, trigger } = reminder;
    await registerChannel();
    // The action opens the app, because a terminated app would not otherwise receive it.
    await Notifications.setNotificationCategoryAsync(CATEGORY_ID, [
      {
        identifier: SNOOZE_ACTION_ID,
        buttonTitle: i18n.t("reminders:notification.snooze"),
      },
    ]);
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: {
        title,
        body,
        sound: true,
        categoryIdentifier: CATEGORY_ID,
        data: { reminder: JSON.stringify(reminder) },
      },
      trigger: toExpoTrigger(trigger),
    });
  },

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

  dismissDelivered: () => Notifications.dismissAllNotificationsAsync(),

  onResponse(listener) {
    function handleResponse({
      notification: { request },
      actionIdentifier,
    }: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      // Android leaves a notification in the tray after an action.
      void Notifications.dismissNotificationAsync(request.identifier);
      listener({
        reminderId: readReminder(request).reminderId,
        action: actionIdentifier === SNOOZE_ACTION_ID ? "snooze" : "open",
      });
    }

    // Without a handler, a reminder that is due while the app is open would not be shown.
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription =
      Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
