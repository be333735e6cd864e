import type { TrackerColor } from "@/api/types";
import { type ColorScheme, THEMES } from "@/constants/theme";

/** Keyed by the value that the API stores, which is also the light theme's color. */
const PRESETS = {
  "#C0362C": { name: "red", dark: "#FF8F85" },
  "#B24A0B": { name: "orange", dark: "#FFA566" },
  "#8F6200": { name: "amber", dark: "#F0C24B" },
  "#587310": { name: "lime", dark: "#B7D65C" },
  "#1E7A43": { name: "green", dark: "#6FD598" },
  "#0B766E": { name: "teal", dark: "#5AD3C6" },
  "#0E7194": { name: "cyan", dark: "#6BCBEF" },
  "#2563C9": { name: "blue", dark: "#8AB6FF" },
  "#5850CF": { name: "indigo", dark: "#AFA9FF" },
  "#8B3FC0": { name: "purple", dark: "#D4A2FA" },
  "#BD2F76": { name: "pink", dark: "#FF96C8" },
  "#825B42": { name: "brown", dark: "#D5B197" },
} as const satisfies Record<TrackerColor, { name: string; dark: string }>;

export const TRACKER_COLORS = Object.keys(PRESETS) as TrackerColor[];

export interface TrackerPalette {
  /** Icons, values, bars and round actions. */
  solid: string;
  /** Content drawn on `solid`. */
  onSolid: string;
  /** Translucent background of an icon. */
  tint: string;
  /** Translucent background of a tile or card. */
  surface: string;
}

export function getTrackerPalette(
  color: TrackerColor,
  scheme: ColorScheme,
): TrackerPalette {
  const solid = scheme === "dark" ? PRESETS[color].dark : color;
  return {
    solid,
    onSolid: THEMES[scheme].colors.background,
    tint: `${solid}24`,
    surface: `${solid}18`,
  };
}

/** Returns the key of the color's name under `common:colors`. */
export function getTrackerColorName(
  color: TrackerColor,
): (typeof PRESETS)[TrackerColor]["name"] {
  return PRESETS[color].name;
}

/** Maps `name` to a preset, the same one on every device. */
export function getColorForName(name: string): TrackerColor {
  const codeSum = [...name].reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0,
  );
  return TRACKER_COLORS[codeSum % TRACKER_COLORS.length] as TrackerColor;
}
