import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppPressable } from "@/components/AppPressable";
import { AppText } from "@/components/AppText";
import { RADII, SIZES } from "@/constants/theme";
import { useFormatter } from "@/hooks/useFormatter";
import { useTheme } from "@/hooks/useTheme";

interface WeekdayButtonProps {
  weekday: number;
  selected: boolean;
  onPress: () => void;
}

/** One seventh of a row, so that the week never wraps. */
export function WeekdayButton({
  weekday,
  selected,
  onPress,
}: WeekdayButtonProps): ReactNode {
  const { colors } = useTheme();
  const { formatWeekday } = useFormatter();
  return (
    <AppPressable
      role="checkbox"
      label={formatWeekday(weekday, "long")}
      aria-checked={selected}
      onPress={onPress}
      style={styles.target}
    >
      <View
        style={[
          styles.circle,
          { backgroundColor: selected ? colors.primary : colors.surface },
        ]}
      >
        <AppText
          variant="smallLabel"
          color={selected ? "onPrimary" : "text"}
          maxFontSizeMultiplier={1.5}
        >
          {formatWeekday(weekday, "narrow")}
        </AppText>
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  target: {
    flex: 1,
    minWidth: 0,
    alignItems: "center",
    justifyContent: "center",
  },
  circle: {
    width: "90%",
    maxWidth: SIZES.touchTarget,
    aspectRatio: 1,
    borderRadius: RADII.pill,
    alignItems: "center",
    justifyContent: "center",
  },
});
