import type { QueuedTap, WatchStatus } from "@/lib/widgets/types";
import type { WidgetBridge } from "@/services/widgetBridge";

import { useDevSettings } from "../devSettings";

// localStorage stands in for the app group directory, so a test can play the widget.
const STATE_KEY = "dev-widget-state";
const TAPS_KEY = "dev-widget-taps";

function readTaps(): QueuedTap[] {
  return JSON.parse(localStorage.getItem(TAPS_KEY) ?? "[]") as QueuedTap[];
}

/** The `watch` setting selects the watch's situation. `unsupported` also imitates Android's launcher. */
export function createBrowserWidgetBridge(): WidgetBridge {
  const listeners = new Set<(status: WatchStatus) => void>();
  let hasSentSession = false;

  function getStatus(): WatchStatus {
    const { watch } = useDevSettings.getState();
    if (watch !== "inRange" && watch !== "outOfRange") return watch;
    if (!hasSentSession) return "disconnected";
    return watch === "inRange" ? "connected" : "connecting";
  }

  function notifyListeners(): void {
    listeners.forEach((listener) => listener(getStatus()));
  }

  useDevSettings.subscribe(notifyListeners);

  return {
    async publishState(state) {
      localStorage.setItem(STATE_KEY, JSON.stringify(state));
    },
    readQueuedTaps: async () => readTaps(),
    async removeQueuedTap(id) {
      const remainingTaps = readTaps().filter((tap) => tap.id !== id);
      localStorage.setItem(TAPS_KEY, JSON.stringify(remainingTaps));
    },
    registerTaskHandler() {},
    canRequestWidget: () => getStatus() === "unsupported",
    requestWidget: async () => false,
    getWatchStatus: async () => getStatus(),
    onWatchStatusChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async connectWatch() {
      hasSentSession = true;
      notifyListeners();
    },
    async disconnectWatch() {
      hasSentSession = false;
      notifyListeners();
    },
  };
}
