import type { ReactNode } from "react";
import { type Control, useWatch } from "react-hook-form";

import type { Tracker } from "@/api/types";
import { Banner } from "@/components/Banner";
import { useTrackerEntries } from "@/hooks/useEntries";
import { useNow } from "@/hooks/useNow";
import { findConflictingEntry } from "@/lib/entries/duplicates";
import {
  type EntryFormValues,
  resolveTimeInput,
} from "@/lib/entries/entryForm";
import { useDuplicateText } from "@/screens/logging/useDuplicateText";
import { useRecentEntries } from "@/screens/logging/useRecentEntries";

interface IntervalNoticeProps {
  control: Control<EntryFormValues>;
  tracker: Tracker;
}

/** Warns as soon as the form opens, since a dose is often given before it is saved. */
export function IntervalNotice({
  control,
  tracker,
}: IntervalNoticeProps): ReactNode {
  const entries = useTrackerEntries(tracker.id);
  const now = useNow();
  const { describeAuthor, describeInterval } = useDuplicateText(now);
  const time = useWatch({ control, name: "time" });
  const occurredAt = new Date(resolveTimeInput(time, now)).toISOString();
  const entry = findConflictingEntry(tracker, entries, { occurredAt });
  const [recentEntry] = useRecentEntries(entry ? [{ tracker, entry }] : []);
  if (!recentEntry) return null;

  return (
    <Banner
      tone="warning"
      title={describeAuthor(recentEntry)}
      message={describeInterval(recentEntry)}
    />
  );
}
