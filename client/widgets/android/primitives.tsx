// react-native-android-widget calls components as plain functions, so no file
// in this directory may use hooks or be transformed by the React Compiler.
"use no memo";

import codePoints from "lucide-static/font/codepoints.json";
import type { JSX } from "react";
import { PixelRatio } from "react-native";
import {
  FlexWidget,
  type HexColor,
  TextWidget,
  type TextWidgetStyle,
} from "react-native-android-widget";

import { FONTS, type Theme } from "@/constants/theme";
import type { Formatter } from "@/lib/format/createFormatter";
import { joinCaption } from "@/lib/joinCaption";
import type {
  WidgetEntry,
  WidgetSnapshot,
  WidgetTracker,
} from "@/lib/widgets/types";
import { i18n } from "@/locales/i18n";

export interface WidgetContext {
  snapshot: WidgetSnapshot;
  theme: Theme;
  now: number;
  /** The widget's height in dp. */
  height: number;
  createId: () => string;
  formatter: Formatter;
  formatTime: (timestamp: string) => string;
}

interface LabelProps {
  text: string;
  color: string;
  size: number;
  weight?: "regular" | "semibold";
  maxLines?: number;
  style?: TextWidgetStyle;
}

interface IconProps {
  name: string;
  color: string;
  size: number;
}

interface IconCircleProps extends IconProps {
  backgroundColor: string;
}

const CODE_POINTS: Record<string, number> = codePoints;
/** A widget has a fixed size and cannot scroll, so larger text would be clipped. */
const MAX_FONT_SCALE = 1.15;

export const t = i18n.getFixedT(null, "widgets");

export function formatTitle({ name, subjectName }: WidgetTracker): string {
  return joinCaption(name, subjectName);
}

/** `text`, or the sync state of an entry that the server does not have yet. */
export function getEntryCaption(
  text: string,
  { syncState }: WidgetEntry,
  { colors }: Theme,
): { text: string; color: string } {
  if (!syncState) return { text, color: colors.textSecondary };
  return {
    text: t(`widget.${syncState}`),
    color: syncState === "pending" ? colors.warning : colors.danger,
  };
}

export function Label({
  text,
  color,
  size,
  weight = "regular",
  maxLines = 1,
  style,
}: LabelProps): JSX.Element {
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      allowFontScaling={false}
      style={{
        color: color as HexColor,
        fontFamily: FONTS[weight],
        fontSize: size * Math.min(PixelRatio.getFontScale(), MAX_FONT_SCALE),
        ...style,
      }}
    />
  );
}

/** A glyph of the Lucide font. An unknown `name` gives the app's default tracker icon. */
export function Icon({ name, color, size }: IconProps): JSX.Element {
  return (
    <TextWidget
      text={String.fromCodePoint(
        CODE_POINTS[name] ?? codePoints["circle-check"],
      )}
      allowFontScaling={false}
      style={{ color: color as HexColor, fontFamily: "lucide", fontSize: size }}
    />
  );
}

export function IconCircle({
  backgroundColor,
  size,
  ...iconProps
}: IconCircleProps): JSX.Element {
  return (
    <FlexWidget
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        alignItems: "center",
        justifyContent: "center",
        backgroundColor: backgroundColor as HexColor,
      }}
    >
      <Icon {...iconProps} size={size / 2} />
    </FlexWidget>
  );
}
