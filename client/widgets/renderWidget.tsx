"use no memo";

import type { JSX } from "react";
import type { WidgetInfo } from "react-native-android-widget";

import { type Theme, THEMES } from "@/constants/theme";
import { formatTimeLabel } from "@/lib/widgets/timeLabel";
import type { WidgetName, WidgetState } from "@/lib/widgets/types";
import { createDeviceFormatter } from "@/locales/createDeviceFormatter";
import { MessageWidget } from "@/widgets/android/MessageWidget";
import { QuickLogWidget } from "@/widgets/android/QuickLogWidget";
import { RecentActivityWidget } from "@/widgets/android/RecentActivityWidget";

/** The receivers that plugins/withAndroidWidgets.js declares. */
export const WIDGET_NAMES: WidgetName[] = ["QuickLog", "RecentActivity"];

export function renderWidget(
  { widgetName, height }: Pick<WidgetInfo, "widgetName" | "height">,
  state: WidgetState,
  now: number,
  createId: () => string,
): { light: JSX.Element; dark: JSX.Element } {
  function renderTheme(theme: Theme): JSX.Element {
    if (state.status !== "ready")
      return <MessageWidget status={state.status} theme={theme} />;

    const { snapshot } = state;
    const formatter = createDeviceFormatter(snapshot.nest.timezone);
    const context = {
      snapshot,
      theme,
      now,
      height,
      createId,
      formatter,
      formatTime: (timestamp: string) =>
        formatTimeLabel(timestamp, now, formatter),
    };
    return widgetName === "QuickLog" ? (
      <QuickLogWidget context={context} />
    ) : (
      <RecentActivityWidget context={context} />
    );
  }
  return { light: renderTheme(THEMES.light), dark: renderTheme(THEMES.dark) };
}
