import { randomUUID } from "node:crypto";

import { AppRuntime } from "@/stores/AppRuntime";
import { buildSession } from "@/testing/factories";
import { createMemoryStorage } from "@/testing/memoryStorage";

const runtimes = [];

// Stops the retry timers of every runtime that the test created.
afterEach(async () => {
  await Promise.all(runtimes.splice(0).map((runtime) => runtime.signOut()));
});

/** The services that sync needs. Passing the same ones to a second runtime simulates a restart. */
export function createSyncServices(session = buildSession()) {
  let storedSession = session;
  return {
    apiUrl: "https://tended.test",
    createId: randomUUID,
    storage: createMemoryStorage(),
    sessionStore: {
      load: async () => storedSession,
      save: async (newSession) => void (storedSession = newSession),
      clear: async () => void (storedSession = null),
    },
    photoFiles: {
      save: jest.fn(async () => {}),
      hasFile: jest.fn(async () => true),
      getUri: (photoId) => `file:///photo-${photoId}.jpg`,
      createUploadForm: async (photoId) => {
        const form = new FormData();
        form.append("id", photoId);
        return form;
      },
      remove: jest.fn(async () => {}),
    },
  };
}

export function createTestRuntime(server, services = createSyncServices()) {
  const runtime = new AppRuntime(services, { adapter: server.adapter });
  runtimes.push(runtime);
  return runtime;
}
