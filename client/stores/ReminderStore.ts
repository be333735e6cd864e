import { createStore } from "zustand/vanilla";

import { RequestError } from "@/api/errors";
import type { Reminder, Schemas } from "@/api/types";
import { getCacheKey } from "@/sync/cache/cacheKeys";
import { tolerateFailure } from "@/sync/tolerateFailure";
import type { SyncContext } from "@/sync/types";

export interface ReminderState {
  /** `null` until the list has been read from the cache or the server. */
  reminders: Reminder[] | null;
  /** When each reminder was last snoozed on this phone, by reminder id. */
  snoozedAt: Record<string, number>;
}

/** The user's reminders in all nests. The server keeps them; the cached copy schedules them offline. */
export class ReminderStore {
  readonly store = createStore<ReminderState>(() => ({
    reminders: null,
    snoozedAt: {},
  }));
  private readonly storageKey: string;

  constructor(
    private readonly context: Pick<
      SyncContext,
      "api" | "getNow" | "signal" | "storage" | "userId"
    >,
  ) {
    this.storageKey = getCacheKey(context.userId, "reminders");
  }

  async load(): Promise<void> {
    const json = await this.context.storage.getItem(this.storageKey);
    if (json !== null) this.store.setState(JSON.parse(json) as ReminderState);
  }

  /** Resolves to whether the server answered. */
  async refreshReminders(): Promise<boolean> {
    const remindersBefore = this.store.getState().reminders;
    try {
      const { reminders } = await this.context.api.get("/reminders");
      // A change made during the request is newer than its response.
      if (this.store.getState().reminders === remindersBefore)
        await this.updateState({ reminders });
      return true;
    } catch (error) {
      if (error instanceof RequestError) return false;
      throw error;
    }
  }

  async saveReminder(
    reminderId: string,
    input: Schemas["ReminderInput"],
  ): Promise<void> {
    const saved = await this.context.api.put("/reminders/{reminderId}", {
      path: { reminderId },
      body: input,
    });
    const reminders = [...this.listOtherReminders(reminderId), saved];
    await this.updateState({
      reminders: reminders.sort((first, second) =>
        first.createdAt < second.createdAt ? -1 : 1,
      ),
    });
  }

  async deleteReminder(reminderId: string): Promise<void> {
    await this.context.api.delete("/reminders/{reminderId}", {
      path: { reminderId },
    });
    await this.updateState({ reminders: this.listOtherReminders(reminderId) });
  }

  async snoozeReminder(reminderId: string): Promise<void> {
    await this.updateState({
      snoozedAt: {
        ...this.store.getState().snoozedAt,
        [reminderId]: this.context.getNow(),
      },
    });
  }

  private listOtherReminders(reminderId: string): Reminder[] {
    return (this.store.getState().reminders ?? []).filter(
      ({ id }) => id !== reminderId,
    );
  }

  private async updateState(changes: Partial<ReminderState>): Promise<void> {
    if (this.context.signal.aborted) return;
    this.store.setState(changes);
    await tolerateFailure(
      "cache the reminders",
      this.context.storage.setItem(
        this.storageKey,
        JSON.stringify(this.store.getState()),
      ),
    );
  }
}
