import HourglassIcon from "lucide-react-native/icons/hourglass";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { TrackerColor } from "@/api/types";
import { AppText } from "@/components/AppText";
import { ForecastTimeline } from "@/components/charts/ForecastTimeline";
import { SPACING } from "@/constants/theme";
import { useFormatter } from "@/hooks/useFormatter";
import {
  computeForecast,
  FORECAST_MIN_ENTRY_COUNT,
  selectForecastWindow,
} from "@/lib/forecast/forecast";
import { preventWrapping } from "@/lib/preventWrapping";
import { getZonedDay } from "@/lib/time/zonedDays";
import { ForecastNotice } from "@/screens/insights/ForecastNotice";

interface ForecastViewProps {
  /** When the tracker's entries occurred, oldest first. */
  times: readonly number[];
  /** The daily pattern's estimate, where it has one. */
  usualTime: number | null;
  now: number;
  color: TrackerColor;
}

const TIMELINE_ENTRY_COUNT = 3;

export function ForecastView({
  times,
  usualTime,
  now,
  color,
}: ForecastViewProps): ReactNode {
  const { t } = useTranslation("insights");
  const { formatClockTime, formatDay, formatDuration, timeZone } =
    useFormatter();

  function formatWhen(instant: number): string {
    const time = formatClockTime(instant);
    const day = getZonedDay(instant, timeZone);
    switch (day - getZonedDay(now, timeZone)) {
      case 0:
        return t("forecast.when.today", { time });
      case 1:
        return t("forecast.when.tomorrow", { time });
      case -1:
        return t("forecast.when.yesterday", { time });
      default:
        return t("forecast.when.date", {
          time,
          date: formatDay(day, "monthDay"),
        });
    }
  }

  const forecast = computeForecast(times, now);
  if (!forecast) {
    const count =
      FORECAST_MIN_ENTRY_COUNT - selectForecastWindow(times, now).length;
    return (
      <ForecastNotice
        icon={HourglassIcon}
        title={t("forecast.notEnoughHistory")}
        message={t("forecast.entriesNeeded", { count })}
      />
    );
  }

  const deviation = t("forecast.deviation", {
    duration: preventWrapping(formatDuration(forecast.standardDeviationMs)),
  });
  return (
    <View>
      <ForecastTimeline
        times={times.slice(-TIMELINE_ENTRY_COUNT)}
        now={now}
        forecast={forecast}
        color={color}
        estimateLabel={t("forecast.estimate")}
        nowLabel={t("forecast.now")}
      />
      <AppText variant="secondary" style={styles.estimate}>
        <AppText variant="smallLabel">
          {t(
            forecast.expectedAt < now
              ? "forecast.wasExpected"
              : "forecast.expected",
            { when: formatWhen(forecast.expectedAt) },
          )}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {` ${deviation}`}
        </AppText>
      </AppText>
      {usualTime !== null && (
        <AppText variant="secondary" color="textSecondary">
          {t(
            usualTime < now ? "forecast.usualTimeWas" : "forecast.usuallyNext",
            { when: formatWhen(usualTime) },
          )}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  estimate: { marginTop: SPACING.sm },
});
