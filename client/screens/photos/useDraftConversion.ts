import { useEffect, useEffectEvent, useRef } from "react";

import { LIMITS } from "@/constants/limits";
import { useServices } from "@/hooks/useServices";
import type { DraftPhoto } from "@/screens/photos/draftPhotos";
import { tolerateFailure } from "@/sync/tolerateFailure";

export type ConversionProblem = "unreadable" | "tooLarge";

interface DraftConversion {
  /** Removes the file at `sourceUri`, also when the conversion fails. */
  convertImage: (sourceUri: string) => Promise<DraftPhoto | ConversionProblem>;
  /** Keeps the drafts past an unmount until `task` has resolved. */
  retainDrafts: (task: Promise<void>) => void;
  removeFile: (uri: string) => void;
}

/** The files of the drafts exist until the calling component unmounts. */
export function useDraftConversion(): DraftConversion {
  const { createId, photoSource } = useServices();
  const draftUrisRef = useRef<string[]>([]);
  const lastTaskRef = useRef(Promise.resolve());

  const removeFile = (uri: string) =>
    void tolerateFailure("remove a draft photo", photoSource.removeFile(uri));

  const removeDrafts = useEffectEvent(() => {
    void lastTaskRef.current.then(() =>
      draftUrisRef.current.splice(0).forEach(removeFile),
    );
  });
  useEffect(() => () => removeDrafts(), []);

  async function createDraft(
    sourceUri: string,
  ): Promise<DraftPhoto | ConversionProblem> {
    const { uri, width, height } = await photoSource.convertToJpeg(sourceUri);
    draftUrisRef.current.push(uri);
    const byteCount = await photoSource.getByteCount(uri);
    if (byteCount > LIMITS.photoMaxBytes) return "tooLarge";
    return { id: createId(), uri, width, height };
  }

  return {
    convertImage: (sourceUri) =>
      createDraft(sourceUri)
        .catch(() => "unreadable" as const)
        .finally(() => removeFile(sourceUri)),
    retainDrafts: (task) => {
      lastTaskRef.current = task;
    },
    removeFile,
  };
}
