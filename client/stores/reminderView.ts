import type { Tracker } from "@/api/types";
import { formatTrackerTitle } from "@/lib/formatTrackerTitle";
import type { ScheduleInput } from "@/lib/reminders/schedule";
import { selectEntryView, selectNestView } from "@/stores/nestView";
import type { ReminderState } from "@/stores/ReminderStore";
import type { SyncState } from "@/sync/types";

export interface ReminderView extends ScheduleInput {
  tracker: Tracker;
  title: string;
}

/** Joins each reminder with its tracker and latest entry. Those of archived trackers and lost nests are omitted. */
export function selectReminderViews(
  { reminders, snoozedAt }: ReminderState,
  syncState: Pick<SyncState, "cachedNests" | "outbox">,
): ReminderView[] {
  return (reminders ?? []).flatMap((reminder) => {
    const nestView = selectNestView(syncState, reminder.nestId);
    const tracker = nestView?.trackersById.get(reminder.trackerId);
    if (!nestView || !tracker || tracker.archived) return [];
    return {
      reminder,
      tracker,
      title: formatTrackerTitle(tracker, nestView.subjectsById),
      latestEntry: selectEntryView(
        syncState,
        reminder.nestId,
      )?.entriesByTrackerId.get(tracker.id)?.[0],
      timeZone: nestView.nest.timezone,
      snoozedAt: snoozedAt[reminder.id],
    };
  });
}
