import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { GuestEntry, GuestTracker, GuestView } from "@/api/types";
import { AppText } from "@/components/AppText";
import { Avatar } from "@/components/Avatar";
import { Banner } from "@/components/Banner";
import { Card } from "@/components/Card";
import { getCardPosition } from "@/components/CardSegment";
import { EntryRow } from "@/components/EntryRow";
import { ListGroup } from "@/components/ListGroup";
import { SectionLabel } from "@/components/SectionLabel";
import { TrackerRow } from "@/components/TrackerRow";
import { useFormatter } from "@/hooks/useFormatter";
import { useNow } from "@/hooks/useNow";
import { joinCaption } from "@/lib/joinCaption";
import { GuestEntrySheet } from "@/screens/guests/GuestEntrySheet";

interface GuestVisitProps {
  token: string;
  view: GuestView;
  /** When `view` was loaded, if a later refresh has failed. */
  staleSince: number | undefined;
}

function getTitle({ name, subjectName }: GuestTracker): string {
  return joinCaption(name, subjectName);
}

export function GuestVisit({
  token,
  view: { nestName, guestName, expiresAt, trackers, entries },
  staleSince,
}: GuestVisitProps): ReactNode {
  const { t } = useTranslation(["guests", "logging", "common"]);
  const {
    formatAuthorName,
    formatClockTime,
    formatDateTime,
    formatEntryValue,
    formatRelativeTime,
  } = useFormatter();
  const now = useNow();
  const [openTracker, setOpenTracker] = useState<GuestTracker | null>(null);
  const dateTime = formatDateTime(Date.parse(expiresAt), now);

  function describeLastEntry(tracker: GuestTracker): string | undefined {
    const entry = entries.find(({ trackerId }) => trackerId === tracker.id);
    if (!entry) return undefined;
    return joinCaption(
      formatAuthorName(entry.authorName),
      entry.valueBool === false ? t("common:no") : undefined,
      formatRelativeTime(Date.parse(entry.occurredAt), now),
    );
  }

  function getSheetSubtitle(tracker: GuestTracker): string {
    const caption = describeLastEntry(tracker);
    return caption
      ? t("logging:form.lastEntry", { caption })
      : t("log.nothingRecent");
  }

  function renderEntry(entry: GuestEntry, index: number): ReactNode {
    const tracker = trackers.find(({ id }) => id === entry.trackerId);
    if (!tracker) return null;
    const time = Date.parse(entry.occurredAt);
    return (
      <EntryRow
        key={entry.id}
        tracker={tracker}
        title={getTitle(tracker)}
        caption={joinCaption(
          formatAuthorName(entry.authorName),
          formatDateTime(time, now),
        )}
        value={formatEntryValue(entry, tracker.unit)}
        note={entry.note}
        position={getCardPosition(index, entries.length)}
      />
    );
  }

  return (
    <>
      <Card style={styles.summary}>
        <Avatar name={guestName} />
        <View style={styles.summaryText}>
          <AppText role="heading" variant="heading">
            {nestName}
          </AppText>
          <AppText variant="secondary">
            {t("log.guest", { name: guestName })}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {t("log.until", { dateTime })}
          </AppText>
        </View>
      </Card>
      {staleSince !== undefined && (
        <Banner
          tone="warning"
          message={t("log.stale", { time: formatClockTime(staleSince) })}
        />
      )}
      <ListGroup
        label={t("log.trackers")}
        footer={trackers.length === 0 ? t("log.noTrackers") : undefined}
      >
        {trackers.map((tracker) => (
          <TrackerRow
            key={tracker.id}
            tracker={{ ...tracker, name: getTitle(tracker) }}
            caption={describeLastEntry(tracker) ?? t("log.nothingRecent")}
            onPress={() => setOpenTracker(tracker)}
            onLog={() => setOpenTracker(tracker)}
          />
        ))}
      </ListGroup>
      {entries.length > 0 && (
        <View style={styles.history}>
          <SectionLabel>{t("log.recent")}</SectionLabel>
          <View>{entries.map(renderEntry)}</View>
        </View>
      )}
      {openTracker && (
        <GuestEntrySheet
          token={token}
          tracker={openTracker}
          title={getTitle(openTracker)}
          subtitle={getSheetSubtitle(openTracker)}
          onClose={() => setOpenTracker(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: "row", alignItems: "center" },
  summaryText: { flex: 1 },
  history: { gap: 10 },
});
