import pLimit from "p-limit";
import type { WidgetTaskHandler } from "react-native-android-widget";

import { buildLogUrl } from "@/lib/widgets/quickLog";
import { applyDeviceLanguage } from "@/locales/i18n";
import type { Services } from "@/services/types";
import type { AppRuntime } from "@/stores/AppRuntime";
import {
  LOG_CLICK_ACTION,
  type LogClickData,
} from "@/widgets/android/QuickLogTile";
import { logWidgetTap } from "@/widgets/logWidgetTap";
import { openApp } from "@/widgets/openApp";
import { renderWidget } from "@/widgets/renderWidget";
import { selectWidgetState } from "@/widgets/selectWidgetState";
import { warnOfDuplicate } from "@/widgets/warnOfDuplicate";

/**
 * Handles the Android widgets' taps and scheduled updates. They run in the app's
 * JavaScript runtime, open or closed, so `runtime` stays the outbox's only writer.
 */
export function createTaskHandler(
  runtime: AppRuntime,
  { apiUrl, createId }: Pick<Services, "apiUrl" | "createId">,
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
        renderWidget(
          task.widgetInfo,
          getState(),
          runtime.clock.getNow(),
          createId,
        ),
      );
    if (!session) return drawWidget();

    const { engine } = session;
    if (task.clickAction === LOG_CLICK_ACTION) {
      const { trackerId, entryId } = task.clickActionData as LogClickData;
      const tap = { trackerId, entryId, time: runtime.clock.getNow() };
      const outcome = await enqueueTap(() =>
        logWidgetTap(tap, engine, getState()),
      );
      drawWidget();
      if (outcome === "unavailable") await openApp(buildLogUrl(trackerId));
      if (outcome === "stored")
        await warnOfDuplicate(trackerId, engine, getState);
    } else {
      drawWidget();
    }
    await engine.syncAll();
    drawWidget();
  };
}
