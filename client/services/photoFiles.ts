import { File, Paths } from "expo-file-system";

import { createFormPart } from "@/services/createFormPart";

/**
 * The JPEG files of photos that are not uploaded yet. They are addressed by id,
 * because iOS changes the document directory's path when the app is updated.
 */
export interface PhotoFiles {
  /** Copies `sourceUri` out of the cache directory, which the system may purge. */
  save(photoId: string, sourceUri: string): Promise<void>;
  hasFile(photoId: string): Promise<boolean>;
  listIds(): Promise<string[]>;
  getUri(photoId: string): string;
  createUploadForm(photoId: string): Promise<FormData>;
  remove(photoId: string): Promise<void>;
}

const FILE_NAME_PATTERN = /^photo-(.+)\.jpg$/;

function getFile(photoId: string): File {
  return new File(Paths.document, `photo-${photoId}.jpg`);
}

export const devicePhotoFiles: PhotoFiles = {
  async save(photoId, sourceUri) {
    await new File(sourceUri).copy(getFile(photoId), { overwrite: true });
  },
  hasFile: async (photoId) => getFile(photoId).exists,
  listIds: async () =>
    Paths.document
      .list()
      .flatMap(({ name }) => FILE_NAME_PATTERN.exec(name)?.[1] ?? []),
  getUri: (photoId) => getFile(photoId).uri,
  async createUploadForm(photoId) {
    const { uri, name } = getFile(photoId);
    const form = new FormData();
    form.append("id", photoId);
    form.append("file", createFormPart(uri, name, "image/jpeg"));
    return form;
  },
  async remove(photoId) {
    const file = getFile(photoId);
    if (file.exists) file.delete();
  },
};
