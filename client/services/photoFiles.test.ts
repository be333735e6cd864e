import { devicePhotoFiles } from "@/services/photoFiles";

const mockContentByUri = new Map();

jest.mock("expo-file-system", () => ({
  Paths: {
    document: {
      toString: () => "file:///documents",
      list: () =>
        [...mockContentByUri.keys()]
          .filter((uri) => uri.startsWith("file:///documents/"))
          .map((uri) => ({ name: uri.split("/").at(-1) })),
    },
  },
  File: class {
    constructor(...segments) {
      this.uri = segments.join("/");
      this.name = segments.at(-1);
    }
    get exists() {
      return mockContentByUri.has(this.uri);
    }
    async copy(destination, options) {
      if (destination.exists && !options?.overwrite)
        throw new Error("The destination exists");
      mockContentByUri.set(destination.uri, mockContentByUri.get(this.uri));
    }
    delete() {
      if (!mockContentByUri.delete(this.uri))
        throw new Error("The file does not exist");
    }
  },
}));

const PHOTO_URI = "file:///documents/photo-p1.jpg";

beforeEach(async () => {
  mockContentByUri.clear();
  mockContentByUri.set("file:///cache/first.jpg", "first");
  await devicePhotoFiles.save("p1", "file:///cache/first.jpg");
});

it("copies a photo into the document directory", () => {
  expect(mockContentByUri.get(PHOTO_URI)).toBe("first");
});

it("overwrites the copy when a photo is saved again", async () => {
  mockContentByUri.set("file:///cache/second.jpg", "second");

  await devicePhotoFiles.save("p1", "file:///cache/second.jpg");

  expect(mockContentByUri.get(PHOTO_URI)).toBe("second");
});

it("returns the URI of the copy", () => {
  expect(devicePhotoFiles.getUri("p1")).toBe(PHOTO_URI);
});

it.each([
  ["p1", true],
  ["p2", false],
])("reports whether %s has a file", async (photoId, expected) => {
  expect(await devicePhotoFiles.hasFile(photoId)).toBe(expected);
});

it("lists the ids of photos and no other file", async () => {
  mockContentByUri.set("file:///documents/profileInstalled", "");

  expect(await devicePhotoFiles.listIds()).toEqual(["p1"]);
});

it("builds a form with the id and the file's URI", async () => {
  const append = jest
    .spyOn(FormData.prototype, "append")
    .mockImplementation(() => {});

  await devicePhotoFiles.createUploadForm("p1");

  expect(append.mock.calls).toEqual([
    ["id", "p1"],
    ["file", { uri: PHOTO_URI, name: "photo-p1.jpg", type: "image/jpeg" }],
  ]);
});

it("removes the copy", async () => {
  await devicePhotoFiles.remove("p1");

  expect(mockContentByUri.has(PHOTO_URI)).toBe(false);
});

it("ignores the removal of a photo that has no file", async () => {
  await expect(devicePhotoFiles.remove("p2")).resolves.toBeUndefined();
});
