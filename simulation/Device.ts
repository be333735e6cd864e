import { randomUUID } from "node:crypto";

import type { Session } from "@/api/types";
import type { KeyValueStorage } from "@/services/keyValueStorage";
import type { PhotoFiles } from "@/services/photoFiles";
import { AppRuntime, type ActiveSession } from "@/stores/AppRuntime";
import { removeOrphanPhotos } from "@/sync/outbox/removeOrphanPhotos";
import { CLOCK_OFFSET_KEY } from "@/sync/ServerClock";
import { createMemoryStorage } from "@/testing/memoryStorage";

import { InjectedFault, type Faults } from "./Faults";
import type { Network } from "./Network";
import { createMemoryPhotoFiles } from "./photoFiles";

const SESSION_KEY = "session";

export interface DeviceEnvironment {
  apiUrl: string;
  faults: Faults;
  network: Network;
  /** The defect that proves the checks can fail: outbox writes report success and store nothing. */
  dropsOutboxWrites: boolean;
}

export interface OpenApp extends ActiveSession {
  getNow: () => number;
  photoFiles: PhotoFiles;
}

interface AppProcess {
  isAlive: boolean;
  runtime?: AppRuntime;
}

/** A phone that runs the app's real runtime. Its storage outlasts the app's process. */
export class Device {
  private readonly storedValues = new Map<string, string>();
  private readonly photoFiles = createMemoryPhotoFiles();
  private process: AppProcess = { isAlive: false };

  constructor(
    private readonly environment: DeviceEnvironment,
    private readonly createSession: () => Promise<Session>,
  ) {}

  /** Restarts the app and signs in again, as far as either is needed. */
  async openApp(): Promise<OpenApp> {
    const runtime =
      (this.process.isAlive && this.process.runtime) || this.startProcess();
    if (!(await runtime.restoreSession()))
      await runtime.signIn(await this.createSession());
    const { session } = runtime.store.getState();
    if (!session) throw new InjectedFault("The session ended during sign-in");
    return {
      ...session,
      getNow: runtime.clock.getNow,
      photoFiles: this.photoFiles,
    };
  }

  killProcess(appProcess = this.process): void {
    if (!appProcess.isAlive) return;
    appProcess.isAlive = false;
    // Stops the process's timers. Its storage refuses every write by now, so nothing is cleared.
    appProcess.runtime?.signOut().catch(() => {});
  }

  /** To the app, a wrong stored offset is the same as a clock that was changed while it was closed. */
  skewClock(skewMs: number): void {
    this.killProcess();
    this.storedValues.set(CLOCK_OFFSET_KEY, String(skewMs));
  }

  private startProcess(): AppRuntime {
    const { apiUrl, network } = this.environment;
    const appProcess: AppProcess = { isAlive: true };
    const storage = this.createStorage(appProcess);
    const sessionStore = {
      load: async () =>
        JSON.parse(
          (await storage.getItem(SESSION_KEY)) ?? "null",
        ) as Session | null,
      save: (session: Session) =>
        storage.setItem(SESSION_KEY, JSON.stringify(session)),
      clear: () => storage.removeItem(SESSION_KEY),
    };
    appProcess.runtime = new AppRuntime(
      {
        apiUrl,
        storage,
        sessionStore,
        createId: randomUUID,
        photoFiles: this.photoFiles,
      },
      { adapter: network.createAdapter(() => appProcess.isAlive) },
    );
    void removeOrphanPhotos({ storage, photoFiles: this.photoFiles });
    this.process = appProcess;
    return appProcess.runtime;
  }

  /** Writes key by key, so that a crash or failure can fall between any two. */
  private createStorage(appProcess: AppProcess): KeyValueStorage {
    const { faults, dropsOutboxWrites } = this.environment;
    const storage = createMemoryStorage(this.storedValues);
    const { multiSet, multiRemove } = storage;
    storage.beforeWrite = () => {
      if (appProcess.isAlive && faults.drawFault("crashBeforeWrite"))
        this.killProcess(appProcess);
      if (!appProcess.isAlive) throw new InjectedFault("The process has ended");
      if (faults.drawFault("failedWrite"))
        throw new InjectedFault("The write failed");
    };
    storage.multiSet = async (pairs) => {
      for (const pair of pairs) {
        if (!dropsOutboxWrites || !pair[0].startsWith("outbox:"))
          await multiSet([pair]);
      }
    };
    storage.multiRemove = async (keys) => {
      for (const key of keys) await multiRemove([key]);
    };
    return storage;
  }
}
