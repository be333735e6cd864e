import type { EntryPhoto } from "@/api/types";
import type { PhotoFiles } from "@/services/photoFiles";

/** A converted photo that is not saved yet. Its file is in the cache directory. */
export interface DraftPhoto extends EntryPhoto {
  uri: string;
}

/** Copies the drafts into `photoFiles` for `queueUploads`, and removes the copies if either step fails. */
export async function storeDraftPhotos(
  photoFiles: PhotoFiles,
  drafts: DraftPhoto[],
  queueUploads: () => Promise<void>,
): Promise<void> {
  try {
    for (const { id, uri } of drafts) await photoFiles.save(id, uri);
    await queueUploads();
  } catch (error) {
    await Promise.all(drafts.map(({ id }) => photoFiles.remove(id)));
    throw error;
  }
}

/** Uploads a photo that does not go through the outbox. */
export async function uploadDraftPhoto<Result>(
  photoFiles: PhotoFiles,
  { id, uri }: Pick<DraftPhoto, "id" | "uri">,
  sendForm: (form: FormData) => Promise<Result>,
): Promise<Result> {
  try {
    await photoFiles.save(id, uri);
    return await sendForm(await photoFiles.createUploadForm(id));
  } finally {
    await photoFiles.remove(id);
  }
}
