import { i18n } from "@/locales/i18n";
import type { Services } from "@/services/types";
import type { AppRuntime } from "@/stores/AppRuntime";
import { coalesceCalls } from "@/sync/coalesceCalls";
import { tolerateFailure } from "@/sync/tolerateFailure";
import { createPublisher } from "@/widgets/createPublisher";
import { createTaskHandler } from "@/widgets/createTaskHandler";
import { importQueuedTaps } from "@/widgets/importQueuedTaps";

/** Keeps the widgets and the watch in sync with `runtime`. Call it before the session is restored. */
export function connectWidgets(
  runtime: AppRuntime,
  { apiUrl, createId, deviceEvents, widgetBridge }: Services,
): void {
  const publishState = createPublisher(runtime, widgetBridge, apiUrl);
  const importTaps = coalesceCalls(async () => {
    const { session } = runtime.store.getState();
    if (session) await importQueuedTaps(session, widgetBridge);
  });
  let unsubscribeFromEngine: (() => void) | undefined;

  function requestPublish(): void {
    void tolerateFailure("publish the widget state", publishState());
  }

  function requestTapImport(): void {
    void tolerateFailure("import the widgets' queued taps", importTaps());
  }

  runtime.store.subscribe(({ session }, previous) => {
    unsubscribeFromEngine?.();
    unsubscribeFromEngine = session?.engine.store.subscribe(requestPublish);
    // The watch holds a copy of the session token, which is useless once the token changes.
    const hasTokenChanged =
      previous.session !== null &&
      previous.session.sessionToken !== session?.sessionToken;
    if (!session || hasTokenChanged) {
      void tolerateFailure(
        "disconnect the watch",
        widgetBridge.disconnectWatch(),
      );
    }
    requestTapImport();
    requestPublish();
  });
  i18n.on("languageChanged", requestPublish);
  deviceEvents.onForegroundChange((isForeground) => {
    if (isForeground) requestTapImport();
  });
  widgetBridge.registerTaskHandler(
    createTaskHandler(runtime, { apiUrl, createId }),
  );
}
