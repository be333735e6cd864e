import { execFile, spawn, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import { promisify } from "node:util";

import { expect } from "@playwright/test";
import getPort from "get-port";

import { getServerExecutable, SERVER_DIRECTORY } from "../scripts/paths";

const START_TIMEOUT_MS = 60_000;

/** The API under gunicorn, on a database of its own. */
export class ApiServer {
  readonly url: string;
  private readonly processOptions;
  private gunicorn?: ChildProcess;

  private constructor(
    databaseUrl: string,
    private readonly port: number,
  ) {
    this.url = `http://127.0.0.1:${port}`;
    const env = {
      ...process.env,
      DATABASE_URL: databaseUrl,
      RATELIMIT_ENABLED: "false",
    };
    this.processOptions = { cwd: SERVER_DIRECTORY, env };
  }

  static async create(databaseUrl: string): Promise<ApiServer> {
    const server = new ApiServer(databaseUrl, await getPort());
    await server.runDevCommand("prepare-database");
    await server.startProcess();
    return server;
  }

  async startProcess(): Promise<void> {
    const commandArguments = [
      "--workers=2",
      `--bind=127.0.0.1:${this.port}`,
      "dev.app:app",
    ];
    // A process group of its own, so that one signal reaches the workers too.
    this.gunicorn = spawn(getServerExecutable("gunicorn"), commandArguments, {
      ...this.processOptions,
      detached: true,
      stdio: "ignore",
    });
    await this.waitUntilHealthy();
  }

  async killProcess(): Promise<void> {
    if (!this.gunicorn?.pid) return;
    process.kill(-this.gunicorn.pid, "SIGKILL");
    await once(this.gunicorn, "exit");
    this.gunicorn = undefined;
  }

  async waitUntilHealthy(): Promise<void> {
    await expect(async () =>
      expect((await fetch(`${this.url}/health`)).status).toBe(200),
    ).toPass({
      intervals: [100],
      timeout: START_TIMEOUT_MS,
    });
  }

  async destroy(): Promise<void> {
    await this.killProcess();
    await this.runDevCommand("drop-database");
  }

  private async runDevCommand(name: string): Promise<void> {
    await promisify(execFile)(
      getServerExecutable("flask"),
      ["--app", "dev.app", "dev", name],
      this.processOptions,
    );
  }
}
