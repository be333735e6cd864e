import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import type { Tracker } from "@/api/types";
import { useTrackerEntries } from "@/hooks/useEntries";
import { useNest } from "@/hooks/useNest";
import { formatTrackerTitle } from "@/lib/formatTrackerTitle";
import type { DayNumber } from "@/lib/time/zonedDays";
import { InsightCard } from "@/screens/insights/InsightCard";
import { TrackerForecast } from "@/screens/insights/TrackerForecast";

interface InsightListItemProps {
  tracker: Tracker;
  today: DayNumber;
  dayCount: number;
  hasForecast: boolean;
}

export function InsightListItem({
  tracker,
  today,
  dayCount,
  hasForecast,
}: InsightListItemProps): ReactNode {
  const navigation = useNavigation();
  const { subjectsById } = useNest();
  const entries = useTrackerEntries(tracker.id);
  return (
    <InsightCard
      tracker={tracker}
      title={formatTrackerTitle(tracker, subjectsById)}
      entries={entries}
      today={today}
      dayCount={dayCount}
      forecast={hasForecast && <TrackerForecast tracker={tracker} />}
      onOpen={() =>
        navigation.navigate("TrackerDetail", { trackerId: tracker.id })
      }
    />
  );
}
