import type {
  LocalReminder,
  PushGateway,
  ReminderResponse,
} from "@/services/pushGateway";

import { useDevSettings } from "../devSettings";

interface FakePushGateway extends PushGateway {
  /** Acts as the user tapping a notification or its action. */
  sendResponse(response: ReminderResponse): void;
}

/** Records scheduled reminders in memory. The permission follows the dev settings. */
export function createFakePushGateway(): FakePushGateway {
  const remindersById = new Map<string, LocalReminder>();
  const listeners = new Set<(response: ReminderResponse) => void>();
  const getPermission = async () =>
    useDevSettings.getState().notificationPermission;
  return {
    getPermission,
    requestPermission: getPermission,
    listScheduled: async () => [...remindersById.values()],
    scheduleLocal: async (reminder) =>
      void remindersById.set(reminder.id, reminder),
    cancel: async (id) => void remindersById.delete(id),
    dismissDelivered: async () => {},
    onResponse(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    sendResponse: (response) =>
      listeners.forEach((listener) => listener(response)),
  };
}
