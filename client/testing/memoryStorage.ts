import type { KeyValueStorage } from "@/services/keyValueStorage";

export interface MemoryStorage extends KeyValueStorage {
  values: Map<string, string>;
  /** Called before each key is written or removed. It may throw to fail the write. */
  beforeWrite: (key: string, value?: string) => void;
}

export function createMemoryStorage(
  values = new Map<string, string>(),
): MemoryStorage {
  const storage: MemoryStorage = {
    values,
    beforeWrite: () => {},
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => values.get(key) ?? null,
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    setItem: (key, value) => storage.multiSet([[key, value]]),
    removeItem: (key) => storage.multiRemove([key]),
    async multiSet(pairs) {
      pairs.forEach(([key, value]) => storage.beforeWrite(key, value));
      pairs.forEach(([key, value]) => values.set(key, value));
    },
    async multiRemove(keys) {
      keys.forEach((key) => storage.beforeWrite(key));
      keys.forEach((key) => values.delete(key));
    },
  };
  return storage;
}
