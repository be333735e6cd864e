import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Entry, Tracker } from "@/api/types";
import { StatusTile } from "@/components/StatusTile";
import { StatusTileGrid } from "@/components/StatusTileGrid";
import { useEntryView } from "@/hooks/useEntries";
import { useEntryLabels } from "@/hooks/useEntryLabels";
import { useFormatter } from "@/hooks/useFormatter";
import { useLogging } from "@/hooks/useLogging";
import { useNest } from "@/hooks/useNest";
import { useNestAccess } from "@/hooks/useNestAccess";
import { useNow } from "@/hooks/useNow";
import { selectTileTrackers } from "@/lib/entries/selectTileTrackers";
import { preventWrapping } from "@/lib/preventWrapping";
import { getZonedDay, getZonedDayStart } from "@/lib/time/zonedDays";

export function StatusTiles(): ReactNode {
  const { t } = useTranslation("home");
  const navigation = useNavigation();
  const { nest, activeTrackers, subjectsById } = useNest();
  const { entriesByTrackerId } = useEntryView();
  const { isReadOnly } = useNestAccess();
  const { logTracker } = useLogging();
  const { getShortAuthorName } = useEntryLabels();
  const {
    formatClockTime,
    formatDayHeading,
    formatEntryValue,
    formatRelativeTime,
  } = useFormatter();
  const now = useNow();
  const trackers = selectTileTrackers(activeTrackers, entriesByTrackerId);
  if (trackers.length === 0) return null;

  /** Today's count if there are several, otherwise the clock time or the day of the last one. */
  function describeCompletions(trackerId: string, lastTime: number): string {
    const todayStart = new Date(
      getZonedDayStart(getZonedDay(now, nest.timezone), nest.timezone),
    ).toISOString();
    const count =
      entriesByTrackerId
        .get(trackerId)
        ?.filter(({ occurredAt }) => occurredAt >= todayStart).length ?? 0;
    if (count > 1) return t("tile.todayCount", { count });
    return count === 1
      ? formatClockTime(lastTime)
      : formatDayHeading(getZonedDay(lastTime, nest.timezone), now);
  }

  function describeStatus(
    tracker: Tracker,
    lastEntry: Entry | undefined,
  ): { headline: string; captionParts: string[] } {
    if (!lastEntry)
      return {
        headline: t("tile.neverHeadline"),
        captionParts: [t("tile.neverCaption")],
      };
    const time = Date.parse(lastEntry.occurredAt);
    return {
      headline: formatRelativeTime(time, now),
      captionParts: [
        getShortAuthorName(lastEntry),
        formatEntryValue(lastEntry, tracker.unit) ??
          preventWrapping(describeCompletions(tracker.id, time)),
      ],
    };
  }

  return (
    <StatusTileGrid>
      {trackers.map((tracker) => (
        <StatusTile
          key={tracker.id}
          tracker={tracker}
          title={tracker.name}
          subjectName={subjectsById.get(tracker.subjectId ?? "")?.name}
          {...describeStatus(tracker, entriesByTrackerId.get(tracker.id)?.[0])}
          onPress={() =>
            navigation.navigate("TrackerDetail", { trackerId: tracker.id })
          }
          onLog={isReadOnly ? undefined : () => logTracker(tracker)}
        />
      ))}
    </StatusTileGrid>
  );
}
