import { selectEntryView } from "@/stores/nestView";
import {
  createSyncServices,
  createTestRuntime,
} from "@/testing/createTestRuntime";

/** A signed-in phone without a UI. It syncs once, if `server` is online. */
export async function startDevice(server, services = createSyncServices()) {
  const runtime = createTestRuntime(server, services);
  const { engine } = await runtime.restoreSession();
  await engine.syncAll();
  return {
    runtime,
    services,
    engine,
    getState: engine.store.getState,
    getEntries: () =>
      selectEntryView(engine.store.getState(), "nest-1")?.entries,
    async logEntry(draft = {}) {
      const [entry] = await engine.entries.createEntries("nest-1", [
        { trackerId: "tracker-1", ...draft },
      ]);
      return entry;
    },
  };
}
