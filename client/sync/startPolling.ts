import { POLL_INTERVAL_MS } from "@/constants/timing";
import type { DeviceEvents } from "@/services/deviceEvents";
import type { SyncEngine } from "@/sync/SyncEngine";

/**
 * Polls the current nest while the app is in the foreground, and syncs every
 * nest on start, resume and reconnect. Returns the function that stops it.
 */
export function startPolling(
  engine: SyncEngine,
  deviceEvents: DeviceEvents,
): () => void {
  let isFullSyncDue = true;

  async function syncAllNests(): Promise<void> {
    isFullSyncDue = !(await engine.syncAllNests());
  }

  function syncAll(): void {
    void engine.sendOutbox();
    void syncAllNests();
  }

  function pollIfForeground(): void {
    if (!deviceEvents.isForeground()) return;
    const { currentNestId } = engine.store.getState();
    void (isFullSyncDue || !currentNestId
      ? syncAllNests()
      : engine.syncNest(currentNestId));
  }

  syncAll();
  const timer = setInterval(pollIfForeground, POLL_INTERVAL_MS);
  const unsubscribeFromReconnect = deviceEvents.onReconnect(syncAll);
  const unsubscribeFromForeground = deviceEvents.onForegroundChange(
    (isForeground) => {
      if (isForeground) syncAll();
    },
  );

  return () => {
    clearInterval(timer);
    unsubscribeFromReconnect();
    unsubscribeFromForeground();
  };
}
