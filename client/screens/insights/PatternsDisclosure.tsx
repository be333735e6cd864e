import ChevronDownIcon from "lucide-react-native/icons/chevron-down";
import ChevronUpIcon from "lucide-react-native/icons/chevron-up";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { Entry, TrackerColor } from "@/api/types";
import { AppPressable } from "@/components/AppPressable";
import { AppText } from "@/components/AppText";
import { SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import type { TrackerInsights } from "@/lib/insights/trackerInsights";
import type { DayNumber } from "@/lib/time/zonedDays";
import { CalendarSection } from "@/screens/insights/CalendarSection";
import { TimeOfDaySection } from "@/screens/insights/TimeOfDaySection";

interface PatternsDisclosureProps {
  entries: readonly Entry[];
  insights: TrackerInsights;
  today: DayNumber;
  color: TrackerColor;
}

/** The last row of a chart card, which expands to the calendar and the time of day. */
export function PatternsDisclosure({
  entries,
  insights,
  today,
  color,
}: PatternsDisclosureProps): ReactNode {
  const { t } = useTranslation("insights");
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const ExpandIcon = isExpanded ? ChevronUpIcon : ChevronDownIcon;

  return (
    <>
      <AppPressable
        label={t("showPatterns")}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={[styles.row, { borderColor: colors.border }]}
      >
        <AppText variant="smallLabel" color="primary" style={styles.label}>
          {t("showPatterns")}
        </AppText>
        <ExpandIcon size={20} color={colors.primary} />
      </AppPressable>
      {isExpanded && (
        <CalendarSection entries={entries} today={today} color={color} />
      )}
      {isExpanded && insights.totals.count > 0 && (
        <TimeOfDaySection insights={insights} color={color} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    marginBottom: -SPACING.sm,
    paddingTop: SPACING.xs,
    borderTopWidth: 1,
  },
  label: { flex: 1 },
});
