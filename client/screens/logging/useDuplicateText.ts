import { useTranslation } from "react-i18next";

import type { Tracker } from "@/api/types";
import { useFormatter } from "@/hooks/useFormatter";
import { preventWrapping } from "@/lib/preventWrapping";
import { MINUTE_MS } from "@/lib/time/durations";

export interface RecentEntry {
  tracker: Pick<Tracker, "icon" | "color" | "minIntervalMinutes">;
  /** Such as `Feed · Biscuit`. */
  trackerTitle: string;
  /** `null` for the viewer's own entry. */
  authorName: string | null;
  occurredAt: string;
}

interface DuplicateText {
  /** `Sam logged this 12 min ago`. */
  describeAuthor: (entry: RecentEntry) => string;
  /** `It’s set to at least 6 h apart.` */
  describeInterval: (entry: RecentEntry) => string;
}

export function useDuplicateText(now: number): DuplicateText {
  const { t } = useTranslation("logging");
  const { formatDuration, formatRelativeTime } = useFormatter();

  return {
    describeAuthor: ({ authorName, occurredAt }) => {
      const relativeTime = preventWrapping(
        formatRelativeTime(Date.parse(occurredAt), now),
      );
      return authorName === null
        ? t("duplicate.loggedByYou", { relativeTime })
        : t("duplicate.loggedBy", { name: authorName, relativeTime });
    },
    describeInterval: ({ tracker }) =>
      t("duplicate.interval", {
        interval: preventWrapping(
          formatDuration((tracker.minIntervalMinutes ?? 0) * MINUTE_MS),
        ),
      }),
  };
}
