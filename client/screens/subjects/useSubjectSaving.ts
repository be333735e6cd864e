import type { UseMutationResult } from "@tanstack/react-query";
import { useState } from "react";

import type { Subject } from "@/api/types";
import { UPLOAD_TIMEOUT_MS } from "@/constants/timing";
import { useNest } from "@/hooks/useNest";
import { useNestMutation } from "@/hooks/useNestMutation";
import { useServices } from "@/hooks/useServices";
import { uploadDraftPhoto } from "@/screens/photos/draftPhotos";

export interface SubjectFields extends Pick<Subject, "type" | "name"> {
  /** A new photo has the `uri` of its file. */
  photo: { id: string; uri?: string } | null;
}

/** Saves the subject and then its photo. `original` is absent for a new subject. */
export function useSubjectSaving(
  subjectId: string,
  original: Subject | undefined,
): UseMutationResult<void, Error, SubjectFields> {
  const { nest } = useNest();
  const { photoFiles } = useServices();
  // After a failed photo upload the subject exists, and a repeated create would ignore new input.
  const [isStored, setIsStored] = useState(original !== undefined);
  const path = { subjectId };

  return useNestMutation(async (api, { photo, ...fields }: SubjectFields) => {
    if (isStored) {
      await api.patch("/subjects/{subjectId}", { path, body: fields });
    } else {
      await api.post("/subjects", {
        body: { ...fields, id: subjectId, nestId: nest.id },
      });
      setIsStored(true);
    }

    if (photo?.uri) {
      await uploadDraftPhoto(
        photoFiles,
        { id: photo.id, uri: photo.uri },
        (form) =>
          api.put("/subjects/{subjectId}/photo", {
            path,
            form,
            timeoutMs: UPLOAD_TIMEOUT_MS,
          }),
      );
    } else if (!photo && original?.photoId) {
      await api.delete("/subjects/{subjectId}/photo", { path });
    }
  });
}
