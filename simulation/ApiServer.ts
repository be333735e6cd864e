import { spawn, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import getPort from "get-port";

import { getServerExecutable, SERVER_DIRECTORY } from "../scripts/paths";
import { runDevCommand, waitUntilHealthy } from "../scripts/testServer";

/** The API under gunicorn, with a database and a media directory of its own. */
export class ApiServer {
  readonly url: string;
  private readonly mediaDirectory = mkdtempSync(
    path.join(tmpdir(), "tended-media-"),
  );
  private readonly env: NodeJS.ProcessEnv;
  private gunicorn?: ChildProcess;

  private constructor(
    databaseUrl: string,
    private readonly port: number,
  ) {
    this.url = `http://127.0.0.1:${port}`;
    this.env = {
      ...process.env,
      DATABASE_URL: databaseUrl,
      MEDIA_DIRECTORY: this.mediaDirectory,
      RATELIMIT_ENABLED: "false",
    };
  }

  static async create(databaseUrl: string): Promise<ApiServer> {
    const server = new ApiServer(databaseUrl, await getPort());
    await runDevCommand("prepare-database", server.env);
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
      cwd: SERVER_DIRECTORY,
      env: this.env,
      detached: true,
      stdio: "ignore",
    });
    await waitUntilHealthy(this.url);
  }

  async killProcess(): Promise<void> {
    if (!this.gunicorn?.pid) return;
    process.kill(-this.gunicorn.pid, "SIGKILL");
    await once(this.gunicorn, "exit");
    this.gunicorn = undefined;
  }

  async destroy(): Promise<void> {
    await this.killProcess();
    rmSync(this.mediaDirectory, { recursive: true, force: true });
    await runDevCommand("drop-database", this.env);
  }
}
