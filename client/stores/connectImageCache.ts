import { Image } from "expo-image";

import type { AppRuntime } from "@/stores/AppRuntime";
import { subscribeToLostNests } from "@/stores/subscribeToLostNests";
import { tolerateFailure } from "@/sync/tolerateFailure";

/** expo-image cannot evict by key, so the photos of other nests are downloaded again. */
function clearImageCache(): void {
  void tolerateFailure(
    "clear the image cache",
    Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]),
  );
}

/** Removes downloaded photos from the phone when a session ends or the user loses a nest. */
export function connectImageCache(runtime: AppRuntime): void {
  runtime.store.subscribe(({ session }, previous) => {
    if (session?.engine === previous.session?.engine) return;
    if (previous.session) clearImageCache();
    if (session) subscribeToLostNests(session.engine, clearImageCache);
  });
}
