import * as Notifications from "expo-notifications";

import { devicePushGateway } from "@/services/pushGateway";

jest.mock("expo-notifications", () => ({
  SchedulableTriggerInputTypes: {
    DATE: "date",
    DAILY: "daily",
    WEEKLY: "weekly",
  },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const REMINDER = {
  id: "r:0",
  reminderId: "r",
  title: "Feed",
  body: "Due",
  trigger: { type: "once", time: 1000 },
};

async function scheduleRequest(trigger = REMINDER.trigger) {
  await devicePushGateway.scheduleLocal({ ...REMINDER, trigger });
  return Notifications.scheduleNotificationAsync.mock.lastCall[0];
}

it.each([
  [
    { type: "once", time: 1000 },
    { type: "date", date: 1000 },
  ],
  [
    { type: "daily", minuteOfDay: 1085 },
    { type: "daily", hour: 18, minute: 5 },
  ],
  [
    { type: "weekly", weekday: 0, minuteOfDay: 540 },
    { type: "weekly", weekday: 1, hour: 9, minute: 0 },
  ],
])("passes the trigger %j to Expo", async (trigger, expected) => {
  expect((await scheduleRequest(trigger)).trigger).toEqual({
    ...expected,
    channelId: "reminders",
  });
});

it("lists a scheduled reminder unchanged", async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
    await scheduleRequest(),
  ]);

  expect(await devicePushGateway.listScheduled()).toEqual([REMINDER]);
});

it.each([
  [{ granted: true, canAskAgain: true }, "granted"],
  [{ granted: false, canAskAgain: true }, "undetermined"],
  [{ granted: false, canAskAgain: false }, "denied"],
])("maps the permission %j to %s", async (status, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue(status);

  expect(await devicePushGateway.getPermission()).toBe(expected);
});

it("delivers the snooze that started the app", async () => {
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValue({
    actionIdentifier: "snooze",
    notification: { request: await scheduleRequest() },
  });

  devicePushGateway.onResponse(listener);

  expect(listener.mock.calls).toEqual([
    [{ reminderId: "r", action: "snooze" }],
  ]);
});
