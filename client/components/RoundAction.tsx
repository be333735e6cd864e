import CheckIcon from "lucide-react-native/icons/check";
import PlusIcon from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Tracker } from "@/api/types";
import { AppPressable } from "@/components/AppPressable";
import { RADII, SIZES } from "@/constants/theme";
import { useTrackerPalette } from "@/hooks/useTheme";

interface RoundActionProps {
  tracker: Pick<Tracker, "color" | "kind">;
  label: string;
  onPress: () => void;
  /** The visible diameter. The touch target is never below 44 points. */
  size?: number;
  disabled?: boolean;
}

/** A tracker's log button: a check mark when one tap logs, a plus when a form opens. */
export function RoundAction({
  tracker,
  label,
  onPress,
  size = SIZES.touchTarget,
  disabled,
}: RoundActionProps): ReactNode {
  const palette = useTrackerPalette(tracker.color);
  const Icon = tracker.kind === "completion" ? CheckIcon : PlusIcon;
  return (
    <AppPressable
      label={label}
      onPress={onPress}
      disabled={disabled}
      style={styles.centered}
    >
      <View
        style={[
          styles.centered,
          { width: size, height: size, backgroundColor: palette.solid },
        ]}
      >
        <Icon size={size / 2} strokeWidth={2.25} color={palette.onSolid} />
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  centered: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
  },
});
