import CheckIcon from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { TrackerColor } from "@/api/types";
import { AppPressable } from "@/components/AppPressable";
import { RADII, SPACING } from "@/constants/theme";
import {
  getTrackerColorName,
  getTrackerPalette,
  TRACKER_COLORS,
} from "@/constants/trackerColors";
import { useTheme } from "@/hooks/useTheme";

interface ColorPickerProps {
  value: TrackerColor;
  onChange: (color: TrackerColor) => void;
}

export function ColorPicker({ value, onChange }: ColorPickerProps): ReactNode {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  return (
    <View role="radiogroup" style={styles.grid}>
      {TRACKER_COLORS.map((color) => {
        const { solid, onSolid } = getTrackerPalette(color, scheme);
        return (
          <AppPressable
            key={color}
            role="radio"
            label={t(`colors.${getTrackerColorName(color)}`)}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            style={styles.cell}
          >
            <View style={[styles.swatch, { backgroundColor: solid }]}>
              {color === value && (
                <CheckIcon size={20} strokeWidth={2.5} color={onSolid} />
              )}
            </View>
          </AppPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", rowGap: SPACING.xs },
  // Six to a row even on the narrowest phone, where a cell is just under the usual minimum width.
  cell: {
    width: "16.6%",
    minWidth: 0,
    alignItems: "center",
    justifyContent: "center",
  },
  swatch: {
    width: 36,
    height: 36,
    borderRadius: RADII.pill,
    alignItems: "center",
    justifyContent: "center",
  },
});
