import * as SecureStore from "expo-secure-store";

import type { Session } from "@/api/types";

export interface SessionStore {
  load(): Promise<Session | null>;
  save(session: Session): Promise<void>;
  clear(): Promise<void>;
}

const SESSION_KEY = "session";

// Background tasks and widgets read the session while the phone is locked.
const OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK,
};

export const secureSessionStore: SessionStore = {
  async load() {
    const json = await SecureStore.getItemAsync(SESSION_KEY, OPTIONS);
    return json === null ? null : (JSON.parse(json) as Session);
  },
  save: (session) =>
    SecureStore.setItemAsync(SESSION_KEY, JSON.stringify(session), OPTIONS),
  clear: () => SecureStore.deleteItemAsync(SESSION_KEY, OPTIONS),
};
