import CheckIcon from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { RADII } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

interface SelectionMarkProps {
  shape: "radio" | "checkbox";
  selected: boolean;
}

/** The picture of a radio button or checkbox. Its pressable parent carries the role and state. */
export function SelectionMark({
  shape,
  selected,
}: SelectionMarkProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.mark,
        styles[shape],
        selected
          ? { backgroundColor: colors.primary, borderColor: colors.primary }
          : { borderColor: colors.textSecondary },
      ]}
    >
      {selected && (
        <CheckIcon size={14} strokeWidth={3.5} color={colors.onPrimary} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: 22,
    height: 22,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1.5,
  },
  radio: { borderRadius: RADII.pill },
  checkbox: { borderRadius: 7 },
});
