import type { Services } from "@/services/types";
import { readRawItems } from "@/sync/outbox/OutboxStorage";

/**
 * Removes the photo files that a crash left without an outbox item. Call it only at process
 * start: later, a file may be one that is saved and about to be queued.
 */
export async function removeOrphanPhotos({
  photoFiles,
  storage,
}: Pick<Services, "photoFiles" | "storage">): Promise<void> {
  const photoIds = await photoFiles.listIds();
  if (photoIds.length === 0) return;
  // Searching the text also keeps the photos of an item that this version cannot parse.
  const rawItems = await readRawItems(storage);
  for (const photoId of photoIds) {
    if (!rawItems.some((json) => json.includes(photoId)))
      await photoFiles.remove(photoId);
  }
}
