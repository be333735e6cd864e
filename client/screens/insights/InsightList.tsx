import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";

import { Chip } from "@/components/Chip";
import { ChipRow } from "@/components/ChipRow";
import { SPACING } from "@/constants/theme";
import { useListPadding } from "@/hooks/useBottomInset";
import { useIsCompact } from "@/hooks/useIsCompact";
import { useNest } from "@/hooks/useNest";
import { useNestAccess } from "@/hooks/useNestAccess";
import { useToday } from "@/hooks/useToday";
import { InsightListItem } from "@/screens/insights/InsightListItem";
import {
  DEFAULT_DAY_COUNT,
  PeriodControl,
} from "@/screens/insights/PeriodControl";

/** Below it the period control wraps, and pinned it would cover much of the list. */
const MIN_PINNED_PERIOD_WIDTH = 240;

export function InsightList(): ReactNode {
  const { t } = useTranslation("insights");
  const { activeSubjects, activeTrackers } = useNest();
  const { isPro } = useNestAccess();
  const today = useToday();
  const listPadding = useListPadding();
  const isPeriodPinned = !useIsCompact(MIN_PINNED_PERIOD_WIDTH);
  const [dayCount, setDayCount] = useState(DEFAULT_DAY_COUNT);
  const [subjectId, setSubjectId] = useState<string | null>(null);

  const subjects = activeSubjects.filter(({ id }) =>
    activeTrackers.some((tracker) => tracker.subjectId === id),
  );
  const hasSubjectFilter = subjects.length > 1;
  const subject = hasSubjectFilter
    ? subjects.find(({ id }) => id === subjectId)
    : undefined;
  const trackers = activeTrackers.filter(
    (tracker) => !subject || tracker.subjectId === subject.id,
  );

  const subjectFilter = (
    <ChipRow scrollable>
      <Chip
        role="radio"
        label={t("allSubjects")}
        selected={!subject}
        onPress={() => setSubjectId(null)}
      />
      {subjects.map(({ id, name }) => (
        <Chip
          key={id}
          role="radio"
          label={name}
          selected={id === subjectId}
          onPress={() => setSubjectId(id)}
        />
      ))}
    </ChipRow>
  );

  const periodControl = (
    <PeriodControl dayCount={dayCount} onChange={setDayCount} />
  );
  const header = (
    <View style={styles.header}>
      {!isPeriodPinned && periodControl}
      {hasSubjectFilter && subjectFilter}
    </View>
  );

  return (
    <>
      {isPeriodPinned && <View style={styles.period}>{periodControl}</View>}
      <FlatList
        data={trackers}
        initialNumToRender={3}
        maxToRenderPerBatch={2}
        windowSize={7}
        contentContainerStyle={[styles.list, listPadding]}
        ListHeaderComponent={
          hasSubjectFilter || !isPeriodPinned ? header : null
        }
        renderItem={({ item, index }) => (
          // A free nest sees the locked forecast once, not on every card.
          <InsightListItem
            tracker={item}
            today={today}
            dayCount={dayCount}
            hasForecast={isPro || index === 0}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  period: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  header: { gap: SPACING.sm },
  list: { gap: SPACING.md, paddingTop: SPACING.xs },
});
