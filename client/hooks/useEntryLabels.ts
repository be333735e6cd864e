import { useTranslation } from "react-i18next";

import type { Entry, Tracker } from "@/api/types";
import { useFormatter } from "@/hooks/useFormatter";
import { useNest } from "@/hooks/useNest";
import { useSession } from "@/hooks/useSession";
import { formatTrackerTitle } from "@/lib/formatTrackerTitle";
import { joinCaption } from "@/lib/joinCaption";

interface EntryLabels {
  /** `Feed · Biscuit`. */
  getTrackerTitle: (tracker: Pick<Tracker, "name" | "subjectId">) => string;
  /** `Sam`, or `Noor (guest)`. */
  getAuthorName: (entry: Entry) => string;
  /** Like `getAuthorName`, but `You` for the user's own entry. For compact captions only. */
  getShortAuthorName: (entry: Entry) => string;
  /** `Sam · 2 h ago`, or that nothing is logged yet. A "No" is included, or the caption would read as done. */
  describeLastEntry: (entry: Entry | undefined, now: number) => string;
}

export function useEntryLabels(): EntryLabels {
  const { t } = useTranslation(["entries", "common"]);
  const { subjectsById } = useNest();
  const { user } = useSession();
  const { formatAuthorName, formatRelativeTime } = useFormatter();

  function getAuthorName({ authorName, guestLinkId }: Entry): string {
    return guestLinkId
      ? t("guestAuthor", { name: authorName })
      : formatAuthorName(authorName);
  }

  function getShortAuthorName(entry: Entry): string {
    return entry.authorUserId === user.id
      ? t("common:you")
      : getAuthorName(entry);
  }

  return {
    getTrackerTitle: (tracker) => formatTrackerTitle(tracker, subjectsById),
    getAuthorName,
    getShortAuthorName,
    describeLastEntry: (entry, now) =>
      entry
        ? joinCaption(
            getShortAuthorName(entry),
            entry.valueBool === false ? t("common:no") : undefined,
            formatRelativeTime(Date.parse(entry.occurredAt), now),
          )
        : t("neverLogged"),
  };
}
