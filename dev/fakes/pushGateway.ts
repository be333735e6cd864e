import type { LocalReminder, PushGateway } from "@/services/pushGateway";

import { useDevSettings } from "../devSettings";

/** Records scheduled reminders in memory. The permission follows the dev settings. */
export function createFakePushGateway(): PushGateway {
  const remindersById = new Map<string, LocalReminder>();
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
    onResponse: () => () => {},
  };
}
