import { useStore } from "zustand";

import { useSession } from "@/hooks/useSession";
import { useSyncState } from "@/hooks/useSyncState";
import { selectReminderViews, type ReminderView } from "@/stores/reminderView";

/** The user's reminders in all nests, or `null` until they have been loaded once. */
export function useReminders(): ReminderView[] | null {
  const reminderState = useStore(useSession().reminders.store);
  const cachedNests = useSyncState((state) => state.cachedNests);
  const outbox = useSyncState((state) => state.outbox);
  return (
    reminderState.reminders &&
    selectReminderViews(reminderState, { cachedNests, outbox })
  );
}
