import type { ReactNode } from "react";

import type { CardPosition } from "@/components/CardSegment";
import { EntryRow } from "@/components/EntryRow";
import { useEntryLabels } from "@/hooks/useEntryLabels";
import { useFormatter } from "@/hooks/useFormatter";
import { joinCaption } from "@/lib/joinCaption";
import { DAY_MS } from "@/lib/time/durations";
import { useDuplicateOf } from "@/screens/entries/useDuplicateOf";
import { useEntryTracker } from "@/screens/entries/useEntryTracker";
import { EntryThumbnails } from "@/screens/photos/EntryThumbnails";
import { hasPhotos } from "@/screens/photos/useEntryPhotos";
import type { LocalEntry } from "@/sync/types";

/** `feed` and `tracker` rows are below a day heading; a `dated` row names its own day. */
export type EntryRowVariant = "feed" | "tracker" | "dated";

interface EntryListRowProps {
  entry: LocalEntry;
  position: CardPosition;
  variant: EntryRowVariant;
  now: number;
  onPress: (entryId: string) => void;
}

export function EntryListRow({
  entry,
  position,
  variant,
  now,
  onPress,
}: EntryListRowProps): ReactNode {
  const {
    formatClockTime,
    formatDateTime,
    formatEntryValue,
    formatRelativeTime,
  } = useFormatter();
  const { getAuthorName, getTrackerTitle } = useEntryLabels();
  const tracker = useEntryTracker(entry);
  const isDuplicate = useDuplicateOf(entry) !== undefined;
  const time = Date.parse(entry.occurredAt);
  const isTrackerRow = variant === "tracker";

  function formatTime(): string {
    if (variant === "dated") return formatDateTime(time, now);
    return now - time < DAY_MS
      ? formatRelativeTime(time, now)
      : formatClockTime(time);
  }

  return (
    <EntryRow
      tracker={tracker}
      title={isTrackerRow ? formatClockTime(time) : getTrackerTitle(tracker)}
      caption={
        isTrackerRow
          ? getAuthorName(entry)
          : joinCaption(getAuthorName(entry), formatTime())
      }
      value={formatEntryValue(entry, tracker.unit)}
      note={entry.note}
      status={entry.syncState ?? (isDuplicate ? "duplicate" : undefined)}
      thumbnails={
        hasPhotos(entry) && <EntryThumbnails key={entry.id} entry={entry} />
      }
      position={position}
      isIconHidden={isTrackerRow}
      onPress={() => onPress(entry.id)}
    />
  );
}
