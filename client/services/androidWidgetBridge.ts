import {
  registerWidgetTaskHandler,
  requestPinWidget,
  requestWidgetUpdate,
} from "react-native-android-widget";

import { createId } from "@/services/createId";
import type { WidgetBridge } from "@/services/widgetBridge";
import { renderWidget, WIDGET_NAMES } from "@/widgets/renderWidget";

/** Android widgets write to the outbox directly, so they queue no taps. There is no Wear OS app. */
export function createAndroidWidgetBridge(): WidgetBridge {
  return {
    async publishState(state) {
      await Promise.all(
        WIDGET_NAMES.map((widgetName) =>
          requestWidgetUpdate({
            widgetName,
            renderWidget: (info) =>
              renderWidget(info, state, Date.now(), createId),
          }),
        ),
      );
    },
    readQueuedTaps: async () => [],
    async removeQueuedTap() {},
    registerTaskHandler: registerWidgetTaskHandler,
    canRequestWidget: () => true,
    requestWidget: (widgetName) => requestPinWidget({ widgetName }),
    getWatchStatus: async () => "unsupported",
    onWatchStatusChange: () => () => {},
    async connectWatch() {},
    async disconnectWatch() {},
  };
}
