import { MINUTE_MS } from "@/lib/time/durations";
import type { WidgetState } from "@/lib/widgets/types";
import { i18n } from "@/locales/i18n";
import type { WidgetBridge } from "@/services/widgetBridge";
import type { AppRuntime } from "@/stores/AppRuntime";
import { coalesceCalls } from "@/sync/coalesceCalls";
import { selectWidgetState } from "@/widgets/selectWidgetState";

/** Widgets show `updatedAt` to the minute, so most idle polls leave the key unchanged. */
function buildChangeKey(state: WidgetState): string {
  if (state.status !== "ready") return state.status;
  const { updatedAt, ...content } = state.snapshot;
  const updatedMinute = Math.floor(Date.parse(updatedAt) / MINUTE_MS);
  return JSON.stringify({ content, updatedMinute });
}

/** Returns a function that publishes the current state if it or the language changed since the last call. */
export function createPublisher(
  runtime: AppRuntime,
  bridge: WidgetBridge,
  apiUrl: string,
): () => Promise<void> {
  let publishedKey: string | null = null;
  return coalesceCalls(async () => {
    const sessionState = runtime.store.getState();
    if (sessionState.status === "loading") return;
    const state = selectWidgetState(sessionState, apiUrl);
    const key = `${i18n.language}:${buildChangeKey(state)}`;
    if (key === publishedKey) return;
    await bridge.publishState(state);
    publishedKey = key;
  });
}
