import type { ReactNode } from "react";
import { type Control, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { Tracker } from "@/api/types";
import { Banner } from "@/components/Banner";
import { useTrackerEntries } from "@/hooks/useEntries";
import { useFormatter } from "@/hooks/useFormatter";
import { useNow } from "@/hooks/useNow";
import { findConflictingEntry } from "@/lib/duplicates";
import {
  type EntryFormValues,
  resolveTimeInput,
} from "@/lib/entries/entryForm";
import { MINUTE_MS } from "@/lib/time/durations";

interface IntervalNoticeProps {
  control: Control<EntryFormValues>;
  tracker: Tracker;
}

/** Warns as soon as the form opens, since a dose is often given before it is saved. */
export function IntervalNotice({
  control,
  tracker,
}: IntervalNoticeProps): ReactNode {
  const { t } = useTranslation("logging");
  const { formatDuration } = useFormatter();
  const entries = useTrackerEntries(tracker.id);
  const now = useNow();
  const time = useWatch({ control, name: "time" });
  const occurredAt = new Date(resolveTimeInput(time, now)).toISOString();
  if (
    !tracker.minIntervalMinutes ||
    !findConflictingEntry(tracker, entries, { occurredAt })
  )
    return null;

  const interval = formatDuration(tracker.minIntervalMinutes * MINUTE_MS);
  return (
    <Banner tone="warning" message={t("duplicate.notice", { interval })} />
  );
}
