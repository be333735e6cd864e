import type { ReactNode } from "react";

import { useEntryLabels } from "@/hooks/useEntryLabels";
import { useNow } from "@/hooks/useNow";
import { useSession } from "@/hooks/useSession";
import { DuplicateWarningSheet } from "@/screens/logging/DuplicateWarningSheet";
import type { IntervalConflict } from "@/stores/loggingStore";

interface ConflictWarningSheetProps {
  conflicts: readonly IntervalConflict[];
  onConfirm: () => void;
  onCancel: () => void;
}

/** The duplicate warning for a member, with the names of the current nest. */
export function ConflictWarningSheet({
  conflicts,
  ...handlers
}: ConflictWarningSheetProps): ReactNode {
  const { user } = useSession();
  const { getAuthorName, getTrackerTitle } = useEntryLabels();
  const now = useNow();
  const recentEntries = conflicts.map(({ tracker, entry }) => ({
    tracker,
    trackerTitle: getTrackerTitle(tracker),
    authorName: entry.authorUserId === user.id ? null : getAuthorName(entry),
    occurredAt: entry.occurredAt,
  }));

  return (
    <DuplicateWarningSheet
      recentEntries={recentEntries}
      now={now}
      {...handlers}
    />
  );
}
