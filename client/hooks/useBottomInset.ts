import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { use } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SIZES, SPACING } from "@/constants/theme";

/** Returns the height that the tab bar, or else the system bar, covers at the bottom of the screen. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  return use(BottomTabBarHeightContext) ?? insets.bottom;
}

/** Returns the `contentContainerStyle` that lets a screen's list scroll clear of everything that floats over it. */
export function useListPadding({ hasFloatingButton = false } = {}): {
  paddingHorizontal: number;
  paddingBottom: number;
} {
  const buttonClearance = hasFloatingButton
    ? SIZES.floatingButton + SPACING.lg
    : 0;
  return {
    paddingHorizontal: SPACING.lg,
    paddingBottom: useBottomInset() + SPACING.lg + buttonClearance,
  };
}
