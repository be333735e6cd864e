import BellIcon from "lucide-react-native/icons/bell";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { getCardPosition } from "@/components/CardSegment";
import { EntryRow } from "@/components/EntryRow";
import { IconCircle } from "@/components/IconCircle";
import { Illustration } from "@/components/Illustration";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { StatusTile } from "@/components/StatusTile";
import { StatusTileGrid } from "@/components/StatusTileGrid";
import { Toggle } from "@/components/Toggle";
import { useFormatter } from "@/hooks/useFormatter";
import { useIsCompact } from "@/hooks/useIsCompact";
import { listOccurrenceTimes } from "@/lib/insights/selectEntries";
import { joinCaption } from "@/lib/joinCaption";
import { preventWrapping } from "@/lib/preventWrapping";
import { getDueTime } from "@/lib/reminders/dueTime";
import { buildReportRows } from "@/lib/reports/reportRows";
import { getTrailingDays } from "@/lib/time/dayRange";
import { getZonedDay } from "@/lib/time/zonedDays";
import { ForecastView } from "@/screens/insights/ForecastView";
import { InsightCard } from "@/screens/insights/InsightCard";
import { useReminderText } from "@/screens/reminders/useReminderText";
import { ReportTable } from "@/screens/reports/ReportTable";
import type { SampleHousehold } from "@/screens/tour/sampleHousehold";

const TILE_COUNT = 4;
const REPORT_ROW_COUNT = 6;
const INSIGHT_DAY_COUNT = 7;

/** The previews are pictures: `TourPage` keeps touches away from their controls. */
function ignorePress(): void {}

/** Each tracker's latest entry, in the trackers' order. */
function listLatestEntries({ trackers }: SampleHousehold) {
  return trackers.flatMap(({ entries: [entry], ...sample }) =>
    entry ? { ...sample, entry, time: Date.parse(entry.occurredAt) } : [],
  );
}

export function TrackersPreview(household: SampleHousehold): ReactNode {
  const { formatClockTime, formatEntryValue, formatRelativeTime } =
    useFormatter();
  const isCompact = useIsCompact();
  return (
    <>
      {!isCompact && (
        <View style={styles.illustration}>
          <Illustration name="trackers" />
        </View>
      )}
      <StatusTileGrid>
        {listLatestEntries(household)
          .slice(0, TILE_COUNT)
          .map(({ tracker, subjectName, entry, time }) => (
            <StatusTile
              key={tracker.id}
              tracker={tracker}
              title={tracker.name}
              subjectName={subjectName}
              headline={formatRelativeTime(time, household.now)}
              captionParts={[
                entry.authorName,
                formatEntryValue(entry, tracker.unit) ??
                  preventWrapping(formatClockTime(time)),
              ]}
              onPress={ignorePress}
              onLog={ignorePress}
            />
          ))}
      </StatusTileGrid>
    </>
  );
}

export function ActivityPreview(household: SampleHousehold): ReactNode {
  const { t } = useTranslation("tour");
  const { formatEntryValue, formatRelativeTime } = useFormatter();
  const rows = listLatestEntries(household).sort(
    (first, second) => second.time - first.time,
  );
  return (
    <View>
      {rows.map(({ tracker, title, entry, time }, index) => (
        <EntryRow
          key={entry.id}
          tracker={tracker}
          title={title}
          caption={joinCaption(
            entry.authorName,
            formatRelativeTime(time, household.now),
          )}
          value={formatEntryValue(entry, tracker.unit)}
          note={tracker.id === "walk" ? t("household.walkNote") : null}
          position={getCardPosition(index, rows.length)}
        />
      ))}
    </View>
  );
}

export function InsightsPreview({
  now,
  trackers: [sample],
}: SampleHousehold): ReactNode {
  const { timeZone } = useFormatter();
  if (!sample) return null;
  const { tracker, title, entries } = sample;
  return (
    <InsightCard
      tracker={tracker}
      title={title}
      entries={entries}
      today={getZonedDay(now, timeZone)}
      dayCount={INSIGHT_DAY_COUNT}
      forecast={
        <ForecastView
          times={listOccurrenceTimes(entries)}
          usualTime={null}
          now={now}
          color={tracker.color}
        />
      }
      onOpen={ignorePress}
    />
  );
}

export function ReportsPreview({
  now,
  subjects,
  trackers,
}: SampleHousehold): ReactNode {
  const { timeZone } = useFormatter();
  const babySamples = trackers.filter(
    ({ tracker }) => tracker.subjectId === "baby",
  );
  const entries = babySamples
    .flatMap((sample) => sample.entries)
    .sort((first, second) => (first.occurredAt < second.occurredAt ? 1 : -1));
  const rows = buildReportRows(entries, {
    range: getTrailingDays(getZonedDay(now, timeZone), INSIGHT_DAY_COUNT),
    timeZone,
    trackers: babySamples.map(({ tracker }) => tracker),
    subjects,
  });
  return <ReportTable rows={rows.slice(-REPORT_ROW_COUNT)} />;
}

export function RemindersPreview({
  now,
  trackers,
}: SampleHousehold): ReactNode {
  const { timeZone } = useFormatter();
  const { describeRule, describeDueTime } = useReminderText();
  return trackers.map(
    ({ tracker, title, reminder, entries: [latestEntry] }) =>
      reminder && (
        <ListGroup key={tracker.id} label={title}>
          <ListRow
            leading={<IconCircle icon={BellIcon} color={tracker.color} />}
            title={describeRule(reminder)}
            subtitle={describeDueTime(
              getDueTime(reminder, { latestEntry, timeZone, now }),
              now,
            )}
            trailing={<Toggle label={title} value onChange={ignorePress} />}
          />
        </ListGroup>
      ),
  );
}

const styles = StyleSheet.create({
  illustration: { alignItems: "center" },
});
