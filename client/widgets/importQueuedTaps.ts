import type { WidgetBridge } from "@/services/widgetBridge";
import type { ActiveSession } from "@/stores/AppRuntime";

/**
 * Moves the signed-in user's queued taps into the outbox. A tap leaves the queue only once
 * the outbox has stored it, and keeps its id, so a repeat after a crash adds no second entry.
 */
export async function importQueuedTaps(
  { user, engine }: ActiveSession,
  bridge: WidgetBridge,
): Promise<void> {
  const taps = (await bridge.readQueuedTaps())
    .filter(({ userId }) => userId === user.id)
    .sort(
      (first, second) =>
        Date.parse(first.occurredAt) - Date.parse(second.occurredAt),
    );
  for (const { id, nestId, trackerId, occurredAt } of taps) {
    await engine.entries.createEntries(nestId, [
      { id, trackerId, loggedAt: occurredAt },
    ]);
    await bridge.removeQueuedTap(id);
  }
}
