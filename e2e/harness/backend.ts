import { type ChildProcess, spawn } from "node:child_process";
import { once } from "node:events";
import { mkdirSync, mkdtempSync, openSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import getPort from "get-port";

import type { Environment } from "./environment";
import { getServerExecutable, SERVER_DIRECTORY } from "../../scripts/paths";
import {
  createTestDatabaseUrl,
  runDevCommand,
  waitUntilHealthy,
} from "../../scripts/testServer";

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
  const env = {
    ...process.env,
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: apiUrl,
    MEDIA_DIRECTORY: path.join(dataDirectory, "media"),
    MAIL_DIRECTORY: mailDirectory,
    MAIL_PORT: String(await getPort()),
    // Every test's requests come from one address.
    RATELIMIT_ENABLED: "false",
    PYTHONUNBUFFERED: "1",
  };

  await runDevCommand("prepare-database", env);

  mkdirSync(path.dirname(logPath), { recursive: true });
  const logFile = openSync(logPath, "w");
  const children = [
    `flask --app dev.app run --port ${apiPort}`,
    "celery --app dev.worker worker --pool solo",
    "dev.mail_catcher",
  ].map((moduleCommand) =>
    spawn(getServerExecutable("python"), ["-m", ...moduleCommand.split(" ")], {
      cwd: SERVER_DIRECTORY,
      env,
      stdio: ["ignore", logFile, logFile],
    }),
  );

  async function stopBackend(): Promise<void> {
    await Promise.all(children.map(stopProcess));
    await runDevCommand("drop-database", env);
    rmSync(dataDirectory, { recursive: true });
  }

  try {
    await waitUntilHealthy(apiUrl);
  } catch (error) {
    await stopBackend();
    throw new Error(`The API did not start: see logPath=${logPath}`, {
      cause: error,
    });
  }
  return { apiUrl, databaseUrl, mailDirectory, stopBackend };
}
