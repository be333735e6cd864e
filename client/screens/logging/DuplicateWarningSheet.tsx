import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Tracker } from "@/api/types";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { TrackerIcon } from "@/components/TrackerIcon";
import { useFormatter } from "@/hooks/useFormatter";
import { preventWrapping } from "@/lib/preventWrapping";
import { MINUTE_MS } from "@/lib/time/durations";
import { getZonedDay } from "@/lib/time/zonedDays";

export interface RecentEntry {
  tracker: Pick<Tracker, "icon" | "color" | "minIntervalMinutes">;
  /** Such as `Feed · Biscuit`. */
  trackerTitle: string;
  /** `null` for the viewer's own entry. */
  authorName: string | null;
  occurredAt: string;
}

interface DuplicateWarningSheetProps {
  /** One for each tracker that is within its minimum interval. The sheet is closed while there is none. */
  recentEntries: readonly RecentEntry[];
  now: number;
  onConfirm: () => void;
  onCancel: () => void;
}

export function DuplicateWarningSheet({
  recentEntries,
  now,
  onConfirm,
  onCancel,
}: DuplicateWarningSheetProps): ReactNode {
  const { t } = useTranslation("logging");
  const {
    formatClockTime,
    formatDateTime,
    formatDuration,
    formatRelativeTime,
    timeZone,
  } = useFormatter();
  const [first] = recentEntries;
  if (!first) return null;

  function describeAuthor({ authorName, occurredAt }: RecentEntry): string {
    const relativeTime = preventWrapping(
      formatRelativeTime(Date.parse(occurredAt), now),
    );
    return authorName === null
      ? t("duplicate.loggedByYou", { relativeTime })
      : t("duplicate.loggedBy", { name: authorName, relativeTime });
  }

  function describeInterval({
    tracker,
    trackerTitle,
    occurredAt,
  }: RecentEntry): string {
    const time = Date.parse(occurredAt);
    const isToday = getZonedDay(time, timeZone) === getZonedDay(now, timeZone);
    return [
      isToday
        ? t("duplicate.today", {
            tracker: trackerTitle,
            time: formatClockTime(time),
          })
        : t("duplicate.otherDay", {
            tracker: trackerTitle,
            dateTime: formatDateTime(time, now),
          }),
      t("duplicate.interval", {
        interval: formatDuration((tracker.minIntervalMinutes ?? 0) * MINUTE_MS),
      }),
    ].join("\n");
  }

  const text =
    recentEntries.length === 1
      ? { title: describeAuthor(first), message: describeInterval(first) }
      : {
          title: t("duplicate.several", { count: recentEntries.length }),
          message: recentEntries
            .map((entry) =>
              t("duplicate.listItem", {
                tracker: entry.trackerTitle,
                sentence: describeAuthor(entry),
              }),
            )
            .join("\n"),
        };

  return (
    <ConfirmSheet
      {...text}
      intent="discouraged"
      icon={<TrackerIcon tracker={first.tracker} size={72} />}
      confirmLabel={t("duplicate.confirm")}
      cancelLabel={t("duplicate.cancel")}
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}
