import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { BackHeader } from "@/components/BackHeader";
import { Screen } from "@/components/Screen";
import { SPACING } from "@/constants/theme";
import { useCloseScreen } from "@/hooks/useCloseScreen";
import { useNest } from "@/hooks/useNest";
import { useToday } from "@/hooks/useToday";
import { getPresetRange, type RangePreset } from "@/lib/reports/rangePresets";
import {
  buildReportRows,
  type ReportFilter,
  selectReportTrackers,
} from "@/lib/reports/reportRows";
import type { DayRange } from "@/lib/time/dayRange";
import type { ScreenProps } from "@/navigation/types";
import { ExportButtons } from "@/screens/reports/ExportButtons";
import { RangeFields } from "@/screens/reports/RangeFields";
import { RangePresets } from "@/screens/reports/RangePresets";
import { ReportFilters } from "@/screens/reports/ReportFilters";
import { ReportLoadState } from "@/screens/reports/ReportLoadState";
import { ReportPreview } from "@/screens/reports/ReportPreview";
import { useReportEntries } from "@/screens/reports/useReportEntries";

export function ReportsScreen({ route }: ScreenProps<"Reports">): ReactNode {
  const { t } = useTranslation("reports");
  const closeScreen = useCloseScreen();
  const { nest, subjects, trackers } = useNest();
  const today = useToday();
  const [period, setPeriod] = useState<RangePreset | DayRange>("last30Days");
  const [filter, setFilter] = useState<ReportFilter>({
    subjectIds: [],
    trackerIds: route.params?.trackerId ? [route.params.trackerId] : [],
  });

  const range =
    typeof period === "string" ? getPresetRange(period, today) : period;
  const scope = {
    range,
    timeZone: nest.timezone,
    trackers: selectReportTrackers(trackers, filter),
    subjects,
  };
  const state = useReportEntries(range);
  const entries = state.status === "ready" ? state.entries : null;
  const rows = entries ? buildReportRows(entries, scope) : [];

  return (
    <Screen
      header={<BackHeader title={t("title")} onBack={closeScreen} />}
      footer={rows.length > 0 && <ExportButtons rows={rows} scope={scope} />}
      contentStyle={styles.content}
    >
      <RangePresets
        preset={typeof period === "string" ? period : null}
        onChange={setPeriod}
      />
      <RangeFields range={range} today={today} onChange={setPeriod} />
      {trackers.length > 0 && (
        <ReportFilters filter={filter} onChange={setFilter} />
      )}
      {state.status === "ready" ? (
        <ReportPreview rows={rows} />
      ) : (
        <ReportLoadState state={state} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.md } });
