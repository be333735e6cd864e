import { createJSONStorage, persist } from "zustand/middleware";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { KeyValueStorage } from "@/services/keyValueStorage";

/** Settings of this phone, which outlast a session. */
export interface Preferences {
  theme: "system" | "light" | "dark";
}

export function createPreferencesStore(
  storage: KeyValueStorage,
): StoreApi<Preferences> {
  return createStore<Preferences>()(
    persist((): Preferences => ({ theme: "system" }), {
      name: "preferences",
      version: 1,
      storage: createJSONStorage(() => storage),
    }),
  );
}
