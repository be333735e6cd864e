import { AxiosError } from "axios";

import {
  buildEntry,
  buildMember,
  buildNest,
  buildTracker,
} from "@/testing/factories";

/** Thrown by a handler to answer with an API error. */
export class Refusal {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly extraFields = {},
  ) {}
}

function matchRoute(pattern, route) {
  return new RegExp(`^${pattern.replace(/\{(\w+)\}/g, "(?<$1>[^/]+)")}$`).exec(
    route,
  );
}

/**
 * An axios adapter that serves one nest's sync routes from memory. A test adds
 * or replaces routes with `handle`. The real server is covered by e2e/.
 */
export class FakeServer {
  isOnline = true;
  clockOffsetMs = 0;
  requests = [];
  entries = new Map();
  reminders;
  snapshot;
  private revision = 0;
  private handlers = [];

  constructor({
    entries = [],
    reminders = [],
    ...snapshot
  }: Record<string, any> = {}) {
    this.snapshot = {
      nest: buildNest(),
      members: [buildMember()],
      subjects: [],
      trackers: [buildTracker()],
      routines: [],
      metadataRevision: 1,
      ...snapshot,
    };
    entries.forEach((entry) => this.putEntry(entry));
    this.reminders = reminders;
    this.handleSyncRoutes();
  }

  /** `pattern` is like "PATCH /trackers/{trackerId}". The handler receives `{path, query, body}`. */
  handle(pattern, handler) {
    this.handlers.unshift({ pattern, handler });
  }

  refuse(pattern, status, code, extraFields = {}) {
    this.handle(pattern, () => {
      throw new Refusal(status, code, extraFields);
    });
  }

  /** Rejects the created entries whose ids are keys of `codeById`, and accepts the others. */
  rejectEntries(codeById) {
    this.handle("POST /entries", ({ body }) => ({
      results: body.entries.map((entry) =>
        codeById[entry.id]
          ? {
              id: entry.id,
              status: "rejected",
              error: { code: codeById[entry.id] },
            }
          : { id: entry.id, status: "accepted", entry: this.putEntry(entry) },
      ),
    }));
  }

  /** Ends the effect of the latest `handle`, `refuse` or `rejectEntries`. */
  removeLastHandler() {
    this.handlers.shift();
  }

  getRequests(pattern) {
    return this.requests.filter(({ route }) => matchRoute(pattern, route));
  }

  getBodies(pattern) {
    return this.getRequests(pattern).map(({ body }) => body);
  }

  putEntry(fields) {
    const entry = buildEntry({
      ...this.entries.get(fields.id),
      ...fields,
      revision: ++this.revision,
    });
    this.entries.set(entry.id, entry);
    return entry;
  }

  updateSnapshot(changes) {
    this.snapshot = {
      ...this.snapshot,
      ...changes,
      metadataRevision: this.snapshot.metadataRevision + 1,
    };
  }

  adapter = async (config) => {
    if (!this.isOnline) throw new AxiosError("Network Error");
    const route = `${config.method.toUpperCase()} ${config.url}`;
    const body =
      typeof config.data === "string" ? JSON.parse(config.data) : config.data;
    const request = {
      route,
      query: config.params ?? {},
      body,
      headers: config.headers,
    };
    this.requests.push(request);

    const headers = {
      "x-server-time": String(Date.now() + this.clockOffsetMs),
    };
    const response = { statusText: "", headers, config };
    try {
      const match = this.handlers.find(({ pattern }) =>
        matchRoute(pattern, route),
      );
      if (!match) throw new Refusal(501, "internal_error");
      const data = await match.handler({
        ...request,
        path: matchRoute(match.pattern, route).groups,
      });
      return { ...response, status: 200, data };
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return {
        ...response,
        status: error.status,
        data: { code: error.code, message: route, ...error.extraFields },
      };
    }
  };

  private listLiveEntries() {
    return [...this.entries.values()]
      .filter(({ deletedAt }) => !deletedAt)
      .sort((first, second) =>
        second.occurredAt.localeCompare(first.occurredAt),
      );
  }

  private handleSyncRoutes() {
    this.handle("GET /reminders", () => ({ reminders: this.reminders }));
    this.handle("GET /me/subscription", () => {
      const expiresAt = this.snapshot.nest?.proExpiresAt ?? null;
      return { isPro: Date.parse(expiresAt) > Date.now(), expiresAt };
    });
    this.handle("GET /nests", () => ({
      nests: this.snapshot.nest ? [this.snapshot.nest] : [],
    }));
    this.handle("GET /nests/{nestId}", () => ({
      ...this.snapshot,
      cursor: String(this.revision),
      revision: this.revision,
      oldestOccurredAt: this.listLiveEntries().at(-1)?.occurredAt ?? null,
      latestEntries: this.snapshot.trackers.flatMap(
        ({ id }) =>
          this.listLiveEntries().find(({ trackerId }) => trackerId === id) ??
          [],
      ),
    }));
    this.handle(
      "GET /nests/{nestId}/history",
      ({ query: { from = "", before = "~" } }) => ({
        entries: this.listLiveEntries().filter(
          ({ occurredAt }) => occurredAt >= from && occurredAt < before,
        ),
        nextPageToken: null,
      }),
    );
    this.handle("GET /nests/{nestId}/entries", ({ query }) => ({
      entries: [...this.entries.values()].filter(
        ({ revision }) => revision > Number(query.since),
      ),
      cursor: String(this.revision),
      hasMore: false,
      metadataRevision: this.snapshot.metadataRevision,
    }));
    this.handle("POST /entries", ({ body }) => ({
      results: body.entries.map((entry) => ({
        id: entry.id,
        status: "accepted",
        entry: this.entries.get(entry.id) ?? this.putEntry(entry),
      })),
    }));
    this.handle("PATCH /entries/{entryId}", ({ path, body }) =>
      this.putEntry({ id: path.entryId, ...body }),
    );
    this.handle("DELETE /entries/{entryId}", ({ path }) => {
      if (!this.entries.has(path.entryId)) throw new Refusal(404, "not_found");
      return this.putEntry({
        id: path.entryId,
        deletedAt: new Date().toISOString(),
      });
    });
  }
}
