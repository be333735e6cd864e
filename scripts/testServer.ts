// What the end-to-end tests and the simulation both need to run a server of their own.
import { execFile } from "node:child_process";
import { randomBytes } from "node:crypto";
import { promisify } from "node:util";

import { expect } from "@playwright/test";

import { getServerExecutable, SERVER_DIRECTORY } from "./paths";

const START_TIMEOUT_MS = 60_000;

/** The address of a database with a new random name, on the server of TEST_DATABASE_URL. */
export function createTestDatabaseUrl(purpose: string): string {
  const url = new URL(process.env.TEST_DATABASE_URL ?? "postgresql:///");
  url.pathname = `/tended_${purpose}_${randomBytes(6).toString("hex")}`;
  return url.href;
}

export async function runDevCommand(
  name: "prepare-database" | "drop-database",
  env: NodeJS.ProcessEnv,
): Promise<void> {
  await promisify(execFile)(
    getServerExecutable("flask"),
    ["--app", "dev.app", "dev", name],
    { cwd: SERVER_DIRECTORY, env },
  );
}

export async function waitUntilHealthy(apiUrl: string): Promise<void> {
  await expect(async () =>
    expect((await fetch(`${apiUrl}/health`)).status).toBe(200),
  ).toPass({ intervals: [100], timeout: START_TIMEOUT_MS });
}
