import type { StoreApi } from "zustand/vanilla";

import type { ApiClient } from "@/api/client";
import type { RequestErrorCode } from "@/api/errors";
import type { Entry, EntryPhoto, Nest, NestSnapshot } from "@/api/types";
import type { KeyValueStorage } from "@/services/keyValueStorage";
import type { PhotoFiles } from "@/services/photoFiles";
import type { OutboxItem } from "@/sync/outbox/items";

export interface UnsentPhoto extends EntryPhoto {
  uploadState: "pending" | "failed";
}

/** An entry as screens show it: the cached copy with the outbox applied. */
export interface LocalEntry extends Entry {
  /** Absent once the server has every change to the entry. */
  syncState?: "pending" | "failed";
  failureCode?: RequestErrorCode;
  unsentPhotos?: UnsentPhoto[];
}

/** The fields of an entry that a user sets. */
export type EntryContent = Pick<
  Entry,
  "occurredAt" | "valueNumber" | "valueText" | "valueBool" | "note"
>;

export type NestMetadata = Omit<
  NestSnapshot,
  "latestEntries" | "cursor" | "revision"
>;

export interface EntrySet {
  /** Newest first, without tombstones. */
  sorted: readonly Entry[];
  /** Tombstones included. */
  byId: ReadonlyMap<string, Entry>;
}

export interface CachedNest {
  metadata: NestMetadata;
  entries: EntrySet;
  /** Every entry that occurred at or after this timestamp is in `entries`; older ones may be missing. */
  completeFrom: string;
}

export type SyncNotice =
  | {
      type: "nestLost";
      nestId: string;
      nestName: string | null;
      unsentEntryCount: number;
    }
  | { type: "editSuperseded"; nestId: string };

export interface SyncState {
  /** `null` until the list has been read from the cache or the server. */
  nests: Nest[] | null;
  currentNestId: string | null;
  cachedNests: Record<string, CachedNest>;
  /** Time of each nest's last successful poll, in epoch milliseconds. */
  syncedAt: Record<string, number>;
  /** Whether the last attempt to sync succeeded. */
  isOnline: boolean;
  outbox: OutboxItem[];
  /** Uploaded fraction of each photo in flight, by photo id. */
  uploadProgress: Record<string, number>;
  notices: SyncNotice[];
}

/** The dependencies of every sync module, for one signed-in user. */
export interface SyncContext {
  userId: string;
  api: ApiClient;
  storage: KeyValueStorage;
  photoFiles: PhotoFiles;
  store: StoreApi<SyncState>;
  createId: () => string;
  /** The server's time, in epoch milliseconds. */
  getNow: () => number;
  /** Aborted when the session ends; nothing is sent or cached afterwards. */
  signal: AbortSignal;
}
