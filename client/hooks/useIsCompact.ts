import { useWindowDimensions } from "react-native";

/** Returns true when a narrow screen or large text leaves less room than `minWidth` points do at the default text size. */
export function useIsCompact(minWidth = 360): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minWidth;
}
