import { getTrackerPalette } from "@/constants/trackerColors";
import { useTheme } from "@/hooks/useTheme";

type DrawingColors = Record<
  | "paper"
  | "line"
  | "primary"
  | "onPrimary"
  | "orange"
  | "gold"
  | "green"
  | "blue"
  | "purple",
  string
>;

const GOLD = "#E7BE5A";

export function useDrawingColors(): DrawingColors {
  const { colors, scheme } = useTheme();
  return {
    paper: scheme === "dark" ? colors.surfaceRaised : colors.background,
    line: scheme === "dark" ? "#3F5C4A" : colors.border,
    primary: colors.primary,
    onPrimary: colors.onPrimary,
    gold: GOLD,
    orange: getTrackerPalette("#B24A0B", scheme).solid,
    green: getTrackerPalette("#1E7A43", scheme).solid,
    blue: getTrackerPalette("#2563C9", scheme).solid,
    purple: getTrackerPalette("#8B3FC0", scheme).solid,
  };
}
