import pLimit from "p-limit";

import { isRejection } from "@/api/errors";
import { UPLOAD_TIMEOUT_MS } from "@/constants/timing";
import { omitKey } from "@/sync/omitKey";
import type { Delivery } from "@/sync/outbox/Delivery";
import type { ItemOfType } from "@/sync/outbox/items";
import type { Outbox } from "@/sync/outbox/Outbox";
import { selectUploadableItems } from "@/sync/outbox/selectBatch";
import type { SyncContext } from "@/sync/types";

const MAX_CONCURRENT_UPLOADS = 2;

/** Uploads the photos of entries that the server already has. */
export class PhotoUploader {
  private readonly limitConcurrency = pLimit(MAX_CONCURRENT_UPLOADS);

  constructor(
    private readonly context: SyncContext,
    private readonly outbox: Outbox,
    private readonly delivery: Delivery,
  ) {}

  /** Makes one attempt for each entry, and rejects if a photo failed transiently. Calls must not overlap. */
  async uploadAll(): Promise<void> {
    const items = selectUploadableItems(this.outbox.items);
    const entryIds = new Set(items.map(({ entryId }) => entryId));
    const uploads = [...entryIds].map((entryId) =>
      this.limitConcurrency(() =>
        this.uploadInOrder(items.filter((item) => item.entryId === entryId)),
      ),
    );
    await Promise.allSettled(uploads);
    await Promise.all(uploads);
  }

  /** The server lists an entry's photos in the order in which it received them. */
  private async uploadInOrder(
    items: ItemOfType<"photoUpload">[],
  ): Promise<void> {
    for (const item of items) await this.uploadPhoto(item);
  }

  private async uploadPhoto(item: ItemOfType<"photoUpload">): Promise<void> {
    const { api, photoFiles, store, signal } = this.context;
    if (signal.aborted || !this.outbox.items.includes(item)) return;
    const photoId = item.photo.id;
    const setProgress = (fraction: number) =>
      store.setState(({ uploadProgress }) => ({
        uploadProgress: { ...uploadProgress, [photoId]: fraction },
      }));

    setProgress(0);
    try {
      // React Native reports a missing file as a network error, which would be retried forever.
      if (!(await photoFiles.hasFile(photoId))) {
        await this.delivery.rejectItem(item, "photo_invalid");
        return;
      }
      const { entry } = await api.post("/entries/{entryId}/photos", {
        path: { entryId: item.entryId },
        form: await photoFiles.createUploadForm(photoId),
        timeoutMs: UPLOAD_TIMEOUT_MS,
        signal,
        // axios throttles progress events, so one can arrive after the response.
        onUploadProgress: (fraction) =>
          photoId in store.getState().uploadProgress && setProgress(fraction),
      });
      await this.delivery.acceptItems(item.nestId, [item], [entry]);
    } catch (error) {
      if (!isRejection(error)) throw error;
      if (error.code === "not_found" || error.code === "entry_deleted")
        await this.delivery.acceptItems(item.nestId, [item], []);
      else await this.delivery.rejectItem(item, error.code);
    } finally {
      store.setState(({ uploadProgress }) => ({
        uploadProgress: omitKey(uploadProgress, photoId),
      }));
    }
  }
}
