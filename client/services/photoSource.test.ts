import { Camera } from "expo-camera";
import { ImageManipulator } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";

import { devicePhotoSource } from "@/services/photoSource";

jest.mock("expo-camera", () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn() },
}));
jest.mock("expo-image-picker", () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

function mockDecodedImage(width, height) {
  const image = { width, height, saveAsync: jest.fn(), release: jest.fn() };
  const context = {
    renderAsync: async () => image,
    resize: jest.fn(),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, image };
}

it.each([
  [4000, 3000, [[{ width: 2048 }]]],
  [3000, 4000, [[{ height: 2048 }]]],
  [2048, 1000, []],
])("resizes %i × %i with the calls %j", async (width, height, calls) => {
  const { context } = mockDecodedImage(width, height);

  await devicePhotoSource.convertToJpeg("file:///photo.heic");

  expect(context.resize.mock.calls).toEqual(calls);
});

it("saves a JPEG even if the image needs no resizing", async () => {
  const { image } = mockDecodedImage(800, 600);

  await devicePhotoSource.convertToJpeg("file:///photo.heic");

  expect(image.saveAsync).toHaveBeenCalledWith({
    format: "jpeg",
    compress: 0.8,
  });
});

it("releases the bitmap when saving fails", async () => {
  const { image } = mockDecodedImage(800, 600);
  image.saveAsync.mockRejectedValue(new Error("Disk full"));

  await expect(
    devicePhotoSource.convertToJpeg("file:///photo.heic"),
  ).rejects.toThrow("Disk full");

  expect(image.release).toHaveBeenCalled();
});

it("limits the library's selection to maxCount images", async () => {
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: "file:///a" }] });

  expect(await devicePhotoSource.pickImages(3)).toEqual(["file:///a"]);
  expect(launchImageLibraryAsync).toHaveBeenLastCalledWith({
    mediaTypes: "images",
    allowsMultipleSelection: true,
    selectionLimit: 3,
    orderedSelection: true,
  });
});

it("resolves to no URIs when the library is cancelled", async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await devicePhotoSource.pickImages(1)).toEqual([]);
});

it("reports a denied camera permission", async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await devicePhotoSource.requestCameraPermission()).toBe(false);
});
