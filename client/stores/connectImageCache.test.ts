import { Image } from "expo-image";

import { connectImageCache } from "@/stores/connectImageCache";
import { createTestRuntime } from "@/testing/createTestRuntime";
import { FakeServer } from "@/testing/FakeServer";

jest.mock("expo-image", () => ({
  Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));

async function startRuntime() {
  jest.clearAllMocks();
  const server = new FakeServer();
  const runtime = createTestRuntime(server);
  connectImageCache(runtime);
  const { engine, user } = await runtime.restoreSession();
  await engine.syncAll();
  return { server, runtime, engine, user };
}

it("clears both caches on sign-out", async () => {
  const { runtime } = await startRuntime();

  await runtime.signOut();

  expect(Image.clearMemoryCache).toHaveBeenCalledTimes(1);
  expect(Image.clearDiskCache).toHaveBeenCalledTimes(1);
});

it("clears the disk cache when the user is removed from a nest", async () => {
  const { server, engine } = await startRuntime();
  server.refuse("GET /nests/{nestId}/entries", 403, "membership_removed");

  await engine.syncNest("nest-1");

  expect(Image.clearDiskCache).toHaveBeenCalledTimes(1);
});

it("keeps the cache through a start and a change of the user's name", async () => {
  const { runtime, user } = await startRuntime();

  await runtime.updateUser({ ...user, displayName: "Lex" });

  expect(Image.clearDiskCache).not.toHaveBeenCalled();
});
