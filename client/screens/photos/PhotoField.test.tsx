import { screen, waitFor } from "@testing-library/react-native";

import { FakeServer } from "@/testing/FakeServer";
import { createTestPhotoSource } from "@/testing/photoServices";
import { renderApp } from "@/testing/renderApp";
import { pressControl } from "@/testing/userActions";

async function openEntryForm(photoSourceOverrides) {
  const server = new FakeServer();
  const app = await renderApp({
    server,
    services: { photoSource: createTestPhotoSource(photoSourceOverrides) },
  });
  server.isOnline = false;
  await pressControl("Quick log");
  await pressControl(/with details$/);
  return app;
}

const listOutboxTypes = (engine) =>
  engine.store.getState().outbox.map(({ type }) => type);

it("queues a library photo behind its entry", async () => {
  const { engine } = await openEntryForm();
  await pressControl("Library");

  await pressControl("Save");

  expect(listOutboxTypes(engine)).toEqual(["create", "photoUpload"]);
});

it("stores the converted picture of the chosen camera", async () => {
  const { services } = await openEntryForm();
  await pressControl("Camera");
  await pressControl("Switch camera");
  await pressControl("Take photo");

  await pressControl("Save");

  expect(services.photoFiles.save).toHaveBeenCalledWith(
    expect.any(String),
    "file:///front-camera.jpg",
  );
});

it("links to the settings when the camera is denied", async () => {
  const { services } = await openEntryForm({
    requestCameraPermission: async () => false,
  });
  await pressControl("Camera");

  await pressControl("Open settings");

  expect(services.openSettings).toHaveBeenCalledTimes(1);
});

it("saves the entry after the camera was denied", async () => {
  const { engine } = await openEntryForm({
    requestCameraPermission: async () => false,
  });
  await pressControl("Camera");

  await pressControl("Save");

  expect(listOutboxTypes(engine)).toEqual(["create"]);
});

it("refuses a photo above 10 MB", async () => {
  await openEntryForm({ getByteCount: async () => 10_485_761 });

  await pressControl("Library");

  expect(screen.getByRole("alert")).toHaveTextContent(/larger than 10 MB/);
  expect(screen.queryByRole("button", { name: /^Photo 1/ })).toBeNull();
});

it("keeps the readable photos of a selection that has an unreadable one", async () => {
  const { services } = await openEntryForm({
    pickImages: async () => ["file:///broken", "file:///intact"],
  });
  services.photoSource.convertToJpeg.mockRejectedValueOnce(new Error());

  await pressControl("Library");

  expect(screen.getByRole("alert")).toHaveTextContent(/couldn’t be read/);
  expect(
    screen.getByRole("button", { name: "Photo 1 of 1" }),
  ).toBeOnTheScreen();
});

it("takes four photos of a selection of five", async () => {
  await openEntryForm({ pickImages: async () => ["a", "b", "c", "d", "e"] });

  await pressControl("Library");

  expect(screen.getAllByRole("button", { name: /^Photo/ })).toHaveLength(4);
  expect(screen.getByRole("alert")).toHaveTextContent(/wasn’t room/);
});

it("disables Save while a photo is being converted", async () => {
  await openEntryForm({ convertToJpeg: () => new Promise(() => {}) });

  await pressControl("Library");

  expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
});

it("leaves no file when the form is discarded", async () => {
  const { services } = await openEntryForm();
  await pressControl("Library");
  await pressControl("Close");

  await pressControl("Discard");

  expect(services.photoFiles.save).not.toHaveBeenCalled();
  expect(services.photoSource.removeFile.mock.calls).toEqual([
    ["file:///library.heic"],
    ["file:///library.heic.jpg"],
  ]);
});

it("removes a file whose conversion ends after the form has closed", async () => {
  let finishConversion;
  const { services } = await openEntryForm({
    convertToJpeg: () => new Promise((resolve) => (finishConversion = resolve)),
  });
  await pressControl("Library");
  await pressControl("Close");

  finishConversion({ uri: "file:///late.jpg", width: 4, height: 3 });

  await waitFor(() =>
    expect(services.photoSource.removeFile).toHaveBeenCalledWith(
      "file:///late.jpg",
    ),
  );
});

it("keeps the photo in the form when its file cannot be stored", async () => {
  const { services, engine } = await openEntryForm();
  services.photoFiles.save.mockRejectedValue(new Error("Disk full"));
  await pressControl("Library");

  await pressControl("Save");

  expect(listOutboxTypes(engine)).toEqual([]);
  expect(
    screen.getByRole("button", { name: "Photo 1 of 1" }),
  ).toBeOnTheScreen();
});
