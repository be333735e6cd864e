import { useStore } from "zustand";
import { createStore } from "zustand/vanilla";

import { useSessionState } from "@/hooks/useSession";
import { INITIAL_SYNC_STATE } from "@/sync/SyncEngine";
import type { SyncState } from "@/sync/types";

const signedOutStore = createStore(() => INITIAL_SYNC_STATE);

/** `selector` must return the same value until the state changes. */
export function useSyncState<Selection>(
  selector: (state: SyncState) => Selection,
): Selection {
  const { session } = useSessionState();
  return useStore(session?.engine.store ?? signedOutStore, selector);
}
