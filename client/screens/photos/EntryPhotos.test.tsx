import { act, fireEvent, screen } from "@testing-library/react-native";

import { buildEntry, buildNest, buildSession } from "@/testing/factories";
import { FakeServer } from "@/testing/FakeServer";
import { renderApp } from "@/testing/renderApp";
import { pressControl } from "@/testing/userActions";

const UPLOAD_ROUTE = "POST /entries/{entryId}/photos";
const PHOTO = { id: "photo-1", width: 2048, height: 1536 };

function openEntry(entryFields, snapshot) {
  const entry = buildEntry({
    occurredAt: new Date().toISOString(),
    ...entryFields,
  });
  return renderApp({
    server: new FakeServer({ entries: [entry], ...snapshot }),
    route: ["EntryDetail", { entryId: entry.id }],
  });
}

it("requests a photo with the bearer token and caches it by id", async () => {
  await openEntry({ photos: [PHOTO] });

  expect(screen.getByTestId("photo-full")).toHaveProp("source", [
    {
      uri: "https://tended.test/photos/photo-1?size=full",
      headers: { Authorization: `Bearer ${buildSession().sessionToken}` },
      cacheKey: "photo-1-full",
    },
  ]);
});

it("loads a failed image again after a reconnect", async () => {
  const { engine } = await openEntry({ photos: [PHOTO] });
  act(() => engine.store.setState({ isOnline: false }));
  fireEvent(screen.getByTestId("photo-full"), "error", { nativeEvent: {} });
  expect(screen.queryByTestId("photo-full")).toBeNull();

  await act(() => engine.syncNest("nest-1"));

  expect(screen.getByTestId("photo-full")).toBeOnTheScreen();
});

it("shows the progress of an upload", async () => {
  const { server } = await openEntry();
  server.handle(UPLOAD_ROUTE, () => new Promise(() => {}));

  await pressControl("Library");

  expect(
    await screen.findByRole("button", { name: "Photo 1 of 1, uploading" }),
  ).toBeOnTheScreen();
});

it("keeps a photo's file until it is stored when the screen closes during its conversion", async () => {
  const { server, services } = await openEntry();
  const { photoFiles, photoSource } = services;
  let finishConversion;
  photoSource.convertToJpeg.mockReturnValue(
    new Promise((resolve) => (finishConversion = resolve)),
  );
  server.isOnline = false;
  await pressControl("Library");
  await pressControl("Back");
  let removedBeforeSave;
  photoFiles.save.mockImplementation(async () => {
    removedBeforeSave = photoSource.removeFile.mock.calls.flat();
  });

  await act(async () =>
    finishConversion({ ...PHOTO, uri: "file:///late.jpg" }),
  );

  expect(removedBeforeSave).toEqual(["file:///library.heic"]);
});

it("uploads a rejected photo again on Retry", async () => {
  const { server } = await openEntry();
  server.refuse(UPLOAD_ROUTE, 422, "photo_invalid");
  await pressControl("Library");

  await pressControl("Retry");

  expect(server.getRequests(UPLOAD_ROUTE)).toHaveLength(2);
});

it("removes a photo from the viewer after a confirmation", async () => {
  const { server } = await openEntry({ photos: [PHOTO] });
  server.isOnline = false;
  await pressControl("Photo 1 of 1");
  await pressControl("Remove photo");

  await pressControl("Remove photo");

  expect(await screen.findByText("Photo removed")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Photo 1 of 1" })).toBeNull();
});

it("offers no removal of a photo on another member's entry", async () => {
  await openEntry(
    { photos: [PHOTO], authorUserId: "user-2" },
    { nest: buildNest({ ownerId: "user-2" }) },
  );

  await pressControl("Photo 1 of 1");

  expect(
    screen.getByRole("heading", { name: "Photo 1 of 1" }),
  ).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Remove photo" })).toBeNull();
});
