// Starts the API, the worker, the mail catcher and Metro. Stopping one stops them all.
import { spawnSync } from "node:child_process";
import { existsSync } from "node:fs";
import { networkInterfaces } from "node:os";
import { parseArgs } from "node:util";

import concurrently from "concurrently";

import { DEV_DIRECTORY, getServerExecutable, SERVER_DIRECTORY } from "./paths";

const API_PORT = process.env.API_PORT ?? "8000";
const METRO_PORT = process.env.METRO_PORT ?? "8081";

function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

function getLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === "IPv4" && !candidate.internal);
  return (
    lanInterface?.address ??
    exitWithError("No LAN address: connect to a network or omit --lan.")
  );
}

function prepareDatabase(): void {
  const flask = getServerExecutable("flask");
  if (!existsSync(flask)) {
    exitWithError(
      'Server packages are missing: run "poetry -C server install".',
    );
  }
  const { status } = spawnSync(
    flask,
    ["--app", "dev.app", "dev", "prepare-database"],
    { cwd: SERVER_DIRECTORY, stdio: "inherit" },
  );
  if (status !== 0) process.exit(1);
}

function startProcesses(isLan: boolean): Promise<unknown> {
  const host = isLan ? getLanAddress() : "127.0.0.1";
  const apiUrl = `http://${host}:${API_PORT}`;
  const serverOptions = {
    cwd: SERVER_DIRECTORY,
    env: { PUBLIC_URL: apiUrl, PYTHONUNBUFFERED: "1" },
  };

  console.log(`App preview  http://localhost:${METRO_PORT}`);
  console.log(`API          ${apiUrl}`);
  console.log("Sign-in links and codes appear below, after [mail].\n");

  return concurrently(
    [
      {
        ...serverOptions,
        name: "api",
        command: `.venv/bin/flask --app dev.app run --reload --host ${host} --port ${API_PORT}`,
      },
      {
        ...serverOptions,
        name: "worker",
        command: ".venv/bin/celery --quiet --app dev.worker worker --pool solo",
      },
      {
        ...serverOptions,
        name: "mail",
        command: ".venv/bin/python -m dev.mail_catcher",
      },
      {
        name: "metro",
        command: `expo start --dev-client --scheme tended ${isLan ? "--lan" : "--localhost"} --port ${METRO_PORT}`,
        cwd: DEV_DIRECTORY,
        env: {
          EXPO_PUBLIC_API_URL: apiUrl,
          EXPO_OFFLINE: "1",
          EXPO_NO_TELEMETRY: "1",
        },
        // Expo's QR code and keyboard shortcuts need the terminal itself.
        raw: true,
      },
    ],
    {
      killOthersOn: ["success", "failure"],
      successCondition: "first",
      prefixColors: ["auto"],
    },
  ).result;
}

const { values } = parseArgs({
  options: { lan: { type: "boolean", default: false } },
});
prepareDatabase();
startProcesses(values.lan).catch(() => {
  process.exitCode = 1;
});
