export type ColorScheme = "light" | "dark";
export type ThemePreference = ColorScheme | "system";

const LIGHT_COLORS = {
  background: "#FFFFFF",
  surface: "#F4F6F2",
  surfaceRaised: "#E7EBE4",
  border: "#DDE3DA",
  text: "#17211B",
  textSecondary: "#566259",
  primary: "#1F4D36",
  onPrimary: "#FFFFFF",
  warning: "#7A4E00",
  warningSurface: "#FCEFD0",
  danger: "#B3261E",
  dangerSurface: "#FBE9E7",
  backdrop: "#00000080",
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type ThemeColors = Record<ColorName, string>;

const DARK_COLORS: ThemeColors = {
  background: "#0C1511",
  surface: "#15231B",
  surfaceRaised: "#203328",
  border: "#2A4133",
  text: "#ECF1ED",
  textSecondary: "#A2B1A7",
  primary: "#E7BE5A",
  onPrimary: "#1B1400",
  warning: "#F2CF7E",
  warningSurface: "#372C10",
  danger: "#FF9A8F",
  dangerSurface: "#3A1D19",
  backdrop: "#000000A6",
};

export interface Theme {
  scheme: ColorScheme;
  colors: ThemeColors;
}

export const THEMES: Record<ColorScheme, Theme> = {
  light: { scheme: "light", colors: LIGHT_COLORS },
  dark: { scheme: "dark", colors: DARK_COLORS },
};

export type Tone = "neutral" | "warning" | "danger";

export const TONE_COLORS: Record<
  Tone,
  { content: ColorName; fill: ColorName }
> = {
  neutral: { content: "text", fill: "surfaceRaised" },
  warning: { content: "warning", fill: "warningSurface" },
  danger: { content: "danger", fill: "dangerSurface" },
};

export const SPACING = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
} as const;

export const RADII = {
  input: 12,
  tile: 20,
  card: 24,
  sheet: 32,
  pill: 9999,
} as const;

export const SIZES = {
  touchTarget: 44,
  input: 48,
  button: 52,
  header: 60,
  floatingButton: 64,
  /** Excludes the bottom safe area inset. */
  tabBar: 56,
} as const;

export const FONTS = {
  regular: "Montserrat_400Regular",
  semibold: "Montserrat_600SemiBold",
  bold: "Montserrat_700Bold",
} as const;

export const TYPOGRAPHY = {
  display: { fontFamily: FONTS.bold, fontSize: 32, lineHeight: 40 },
  title: { fontFamily: FONTS.bold, fontSize: 24, lineHeight: 32 },
  heading: { fontFamily: FONTS.semibold, fontSize: 18, lineHeight: 26 },
  button: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 24 },
  label: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 24 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 24 },
  smallLabel: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 20 },
  secondary: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.semibold, fontSize: 12, lineHeight: 16 },
  footnote: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
} as const;

export type TextVariant = keyof typeof TYPOGRAPHY;

export const MAX_FONT_SCALE = 2;
/** Headers do not scroll, so they grow less. */
export const MAX_HEADER_FONT_SCALE = 1.4;
/** A sign-in or invite code is already large, and must fit one line. */
export const MAX_CODE_FONT_SCALE = 1.25;
export const DISABLED_OPACITY = 0.45;
export const SPRING = { damping: 24, mass: 0.5, stiffness: 320 } as const;
