import type { AsyncStorageStatic } from "@react-native-async-storage/async-storage";

export type KeyValueStorage = Pick<
  AsyncStorageStatic,
  | "getAllKeys"
  | "getItem"
  | "multiGet"
  | "multiRemove"
  | "multiSet"
  | "removeItem"
  | "setItem"
>;

export async function listKeys(
  storage: KeyValueStorage,
  prefix: string,
): Promise<string[]> {
  const keys = await storage.getAllKeys();
  return keys.filter((key) => key.startsWith(prefix));
}
