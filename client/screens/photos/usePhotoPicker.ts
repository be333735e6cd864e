import { useState } from "react";

import { useServices } from "@/hooks/useServices";
import type { DraftPhoto } from "@/screens/photos/draftPhotos";
import {
  type ConversionProblem,
  useDraftConversion,
} from "@/screens/photos/useDraftConversion";

type PickerProblem = ConversionProblem | "cameraDenied" | "tooMany";

interface PhotoPickerOptions {
  maxCount: number;
  /** The files exist until this has resolved, even if the screen closes. It must not reject. */
  onPick: (drafts: [DraftPhoto, ...DraftPhoto[]]) => void | Promise<void>;
}

export interface PhotoPicker {
  /** A form must not be saved meanwhile, or it would lack the photo. */
  isPreparing: boolean;
  isCameraOpen: boolean;
  problem: PickerProblem | null;
  openCamera: () => void;
  closeCamera: () => void;
  acceptPicture: (uri: string) => void;
  openLibrary: () => void;
}

/** Gets draft photos from the camera or the library. Render `PhotoPickerOutlet` with the result. */
export function usePhotoPicker({
  maxCount,
  onPick,
}: PhotoPickerOptions): PhotoPicker {
  const { photoSource } = useServices();
  const { convertImage, retainDrafts, removeFile } = useDraftConversion();
  const [isPreparing, setIsPreparing] = useState(false);
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const [problem, setProblem] = useState<PickerProblem | null>(null);

  async function convertImages(sourceUris: string[]): Promise<void> {
    // Android's older file chooser ignores the selection limit.
    if (sourceUris.length > maxCount) setProblem("tooMany");
    sourceUris.slice(maxCount).forEach(removeFile);

    const drafts: DraftPhoto[] = [];
    // Sequential, since one decoded camera image can take 200 MB.
    for (const uri of sourceUris.slice(0, maxCount)) {
      const result = await convertImage(uri);
      if (typeof result === "string") setProblem(result);
      else drafts.push(result);
    }
    const [firstDraft, ...otherDrafts] = drafts;
    if (firstDraft) await onPick([firstDraft, ...otherDrafts]);
  }

  function prepareImages(sourceUris: Promise<string[]>): void {
    setProblem(null);
    setIsPreparing(true);
    retainDrafts(
      sourceUris
        .then(convertImages, () => setProblem("unreadable"))
        .finally(() => setIsPreparing(false)),
    );
  }

  async function openCamera(): Promise<void> {
    const isGranted = await photoSource.requestCameraPermission();
    setProblem(isGranted ? null : "cameraDenied");
    setIsCameraOpen(isGranted);
  }

  return {
    isPreparing,
    isCameraOpen,
    problem,
    openCamera: () => void openCamera(),
    closeCamera: () => setIsCameraOpen(false),
    acceptPicture: (uri) => {
      setIsCameraOpen(false);
      prepareImages(Promise.resolve([uri]));
    },
    openLibrary: () => prepareImages(photoSource.pickImages(maxCount)),
  };
}
