import { FakeServer } from "@/testing/FakeServer";
import { startDevice } from "@/testing/startDevice";

const UPLOAD_ROUTE = "POST /entries/{entryId}/photos";
const buildPhoto = (id) => ({ id, width: 4, height: 3 });

let server;
let device;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date("2026-03-10T13:00:00.000Z") });
  server = new FakeServer();
  server.handle(UPLOAD_ROUTE, ({ path }) => ({
    entry: server.putEntry({ id: path.entryId, photos: [buildPhoto("p1")] }),
  }));
  device = await startDevice(server);
});

async function logEntryWithPhotos(...photoIds) {
  const entry = await device.logEntry({
    id: "a",
    photos: photoIds.map(buildPhoto),
  });
  await jest.advanceTimersByTimeAsync(0);
  return entry;
}

it("uploads no photo before its entry is accepted", async () => {
  server.refuse("POST /entries", 503, "internal_error");
  await logEntryWithPhotos("p1");

  await device.engine.uploadPhotos();

  expect(server.getRequests(UPLOAD_ROUTE)).toEqual([]);
});

it("uploads two photos at a time", async () => {
  server.handle(UPLOAD_ROUTE, () => new Promise(() => {}));

  await Promise.all(
    ["p1", "p2", "p3"].map((id) =>
      device.logEntry({ id: `entry-${id}`, photos: [buildPhoto(id)] }),
    ),
  );
  await jest.advanceTimersByTimeAsync(0);

  expect(device.getState().uploadProgress).toEqual({ p1: 0, p2: 0 });
});

it("starts an entry's next photo only after the previous one", async () => {
  server.handle(UPLOAD_ROUTE, () => new Promise(() => {}));

  await logEntryWithPhotos("p1", "p2");

  expect(device.getState().uploadProgress).toEqual({ p1: 0 });
});

it("removes the local file after the upload", async () => {
  await logEntryWithPhotos("p1");

  expect(device.services.photoFiles.remove).toHaveBeenCalledWith("p1");
});

it("marks a rejected photo as failed, and not its entry", async () => {
  server.refuse(UPLOAD_ROUTE, 422, "invalid_request");

  await logEntryWithPhotos("p1");

  const [{ syncState, unsentPhotos }] = device.getEntries();
  expect([syncState, unsentPhotos[0].uploadState]).toEqual([
    undefined,
    "failed",
  ]);
});

it("uploads a failed photo on retry", async () => {
  server.refuse(UPLOAD_ROUTE, 422, "invalid_request");
  await logEntryWithPhotos("p1");
  server.removeLastHandler();

  await device.engine.entries.retryEntry("a");
  await jest.advanceTimersByTimeAsync(0);

  expect(device.getEntries()[0].photos).toEqual([buildPhoto("p1")]);
});

it("sends a photo's removal only after its upload has ended", async () => {
  let finishUpload;
  server.handle(
    UPLOAD_ROUTE,
    () => new Promise((resolve) => (finishUpload = resolve)),
  );
  const entry = await logEntryWithPhotos("p1");
  const countRemovals = () =>
    server.getRequests("DELETE /entries/a/photos/p1").length;
  await device.engine.entries.removePhoto(entry, "p1");
  await jest.advanceTimersByTimeAsync(0);
  const countDuringUpload = countRemovals();

  finishUpload({ entry: server.entries.get("a") });
  await jest.advanceTimersByTimeAsync(0);

  expect([countDuringUpload, countRemovals()]).toEqual([0, 1]);
});

it("marks a photo whose file is missing as failed", async () => {
  device.services.photoFiles.hasFile.mockResolvedValue(false);

  await logEntryWithPhotos("p1");

  expect(device.getState().outbox).toMatchObject([
    { type: "photoUpload", failureCode: "photo_invalid" },
  ]);
});

it.each([
  [409, "entry_deleted"],
  [404, "not_found"],
])("drops a photo whose entry is gone (%i %s)", async (status, code) => {
  server.refuse(UPLOAD_ROUTE, status, code);

  await logEntryWithPhotos("p1");

  expect(device.getState().outbox).toEqual([]);
});
