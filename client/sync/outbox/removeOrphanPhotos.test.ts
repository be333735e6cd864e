import { removeOrphanPhotos } from "@/sync/outbox/removeOrphanPhotos";
import { createSyncServices } from "@/testing/createTestRuntime";
import { FakeServer } from "@/testing/FakeServer";
import { startDevice } from "@/testing/startDevice";

const PHOTO = { id: "photo-1", width: 2048, height: 1536 };

let services;

beforeEach(() => {
  services = createSyncServices();
  services.photoFiles.listIds = async () => ["photo-1"];
});

async function queuePhotoOffline() {
  const server = new FakeServer();
  const device = await startDevice(server, services);
  server.isOnline = false;
  await device.logEntry({ photos: [PHOTO] });
  return device;
}

it("removes a file that no outbox item names", async () => {
  await removeOrphanPhotos(services);

  expect(services.photoFiles.remove.mock.calls).toEqual([["photo-1"]]);
});

it("keeps the file of a queued photo", async () => {
  await queuePhotoOffline();

  await removeOrphanPhotos(services);

  expect(services.photoFiles.remove).not.toHaveBeenCalled();
});

it("keeps the file of a user who has signed out", async () => {
  const { runtime } = await queuePhotoOffline();
  await runtime.signOut();

  await removeOrphanPhotos(services);

  expect(services.photoFiles.remove).not.toHaveBeenCalled();
});

it("keeps a file that an item of an unknown format names", async () => {
  await services.storage.setItem(
    "outbox:user-1:item-1",
    JSON.stringify({ formatVersion: 2, attachments: ["photo-1"] }),
  );

  await removeOrphanPhotos(services);

  expect(services.photoFiles.remove).not.toHaveBeenCalled();
});

it("keeps every file when storage is unreadable", async () => {
  services.storage.getAllKeys = jest
    .fn()
    .mockRejectedValueOnce(new Error("Storage is locked"));

  await expect(removeOrphanPhotos(services)).rejects.toThrow(
    "Storage is locked",
  );

  expect(services.photoFiles.remove).not.toHaveBeenCalled();
});
