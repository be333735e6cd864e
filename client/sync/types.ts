import type { Entry, EntryPhoto } from "@/api/types";

/** A JPEG in the app's document directory. */
export interface LocalPhoto extends EntryPhoto {
  uri: string;
}

export interface UnsentPhoto extends LocalPhoto {
  uploadState: "pending" | "failed";
}

/** An entry as screens show it: the cached copy with the outbox applied. */
export interface LocalEntry extends Entry {
  /** Absent once the server has every change to the entry. */
  syncState?: "pending" | "failed";
  failureCode?: string;
  unsentPhotos?: UnsentPhoto[];
}
