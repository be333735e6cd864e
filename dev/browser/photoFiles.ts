import type { PhotoFiles } from "@/services/photoFiles";

const CACHE_NAME = "photo-files";

/** Keeps the files in Cache Storage, which outlasts a reload and has room for photos. */
export function createBrowserPhotoFiles(): PhotoFiles {
  const objectUrlByPhotoId = new Map<string, string>();
  const cachePromise = caches.open(CACHE_NAME);

  async function readPhoto(photoId: string): Promise<Blob> {
    const response = await (await cachePromise).match(`/${photoId}`);
    if (!response) throw new Error(`photoId=${photoId} has no file`);
    return response.blob();
  }

  async function registerObjectUrl(photoId: string): Promise<void> {
    objectUrlByPhotoId.set(
      photoId,
      URL.createObjectURL(await readPhoto(photoId)),
    );
  }

  async function listIds(): Promise<string[]> {
    const requests = await (await cachePromise).keys();
    return requests.map(({ url }) => new URL(url).pathname.slice(1));
  }

  // A file that the app removes meanwhile, as an orphan, needs no URL.
  void listIds().then((ids) => Promise.allSettled(ids.map(registerObjectUrl)));
  return {
    async save(photoId, sourceUri) {
      await (await cachePromise).put(`/${photoId}`, await fetch(sourceUri));
      await registerObjectUrl(photoId);
    },
    async hasFile(photoId) {
      return (await (await cachePromise).match(`/${photoId}`)) !== undefined;
    },
    listIds,
    getUri: (photoId) => objectUrlByPhotoId.get(photoId) ?? "",
    async createUploadForm(photoId) {
      const form = new FormData();
      form.append("id", photoId);
      form.append("file", await readPhoto(photoId), `${photoId}.jpg`);
      return form;
    },
    async remove(photoId) {
      await (await cachePromise).delete(`/${photoId}`);
    },
  };
}
