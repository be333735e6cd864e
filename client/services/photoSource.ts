import { Camera } from "expo-camera";
import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";

import { LIMITS } from "@/constants/limits";

const JPEG_QUALITY = 0.8;

export interface ImageFile {
  uri: string;
  width: number;
  height: number;
}

/** Every file that these methods return is in the cache directory, and the caller removes it. */
export interface PhotoSource {
  requestCameraPermission(): Promise<boolean>;
  /** Resolves to no URIs if the user cancels. The system's picker needs no permission. */
  pickImages(maxCount: number): Promise<string[]>;
  /** Writes an upright copy whose longest edge is at most `LIMITS.photoMaxEdgePixels`. */
  convertToJpeg(uri: string): Promise<ImageFile>;
  getByteCount(uri: string): Promise<number>;
  removeFile(uri: string): Promise<void>;
}

export const devicePhotoSource: PhotoSource = {
  async requestCameraPermission() {
    return (await Camera.requestCameraPermissionsAsync()).granted;
  },
  async pickImages(maxCount) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: "images",
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
    });
    return assets?.map(({ uri }) => uri) ?? [];
  },
  async convertToJpeg(uri) {
    // The size is read from the decoded image, which has its EXIF orientation applied.
    const context = ImageManipulator.manipulate(uri);
    const original = await context.renderAsync();
    const longestEdge = original.width >= original.height ? "width" : "height";
    if (original[longestEdge] > LIMITS.photoMaxEdgePixels)
      context.resize({ [longestEdge]: LIMITS.photoMaxEdgePixels });
    const resized = await context.renderAsync();
    try {
      return await resized.saveAsync({
        format: SaveFormat.JPEG,
        compress: JPEG_QUALITY,
      });
    } finally {
      // The garbage collector does not see the size of a native bitmap.
      [context, original, resized].forEach((object) => object.release());
    }
  },
  getByteCount: async (uri) => new File(uri).size,
  async removeFile(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },
};
