import { useEffect, useEffectEvent, useRef } from "react";

import { LIMITS } from "@/constants/limits";
import { useServices } from "@/hooks/useServices";
import type { DraftPhoto } from "@/screens/photos/draftPhotos";
import { tolerateFailure } from "@/sync/tolerateFailure";

export type ConversionProblem = "unreadable" | "tooLarge";

interface DraftConversion {
  /** Removes the file at `sourceUri`, whatever the result. */
  convertImage: (sourceUri: string) => Promise<DraftPhoto | ConversionProblem>;
  removeFile: (uri: string) => void;
}

/** The files of the drafts exist until the calling component unmounts. */
export function useDraftConversion(): DraftConversion {
  const { createId, photoSource } = useServices();
  /** `null` while unmounted. */
  const draftUrisRef = useRef<string[] | null>(null);

  const removeFile = (uri: string) =>
    void tolerateFailure("remove a draft photo", photoSource.removeFile(uri));

  const removeDraftFile = useEffectEvent(removeFile);
  useEffect(() => {
    const draftUris: string[] = [];
    draftUrisRef.current = draftUris;
    return () => {
      draftUrisRef.current = null;
      for (const uri of draftUris) removeDraftFile(uri);
    };
  }, []);

  async function createDraft(
    sourceUri: string,
  ): Promise<DraftPhoto | ConversionProblem> {
    const { uri, width, height } = await photoSource.convertToJpeg(sourceUri);
    const byteCount = await photoSource.getByteCount(uri);
    if (draftUrisRef.current) draftUrisRef.current.push(uri);
    else removeFile(uri);
    if (byteCount > LIMITS.photoMaxBytes) return "tooLarge";
    return { id: createId(), uri, width, height };
  }

  return {
    convertImage: (sourceUri) =>
      createDraft(sourceUri)
        .catch(() => "unreadable" as const)
        .finally(() => removeFile(sourceUri)),
    removeFile,
  };
}
