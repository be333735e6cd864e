import CheckIcon from "lucide-react-native/icons/check";
import XIcon from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Tracker } from "@/api/types";
import { AppPressable } from "@/components/AppPressable";
import { AppText } from "@/components/AppText";
import { RADII, SIZES, SPACING } from "@/constants/theme";
import { useControlFill } from "@/hooks/useControlFill";
import { useTheme, useTrackerPalette } from "@/hooks/useTheme";

interface YesNoInputProps {
  tracker: Pick<Tracker, "name" | "color">;
  value: string;
  onChange: (value: string) => void;
  isInline?: boolean;
}

const OPTIONS = [
  { answer: "yes", Icon: CheckIcon },
  { answer: "no", Icon: XIcon },
] as const;

export function YesNoInput({
  tracker,
  value,
  onChange,
  isInline = false,
}: YesNoInputProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const palette = useTrackerPalette(tracker.color);
  const fill = useControlFill();

  return (
    <View role="radiogroup" aria-label={tracker.name} style={styles.group}>
      {OPTIONS.map(({ answer, Icon }) => {
        const isSelected = answer === value;
        const color = isSelected ? palette.onSolid : colors.text;
        return (
          <AppPressable
            key={answer}
            role="radio"
            label={t(answer)}
            aria-checked={isSelected}
            onPress={() => onChange(answer)}
            style={[
              styles.option,
              !isInline && styles.largeOption,
              { backgroundColor: isSelected ? palette.solid : fill },
            ]}
          >
            <Icon size={isInline ? 18 : 26} strokeWidth={2.5} color={color} />
            <AppText variant={isInline ? "label" : "title"} style={{ color }}>
              {t(answer)}
            </AppText>
          </AppPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", gap: SPACING.sm },
  option: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    alignItems: "center",
    justifyContent: "center",
    columnGap: SPACING.sm,
    minHeight: SIZES.input,
    borderRadius: RADII.input,
  },
  largeOption: { minHeight: 96, borderRadius: RADII.card },
});
