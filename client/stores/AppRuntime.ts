import type { AxiosAdapter } from "axios";
import { createStore } from "zustand/vanilla";

import {
  createApiClient,
  type ApiClient,
  type ApiClientOptions,
} from "@/api/client";
import type { Session, User } from "@/api/types";
import type { Services } from "@/services/types";
import { ReminderStore } from "@/stores/ReminderStore";
import { SubscriptionStore } from "@/stores/SubscriptionStore";
import { clearCache, getCacheKey } from "@/sync/cache/cacheKeys";
import { ServerClock } from "@/sync/ServerClock";
import { SyncEngine } from "@/sync/SyncEngine";
import { tolerateFailure } from "@/sync/tolerateFailure";

export interface ActiveSession extends Session {
  api: ApiClient;
  engine: SyncEngine;
  reminders: ReminderStore;
  subscription: SubscriptionStore;
}

export type SessionState =
  | { status: "loading"; session: null }
  | { status: "signedIn"; session: ActiveSession }
  /** `expired`: the server ended the session. */
  | { status: "signedOut" | "expired"; session: null };

type RuntimeServices = Pick<
  Services,
  "apiUrl" | "createId" | "photoFiles" | "sessionStore" | "storage"
>;

interface RuntimeOptions {
  adapter?: AxiosAdapter;
  getLanguage?: () => string;
}

/**
 * The session and its sync engine, without React. The app and its headless
 * tasks share one instance, so one outbox and one cache have a single writer.
 */
export class AppRuntime {
  readonly store = createStore<SessionState>(() => ({
    status: "loading",
    session: null,
  }));
  readonly clock: ServerClock;
  /** For the routes that need no session. */
  readonly publicApi: ApiClient;
  private readonly apiOptions: ApiClientOptions;
  private sessionController = new AbortController();
  private restoration: Promise<void> | null = null;

  constructor(
    private readonly services: RuntimeServices,
    options: RuntimeOptions = {},
  ) {
    this.clock = new ServerClock(services.storage);
    this.apiOptions = {
      ...options,
      baseUrl: services.apiUrl,
      onServerTime: this.clock.recordServerTime,
    };
    this.publicApi = createApiClient(this.apiOptions);
  }

  /** Opens the stored session without the network. Only the first successful call reads storage. */
  async restoreSession(): Promise<ActiveSession | null> {
    this.restoration ??= this.readStoredSession().catch((error: unknown) => {
      this.restoration = null;
      throw error;
    });
    await this.restoration;
    return this.store.getState().session;
  }

  async signIn(session: Session): Promise<void> {
    await this.services.sessionStore.save(session);
    await this.openSession(session);
  }

  async updateUser(user: User): Promise<void> {
    const { session } = this.store.getState();
    if (session?.user.id !== user.id) return;
    this.store.setState({ status: "signedIn", session: { ...session, user } });
    await this.services.sessionStore.save({
      sessionToken: session.sessionToken,
      user,
    });
  }

  /** Ends the session on this phone. The outbox stays for the same user's next sign-in. */
  async signOut(status: "signedOut" | "expired" = "signedOut"): Promise<void> {
    this.sessionController.abort();
    this.store.setState({ status, session: null });
    await Promise.all([
      this.services.sessionStore.clear(),
      tolerateFailure("clear the cache", clearCache(this.services.storage)),
    ]);
  }

  private async readStoredSession(): Promise<void> {
    const [session] = await Promise.all([
      this.services.sessionStore.load(),
      this.clock.load(),
    ]);
    if (session) await this.openSession(session);
    else this.store.setState({ status: "signedOut", session: null });
  }

  private async openSession({ sessionToken, user }: Session): Promise<void> {
    const { createId, photoFiles, storage } = this.services;
    this.sessionController.abort();
    this.sessionController = new AbortController();
    const { signal } = this.sessionController;

    const api = createApiClient({
      ...this.apiOptions,
      sessionToken,
      onUnauthorized: () => {
        if (!signal.aborted)
          void tolerateFailure("clear the session", this.signOut("expired"));
      },
    });
    const context = {
      userId: user.id,
      api,
      storage,
      photoFiles,
      createId,
      getNow: this.clock.getNow,
      signal,
    };
    const reminders = new ReminderStore(context);
    const subscription = new SubscriptionStore(context);
    const engine = new SyncEngine(
      context,
      () => this.store.getState().session?.user.displayName ?? "",
    );
    await Promise.all([
      engine.load(),
      tolerateFailure("read the cached reminders", reminders.load()),
      tolerateFailure("read the cached subscription", subscription.load()),
      tolerateFailure(
        "clear other caches",
        clearCache(storage, getCacheKey(user.id, "")),
      ),
    ]);
    if (!signal.aborted)
      this.store.setState({
        status: "signedIn",
        session: { sessionToken, user, api, engine, reminders, subscription },
      });
  }
}
