import pLimit from "p-limit";

import type { Entry } from "@/api/types";
import { listKeys } from "@/services/keyValueStorage";
import { getCacheKey } from "@/sync/cache/cacheKeys";
import { createEntrySet, pruneEntrySet } from "@/sync/cache/entrySet";
import { tolerateFailure } from "@/sync/tolerateFailure";
import type { EntrySet, NestMetadata, SyncContext } from "@/sync/types";

/** At most 48 KB of UTF-8, which bounds what one new entry writes. */
const MAX_CHUNK_LENGTH = 16_000;
/** The log is rewritten when it holds this many records that are superseded or too old. */
const MAX_OBSOLETE_RECORD_COUNT = 1_000;

export interface StoredNest {
  metadata: NestMetadata;
  entries: EntrySet;
  cursor: string;
  syncedAt: number;
}

interface Manifest {
  logId: string;
  chunkCount: number;
  cursor: string;
  syncedAt: number;
}

interface OpenLog {
  id: string;
  lastChunkIndex: number;
  /** Comma-separated JSON records. */
  lastChunk: string;
  metadata: NestMetadata | null;
}

/**
 * Stores one nest's entries as an append-only log in chunks; on load, the
 * highest revision of an entry wins. The manifest is written last, so its
 * cursor is never ahead of the stored entries. No method rejects.
 */
export class NestCacheStorage {
  private readonly prefix: string;
  private readonly enqueueWrite = pLimit(1);
  /** `null` when the next write must start a new log. */
  private log: OpenLog | null = null;

  constructor(
    private readonly context: SyncContext,
    nestId: string,
  ) {
    this.prefix = getCacheKey(context.userId, `nest:${nestId}:`);
  }

  /** Resolves to `null` when the cache is absent or unreadable. */
  async load(completeFrom: string): Promise<StoredNest | null> {
    try {
      return await this.readLog(completeFrom);
    } catch (error) {
      console.warn(`Failed to read the cache at prefix=${this.prefix}`, error);
      return null;
    }
  }

  /** `changedEntries` are the entries of `nest` that changed since the previous call. */
  append(nest: StoredNest, changedEntries: Entry[]): Promise<void> {
    return this.runWrite(() =>
      this.log
        ? this.writeLog(this.log, nest, changedEntries)
        : this.startLog(nest),
    );
  }

  replace(nest: StoredNest): Promise<void> {
    return this.runWrite(() => this.startLog(nest));
  }

  clear(): Promise<void> {
    const { storage } = this.context;
    return this.runWrite(async () =>
      storage.multiRemove(await listKeys(storage, this.prefix)),
    );
  }

  private async runWrite(write: () => Promise<void>): Promise<void> {
    await this.enqueueWrite(async () => {
      if (!this.context.signal.aborted)
        await tolerateFailure("write the cache", write());
    });
  }

  private getChunkKey(logId: string, chunkIndex: number): string {
    return `${this.prefix}log:${logId}:${chunkIndex}`;
  }

  private async readLog(completeFrom: string): Promise<StoredNest | null> {
    const { storage } = this.context;
    const manifestJson = await storage.getItem(`${this.prefix}manifest`);
    if (manifestJson === null) return null;
    const { logId, chunkCount, cursor, syncedAt } = JSON.parse(
      manifestJson,
    ) as Manifest;

    const chunkKeys = Array.from({ length: chunkCount }, (_, index) =>
      this.getChunkKey(logId, index),
    );
    const pairs = await storage.multiGet([
      `${this.prefix}metadata`,
      ...chunkKeys,
    ]);
    const [metadataJson = "", ...chunks] = pairs.map(([key, value]) => {
      if (value === null) throw new Error(`key=${key} is missing`);
      return value;
    });
    const metadata = JSON.parse(metadataJson) as NestMetadata;
    const records = chunks.flatMap((chunk) => JSON.parse(chunk) as Entry[]);
    const entries = pruneEntrySet(createEntrySet(records), completeFrom);

    if (records.length - entries.byId.size <= MAX_OBSOLETE_RECORD_COUNT) {
      const lastChunk = chunks[chunkCount - 1]?.slice(1, -1) ?? "";
      this.log = {
        id: logId,
        lastChunkIndex: chunkCount - 1,
        lastChunk,
        metadata,
      };
    }
    return { metadata, entries, cursor, syncedAt };
  }

  /** Writes all of `nest` as a new log. The previous log stays valid until the new manifest is stored. */
  private async startLog(nest: StoredNest): Promise<void> {
    const log = {
      id: this.context.createId(),
      lastChunkIndex: 0,
      lastChunk: "",
      metadata: null,
    };
    try {
      await this.writeLog(log, nest, [...nest.entries.byId.values()]);
    } catch (error) {
      await this.removeChunks((key) => key.includes(log.id));
      throw error;
    }
    await this.removeChunks((key) => !key.includes(log.id));
  }

  private async removeChunks(
    isRemoved: (key: string) => boolean,
  ): Promise<void> {
    const { storage } = this.context;
    const keys = await listKeys(storage, `${this.prefix}log:`);
    await storage.multiRemove(keys.filter(isRemoved));
  }

  private async writeLog(
    log: OpenLog,
    nest: StoredNest,
    entries: Entry[],
  ): Promise<void> {
    const { storage } = this.context;
    let { lastChunkIndex, lastChunk } = log;
    const values = new Map<string, string>();
    const putLastChunk = () =>
      values.set(this.getChunkKey(log.id, lastChunkIndex), `[${lastChunk}]`);
    for (const entry of entries) {
      const record = JSON.stringify(entry);
      if (lastChunk.length + record.length > MAX_CHUNK_LENGTH) {
        putLastChunk();
        lastChunkIndex += 1;
        lastChunk = "";
      }
      lastChunk += lastChunk ? `,${record}` : record;
    }
    if (entries.length > 0 || log.metadata === null) putLastChunk();
    if (nest.metadata !== log.metadata)
      values.set(`${this.prefix}metadata`, JSON.stringify(nest.metadata));

    const manifest: Manifest = {
      logId: log.id,
      chunkCount: lastChunkIndex + 1,
      cursor: nest.cursor,
      syncedAt: nest.syncedAt,
    };
    // Stays `null` if a write fails: the log would then have a gap.
    this.log = null;
    if (values.size > 0) await storage.multiSet([...values]);
    await storage.setItem(`${this.prefix}manifest`, JSON.stringify(manifest));
    this.log = {
      id: log.id,
      lastChunkIndex,
      lastChunk,
      metadata: nest.metadata,
    };
  }
}
