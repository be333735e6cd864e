import type { SyncEngine } from "@/sync/SyncEngine";

/** Calls `listener` for each nest whose cache is removed. Returns the function that unsubscribes. */
export function subscribeToLostNests(
  engine: SyncEngine,
  listener: (nestId: string) => void,
): () => void {
  return engine.store.subscribe(({ cachedNests }, previous) => {
    for (const nestId of Object.keys(previous.cachedNests)) {
      if (!(nestId in cachedNests)) listener(nestId);
    }
  });
}
