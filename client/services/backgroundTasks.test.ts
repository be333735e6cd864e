import { registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

import { deviceBackgroundTasks } from "@/services/backgroundTasks";

jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));

it("registers the task at the shortest interval", async () => {
  await deviceBackgroundTasks.registerSyncTask(async () => true);

  expect(registerTaskAsync).toHaveBeenCalledWith("sync", {
    minimumInterval: 15,
  });
});

it("reports a failed sync to the system", async () => {
  await deviceBackgroundTasks.registerSyncTask(async () => false);

  expect(await defineTask.mock.lastCall[1]()).toBe(2);
});
