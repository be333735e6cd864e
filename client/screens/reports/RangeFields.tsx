import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppPressable } from "@/components/AppPressable";
import { AppText } from "@/components/AppText";
import { RADII, SPACING } from "@/constants/theme";
import { useFormatter } from "@/hooks/useFormatter";
import { useIsCompact } from "@/hooks/useIsCompact";
import { useServices } from "@/hooks/useServices";
import { useTheme } from "@/hooks/useTheme";
import { joinLabels } from "@/lib/joinLabels";
import { type DayRange, moveRangeBound } from "@/lib/time/dayRange";
import {
  type DayNumber,
  getZonedDay,
  getZonedDayStart,
} from "@/lib/time/zonedDays";

interface RangeFieldsProps {
  range: DayRange;
  today: DayNumber;
  onChange: (range: DayRange) => void;
}

const BOUNDS = ["firstDay", "lastDay"] as const;
const MIN_ROW_WIDTH = 300;

export function RangeFields({
  range,
  today,
  onChange,
}: RangeFieldsProps): ReactNode {
  const { t } = useTranslation("reports");
  const { colors, scheme } = useTheme();
  const { formatDay, timeZone } = useFormatter();
  const { DatePicker } = useServices();
  const isStacked = useIsCompact(MIN_ROW_WIDTH);
  const [editedBound, setEditedBound] = useState<keyof DayRange | null>(null);

  return (
    <>
      <View style={isStacked ? styles.column : styles.row}>
        {BOUNDS.map((bound) => {
          const isEdited = bound === editedBound;
          return (
            <AppPressable
              key={bound}
              label={joinLabels(t(`filters.${bound}`), formatDay(range[bound]))}
              aria-expanded={isEdited}
              onPress={() => setEditedBound(isEdited ? null : bound)}
              style={[
                styles.field,
                !isStacked && styles.fieldInRow,
                {
                  backgroundColor: colors.surface,
                  borderColor: isEdited ? colors.primary : colors.surface,
                },
              ]}
            >
              <AppText variant="footnote" color="textSecondary">
                {t(`filters.${bound}`)}
              </AppText>
              <AppText variant="label">{formatDay(range[bound])}</AppText>
            </AppPressable>
          );
        })}
      </View>
      {editedBound && (
        <DatePicker
          key={editedBound}
          mode="date"
          value={getZonedDayStart(range[editedBound], timeZone)}
          maximum={getZonedDayStart(today + 1, timeZone) - 1}
          timeZone={timeZone}
          isDark={scheme === "dark"}
          onChange={(time) =>
            onChange(
              moveRangeBound(range, editedBound, getZonedDay(time, timeZone)),
            )
          }
          onDismiss={() => setEditedBound(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.sm },
  column: { gap: SPACING.sm },
  fieldInRow: { flex: 1 },
  field: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 2,
    borderRadius: RADII.input,
  },
});
