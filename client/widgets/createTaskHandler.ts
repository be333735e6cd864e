import pLimit from "p-limit";
import type { WidgetTaskHandler } from "react-native-android-widget";

import { applyDeviceLanguage } from "@/locales/i18n";
import type { AppRuntime } from "@/stores/AppRuntime";
import { LOG_CLICK_ACTION } from "@/widgets/android/QuickLogTile";
import { logWidgetTap } from "@/widgets/logWidgetTap";
import { renderWidget } from "@/widgets/renderWidget";
import { selectWidgetState } from "@/widgets/selectWidgetState";

/**
 * Handles the Android widgets' taps and scheduled updates. They run in the app's
 * JavaScript runtime, open or closed, so `runtime` stays the outbox's only writer.
 */
export function createTaskHandler(
  runtime: AppRuntime,
  apiUrl: string,
): WidgetTaskHandler {
  const enqueueTap = pLimit(1);
  const getState = () => selectWidgetState(runtime.store.getState(), apiUrl);

  return async (task) => {
    if (task.widgetAction === "WIDGET_DELETED") return;
    // Without a mounted app, nothing else notices a changed language.
    applyDeviceLanguage();
    const session = await runtime.restoreSession();
    const drawWidget = () =>
      task.renderWidget(
        renderWidget(task.widgetInfo, getState(), runtime.clock.getNow()),
      );

    if (session && task.clickAction === LOG_CLICK_ACTION) {
      const tap = {
        trackerId: String(task.clickActionData?.trackerId),
        time: runtime.clock.getNow(),
      };
      await enqueueTap(() => logWidgetTap(tap, session.engine, getState));
    }
    drawWidget();
    if (session) {
      await session.engine.syncAll();
      drawWidget();
    }
  };
}
