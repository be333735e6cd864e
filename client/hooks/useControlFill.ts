import { createContext, use } from "react";

import { useTheme } from "@/hooks/useTheme";

export const IsOnCardContext = createContext(false);

/** Returns the fill that sets a control off from what is behind it: the screen or a card. */
export function useControlFill(): string {
  const { colors } = useTheme();
  return use(IsOnCardContext) ? colors.background : colors.surface;
}
