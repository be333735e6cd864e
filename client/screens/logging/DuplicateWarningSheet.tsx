import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "@/components/ConfirmSheet";
import { TrackerIcon } from "@/components/TrackerIcon";
import { useFormatter } from "@/hooks/useFormatter";
import { getZonedDay } from "@/lib/time/zonedDays";
import {
  type RecentEntry,
  useDuplicateText,
} from "@/screens/logging/useDuplicateText";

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

    timeZone,
  } = useFormatter();
  const { describeAuthor, describeInterval } = useDuplicateText(now);
  const [first] = recentEntries;
  if (!first) return null;

  function describeTime({
    trackerTitle: tracker,
    occurredAt,
  }: RecentEntry): string {
    const time = Date.parse(occurredAt);
    return getZonedDay(time, timeZone) === getZonedDay(now, timeZone)
      ? t("duplicate.today", { tracker, time: formatClockTime(time) })
      : t("duplicate.otherDay", {
          tracker,
          dateTime: formatDateTime(time, now),
        });
  }

  const text =
    recentEntries.length === 1
      ? {
          title: describeAuthor(first),
          message: `${describeTime(first)}\n${describeInterval(first)}`,
        }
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
