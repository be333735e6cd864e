import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { TrackerColor } from "@/api/types";
import { AppPressable } from "@/components/AppPressable";
import { Sheet } from "@/components/Sheet";
import { TrackerIcon } from "@/components/TrackerIcon";
import { TRACKER_ICON_NAMES } from "@/constants/icons";
import { SPACING } from "@/constants/theme";

interface IconPickerSheetProps {
  color: TrackerColor;
  value: string;
  /** Followed by `onClose`. */
  onChange: (icon: string) => void;
  onClose: () => void;
}

export function IconPickerSheet({
  color,
  value,
  onChange,
  onClose,
}: IconPickerSheetProps): ReactNode {
  const { t } = useTranslation(["trackers", "common"]);

  function selectIcon(icon: string): void {
    onChange(icon);
    onClose();
  }

  return (
    <Sheet title={t("editor.chooseIcon")} onClose={onClose}>
      <View role="radiogroup" style={styles.grid}>
        {TRACKER_ICON_NAMES.map((icon) => (
          <AppPressable
            key={icon}
            role="radio"
            label={t(`common:icons.${icon}`)}
            aria-checked={icon === value}
            onPress={() => selectIcon(icon)}
            style={styles.cell}
          >
            <TrackerIcon
              tracker={{ icon, color }}
              size={48}
              variant={icon === value ? "solid" : "tinted"}
            />
          </AppPressable>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", rowGap: SPACING.md },
  cell: { width: "20%", alignItems: "center" },
});
