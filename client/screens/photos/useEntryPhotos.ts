import type { EntryPhoto } from "@/api/types";
import { useServices } from "@/hooks/useServices";
import type { LocalEntry, UnsentPhoto } from "@/sync/types";

/** An uploaded photo, or one that has a file on this phone. */
export interface DisplayPhoto extends EntryPhoto {
  uri?: string;
  uploadState?: UnsentPhoto["uploadState"];
}

/** The entry's uploaded photos, followed by its unsent ones. */
export function useEntryPhotos({
  photos,
  unsentPhotos = [],
}: LocalEntry): DisplayPhoto[] {
  const { photoFiles } = useServices();
  return [
    ...photos,
    ...unsentPhotos.map((photo) => ({
      ...photo,
      uri: photoFiles.getUri(photo.id),
    })),
  ];
}

export function hasPhotos({ photos, unsentPhotos }: LocalEntry): boolean {
  return photos.length > 0 || unsentPhotos !== undefined;
}
