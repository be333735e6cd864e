import { devicePhotoSource, type PhotoSource } from "@/services/photoSource";

import { useDevSettings } from "../devSettings";
import { pickFiles } from "./files";

/** expo-image-manipulator works in a browser, so the conversion is the device's. */
export const browserPhotoSource: PhotoSource = {
  ...devicePhotoSource,
  requestCameraPermission: async () =>
    useDevSettings.getState().cameraPermission === "granted",
  async pickImages(maxCount) {
    const files = await pickFiles("image/*", maxCount > 1);
    return files.map((file) => URL.createObjectURL(file));
  },
  getByteCount: async (uri) => (await (await fetch(uri)).blob()).size,
  removeFile: async (uri) => URL.revokeObjectURL(uri),
};
