import { type ReactNode, useMemo } from "react";

import type { Tracker } from "@/api/types";
import { useTrackerEntries } from "@/hooks/useEntries";
import { useNest } from "@/hooks/useNest";
import { useNestAccess } from "@/hooks/useNestAccess";
import { useNow } from "@/hooks/useNow";
import { computeDailyPattern } from "@/lib/forecast/dailyPattern";
import { listOccurrenceTimes } from "@/lib/insights/selectEntries";
import { ForecastView } from "@/screens/insights/ForecastView";
import { LockedForecast } from "@/screens/insights/LockedForecast";

interface TrackerForecastProps {
  tracker: Tracker;
}

export function TrackerForecast({ tracker }: TrackerForecastProps): ReactNode {
  const { isPro } = useNestAccess();
  return isPro ? <UnlockedForecast tracker={tracker} /> : <LockedForecast />;
}

function UnlockedForecast({ tracker }: TrackerForecastProps): ReactNode {
  const { timezone } = useNest().nest;
  const entries = useTrackerEntries(tracker.id);
  const now = useNow();
  // The pattern replays 30 estimates, which must not repeat on every tick of `now`.
  const { times, usualTime } = useMemo(() => {
    const times = listOccurrenceTimes(entries);
    return { times, usualTime: computeDailyPattern(times, timezone) };
  }, [entries, timezone]);
  return (
    <ForecastView
      times={times}
      usualTime={usualTime}
      now={now}
      color={tracker.color}
    />
  );
}
