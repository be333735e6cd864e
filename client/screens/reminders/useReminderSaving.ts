import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import type { Schemas } from "@/api/types";
import { useSession } from "@/hooks/useSession";
import { useNotificationPermission } from "@/screens/reminders/useNotificationPermission";

/** Asks for the permission first, since iOS does not schedule without it. A refusal does not stop the save. */
export function useReminderSaving(
  reminderId: string,
): UseMutationResult<void, Error, Schemas["ReminderInput"]> {
  const { reminders } = useSession();
  const { requestPermission } = useNotificationPermission();
  return useMutation({
    mutationFn: async (input: Schemas["ReminderInput"]) => {
      if (input.enabled) await requestPermission();
      await reminders.saveReminder(reminderId, input);
    },
  });
}
