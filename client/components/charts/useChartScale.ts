import { useWindowDimensions } from "react-native";

/** Larger labels would leave no room for the bars. */
export const MAX_CHART_SCALE = 1.5;

/** Returns the points per chart unit. SVG text ignores the system's text size, so the whole drawing is magnified. */
export function useChartScale(): number {
  const { fontScale } = useWindowDimensions();
  return Math.min(Math.max(fontScale, 1), MAX_CHART_SCALE);
}
