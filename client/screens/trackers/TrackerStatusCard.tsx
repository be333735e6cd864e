import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Tracker } from "@/api/types";
import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { RoundAction } from "@/components/RoundAction";
import { SPACING } from "@/constants/theme";
import { useTrackerEntries } from "@/hooks/useEntries";
import { useEntryLabels } from "@/hooks/useEntryLabels";
import { useFormatter } from "@/hooks/useFormatter";
import { useIsCompact } from "@/hooks/useIsCompact";
import { useLogging } from "@/hooks/useLogging";
import { useNestAccess } from "@/hooks/useNestAccess";
import { useNow } from "@/hooks/useNow";
import { joinCaption } from "@/lib/joinCaption";
import { TrackerForecast } from "@/screens/insights/TrackerForecast";
import { RestoreTrackerButton } from "@/screens/trackers/RestoreTrackerButton";

interface TrackerStatusCardProps {
  tracker: Tracker;
}

export function TrackerStatusCard({
  tracker,
}: TrackerStatusCardProps): ReactNode {
  const { t } = useTranslation(["trackers", "common"]);
  const [lastEntry] = useTrackerEntries(tracker.id);
  const { formatRelativeTime, formatEntryValue, formatDateTime } =
    useFormatter();
  const { getShortAuthorName, getTrackerTitle } = useEntryLabels();
  const { logTracker } = useLogging();
  const { isReadOnly } = useNestAccess();
  const isCompact = useIsCompact();
  const now = useNow();

  const { headline, caption } = lastEntry
    ? {
        headline: formatRelativeTime(Date.parse(lastEntry.occurredAt), now),
        caption: joinCaption(
          formatEntryValue(lastEntry, tracker.unit),
          getShortAuthorName(lastEntry),
          formatDateTime(Date.parse(lastEntry.occurredAt), now),
        ),
      }
    : {
        headline: t("detail.neverLogged"),
        caption: getTrackerTitle(tracker),
      };

  return (
    <Card color={tracker.color}>
      <View style={styles.row}>
        <View style={styles.text}>
          <AppText variant={lastEntry && !isCompact ? "display" : "title"}>
            {headline}
          </AppText>
          <AppText variant="secondary" color="textSecondary" numberOfLines={3}>
            {caption}
          </AppText>
        </View>
        {!tracker.archived && !isReadOnly && (
          <RoundAction
            tracker={tracker}
            size={52}
            label={t("common:tracker.log", { name: getTrackerTitle(tracker) })}
            onPress={() => logTracker(tracker)}
          />
        )}
      </View>
      {tracker.archived && (
        <View style={[styles.row, styles.wrappingRow]}>
          <AppText variant="smallLabel" style={styles.notice}>
            {t("detail.archived")}
          </AppText>
          <RestoreTrackerButton tracker={tracker} />
        </View>
      )}
      {!tracker.archived && lastEntry && <TrackerForecast tracker={tracker} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  wrappingRow: { flexWrap: "wrap" },
  text: { flex: 1 },
  notice: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
});
