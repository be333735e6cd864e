import { createContext, use } from "react";

import type { TrackerColor } from "@/api/types";
import { type Theme, THEMES } from "@/constants/theme";
import {
  getTrackerPalette,
  type TrackerPalette,
} from "@/constants/trackerColors";

export const ThemeContext = createContext<Theme>(THEMES.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}

export function useTrackerPalette(color: TrackerColor): TrackerPalette {
  return getTrackerPalette(color, useTheme().scheme);
}
