import { useState } from "react";

import { LIMITS } from "@/constants/limits";
import type { DraftPhoto } from "@/screens/photos/draftPhotos";
import {
  type PhotoPicker,
  usePhotoPicker,
} from "@/screens/photos/usePhotoPicker";

/** The state of a `PhotoField`. */
export function useDraftPhotos(): {
  photos: DraftPhoto[];
  setPhotos: (photos: DraftPhoto[]) => void;
  picker: PhotoPicker;
} {
  const [photos, setPhotos] = useState<DraftPhoto[]>([]);
  const picker = usePhotoPicker({
    maxCount: LIMITS.photosPerEntry - photos.length,
    onPick: (drafts) => setPhotos((current) => [...current, ...drafts]),
  });
  return { photos, setPhotos, picker };
}
