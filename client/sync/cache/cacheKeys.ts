import { listKeys, type KeyValueStorage } from "@/services/keyValueStorage";

/** The format version is part of every key, so a cache in another format is never read. */
const FORMAT_VERSION = 1;
const CACHE_PREFIX = "cache:";

export function getCacheKey(userId: string, name: string): string {
  return `${CACHE_PREFIX}v${FORMAT_VERSION}:${userId}:${name}`;
}

/** Removes the cache of every user and format version, except the keys under `retainedPrefix`. */
export async function clearCache(
  storage: KeyValueStorage,
  retainedPrefix?: string,
): Promise<void> {
  const keys = await listKeys(storage, CACHE_PREFIX);
  await storage.multiRemove(
    keys.filter((key) => !retainedPrefix || !key.startsWith(retainedPrefix)),
  );
}
