import { type ChildProcess, execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { mkdirSync, mkdtempSync, openSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";

import { expect } from "@playwright/test";
import getPort from "get-port";

import type { Environment } from "./environment";
import { getServerExecutable, SERVER_DIRECTORY } from "../../scripts/paths";
import { createTestDatabaseUrl } from "../../scripts/testDatabase";

const START_TIMEOUT_MS = 60_000;

interface Backend extends Omit<Environment, "appUrl"> {
  stopBackend: () => Promise<void>;
}

// The run's data is discarded, so a graceful shutdown would only add seconds.
async function stopProcess(child: ChildProcess): Promise<void> {
  if (child.kill("SIGKILL")) await once(child, "exit");
}

/** Starts the API, the worker and the mail catcher on free ports, with a new database. */
export async function startBackend(logPath: string): Promise<Backend> {
  const dataDirectory = mkdtempSync(path.join(tmpdir(), "tended-e2e-"));
  const mailDirectory = path.join(dataDirectory, "mail");
  mkdirSync(mailDirectory);
  const apiPort = await getPort();
  const apiUrl = `http://127.0.0.1:${apiPort}`;
  const databaseUrl = createTestDatabaseUrl("e2e");
  const options = {
    cwd: SERVER_DIRECTORY,
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      PUBLIC_URL: apiUrl,
      MEDIA_DIRECTORY: path.join(dataDirectory, "media"),
      MAIL_DIRECTORY: mailDirectory,
      MAIL_PORT: String(await getPort()),
      // Every test's requests come from one address.
      RATELIMIT_ENABLED: "false",
      PYTHONUNBUFFERED: "1",
    },
  };
  const runDevCommand = (name: string) =>
    promisify(execFile)(
      getServerExecutable("flask"),
      ["--app", "dev.app", "dev", name],
      options,
    );

  await runDevCommand("prepare-database");

  mkdirSync(path.dirname(logPath), { recursive: true });
  const logFile = openSync(logPath, "w");
  const children = [
    `flask --app dev.app run --port ${apiPort}`,
    "celery --app dev.worker worker --pool solo",
    "dev.mail_catcher",
  ].map((moduleCommand) =>
    spawn(getServerExecutable("python"), ["-m", ...moduleCommand.split(" ")], {
      ...options,
      stdio: ["ignore", logFile, logFile],
    }),
  );

  async function stopBackend(): Promise<void> {
    await Promise.all(children.map(stopProcess));
    await runDevCommand("drop-database");
    rmSync(dataDirectory, { recursive: true });
  }

  try {
    await expect(
      () => fetch(`${apiUrl}/health`),
      `API start (see ${logPath})`,
    ).toPass({
      intervals: [100],
      timeout: START_TIMEOUT_MS,
    });
  } catch (error) {
    await stopBackend();
    throw error;
  }
  return { apiUrl, databaseUrl, mailDirectory, stopBackend };
}
