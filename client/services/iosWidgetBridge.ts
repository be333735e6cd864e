import { type NativeModule, requireNativeModule } from "expo";

import type { QueuedTap, WatchStatus } from "@/lib/widgets/types";
import type { WidgetBridge } from "@/services/widgetBridge";

/** Defined in modules/widget-bridge/ios/WidgetBridgeModule.swift. */
declare class WidgetBridgeModule extends NativeModule<{
  onWatchStatusChange: (event: { status: WatchStatus }) => void;
}> {
  publishState(json: string, hasSnapshot: boolean): Promise<void>;
  readTaps(): Promise<string[]>;
  removeTap(id: string): Promise<void>;
  getWatchStatus(): Promise<WatchStatus>;
  connectWatch(sessionJson: string): Promise<void>;
  disconnectWatch(): Promise<void>;
}

/** iOS widgets run as Swift in a process of their own, and only the user can add one. */
export function createIosWidgetBridge(): WidgetBridge {
  const module = requireNativeModule<WidgetBridgeModule>("WidgetBridge");
  return {
    publishState: (state) =>
      module.publishState(JSON.stringify(state), state.status === "ready"),
    async readQueuedTaps() {
      const documents = await module.readTaps();
      return documents.map((json) => JSON.parse(json) as QueuedTap);
    },
    removeQueuedTap: (id) => module.removeTap(id),
    registerTaskHandler() {},
    canRequestWidget: () => false,
    requestWidget: async () => false,
    getWatchStatus: () => module.getWatchStatus(),
    onWatchStatusChange(listener) {
      const subscription = module.addListener("onWatchStatusChange", (event) =>
        listener(event.status),
      );
      return () => subscription.remove();
    },
    connectWatch: ({ sessionToken, user }) =>
      module.connectWatch(
        JSON.stringify({ sessionToken, user: { id: user.id } }),
      ),
    disconnectWatch: () => module.disconnectWatch(),
  };
}
