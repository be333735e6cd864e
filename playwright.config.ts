import { availableParallelism } from "node:os";

import { defineConfig } from "@playwright/test";

import { findChromium } from "./scripts/findChromium";

export default defineConfig({
  testDir: "e2e",
  globalSetup: "./e2e/harness/globalSetup.ts",
  fullyParallel: true,
  // The default, half of the cores, would leave one of two idle.
  workers: Math.min(availableParallelism(), 4),
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 90_000,
  expect: { timeout: 10_000 },
  use: {
    actionTimeout: 15_000,
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: findChromium(),
    },
  },
  projects: [
    { name: "e2e", testMatch: "*.spec.ts" },
    {
      name: "screenshots",
      testMatch: "*.screens.ts",
      timeout: 240_000,
      // A capture resizes the page, which would stop a running animation midway.
      use: { contextOptions: { reducedMotion: "reduce" } },
    },
  ],
});
