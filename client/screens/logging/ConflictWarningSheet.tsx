import type { ReactNode } from "react";

import { useNow } from "@/hooks/useNow";
import { DuplicateWarningSheet } from "@/screens/logging/DuplicateWarningSheet";
import { useRecentEntries } from "@/screens/logging/useRecentEntries";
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
  const now = useNow();
  const recentEntries = useRecentEntries(conflicts);

  return (
    <DuplicateWarningSheet
      recentEntries={recentEntries}
      now={now}
      {...handlers}
    />
  );
}
