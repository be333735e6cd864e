import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

export interface BackgroundTasks {
  /** Runs `task` when the system allows. Call it while the bundle loads, since the system may start no UI. */
  registerSyncTask(task: () => Promise<boolean>): Promise<void>;
}

const SYNC_TASK_NAME = "sync";
/** The shortest interval that Android accepts. Both systems treat it as a minimum. */
const MINIMUM_INTERVAL_MINUTES = 15;

export const deviceBackgroundTasks: BackgroundTasks = {
  async registerSyncTask(task) {
    defineTask(SYNC_TASK_NAME, async () =>
      (await task())
        ? BackgroundTaskResult.Success
        : BackgroundTaskResult.Failed,
    );
    await registerTaskAsync(SYNC_TASK_NAME, {
      minimumInterval: MINIMUM_INTERVAL_MINUTES,
    });
  },
};
