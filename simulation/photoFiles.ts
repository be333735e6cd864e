import { readFileSync } from "node:fs";
import path from "node:path";

import type { PhotoFiles } from "@/services/photoFiles";

import { ROOT_DIRECTORY } from "../scripts/paths";

/** The content of every photo: a small image, which the server re-encodes quickly. */
export const PHOTO = {
  path: path.join(ROOT_DIRECTORY, "assets", "notification-icon.png"),
  width: 96,
  height: 96,
};

/** Keeps each photo's source path in memory instead of copying the file. */
export function createMemoryPhotoFiles(): PhotoFiles {
  const pathByPhotoId = new Map<string, string>();
  const getUri = (photoId: string) => pathByPhotoId.get(photoId) ?? "";
  return {
    save: async (photoId, sourcePath) =>
      void pathByPhotoId.set(photoId, sourcePath),
    hasFile: async (photoId) => pathByPhotoId.has(photoId),
    listIds: async () => [...pathByPhotoId.keys()],
    getUri,
    async createUploadForm(photoId) {
      const form = new FormData();
      form.append("id", photoId);
      form.append("file", new Blob([readFileSync(getUri(photoId))]));
      return form;
    },
    remove: async (photoId) => void pathByPhotoId.delete(photoId),
  };
}
