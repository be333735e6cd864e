import { applyDeviceLanguage, i18n } from "@/locales/i18n";
import { reconcileNotifications } from "@/reminders/reconcileNotifications";
import type { Services } from "@/services/types";
import type { ActiveSession, AppRuntime } from "@/stores/AppRuntime";
import { selectReminderViews } from "@/stores/reminderView";
import { coalesceCalls } from "@/sync/coalesceCalls";
import { tolerateFailure } from "@/sync/tolerateFailure";

/** Keeps the phone's notifications in step with the session's reminders and entries, in the background too. */
export function connectReminders(
  runtime: AppRuntime,
  {
    backgroundTasks,
    deviceEvents,
    pushGateway,
  }: Pick<Services, "backgroundTasks" | "deviceEvents" | "pushGateway">,
): void {
  const updateNotifications = coalesceCalls(async () => {
    const { status, session } = runtime.store.getState();
    if (status === "loading") return;
    const views = session
      ? selectReminderViews(
          session.reminders.store.getState(),
          session.engine.store.getState(),
        )
      : [];
    await tolerateFailure(
      "schedule reminders",
      reconcileNotifications(pushGateway, views, runtime.clock.getNow()),
    );
  });

  async function refreshAndSchedule(): Promise<void> {
    await runtime.store.getState().session?.reminders.refreshReminders();
    await updateNotifications();
  }

  /** The subscriptions end with the session's stores. */
  function watchSession({ engine, reminders }: ActiveSession): void {
    reminders.store.subscribe(() => void updateNotifications());
    engine.store.subscribe((state, previous) => {
      if (
        state.cachedNests !== previous.cachedNests ||
        state.outbox !== previous.outbox
      )
        void updateNotifications();
      if (state.isOnline && !previous.isOnline)
        void reminders.refreshReminders();
    });
    void reminders.refreshReminders();
  }

  runtime.store.subscribe(({ session }, previous) => {
    if (session && session.engine !== previous.session?.engine)
      watchSession(session);
    if (!session && previous.session)
      void tolerateFailure(
        "dismiss notifications",
        pushGateway.dismissDelivered(),
      );
    void updateNotifications();
  });
  i18n.on("languageChanged", () => void updateNotifications());
  // The permission, the time zone or another phone's reminders may have changed meanwhile.
  deviceEvents.onForegroundChange((isForeground) => {
    if (isForeground) void refreshAndSchedule();
  });

  async function syncInBackground(): Promise<boolean> {
    applyDeviceLanguage();
    const session = await runtime.restoreSession();
    const hasSynced = (await session?.engine.syncAll()) ?? true;
    await refreshAndSchedule();
    return hasSynced;
  }
  void tolerateFailure(
    "register the background task",
    backgroundTasks.registerSyncTask(syncInBackground),
  );
}
