import type { UseMutationResult } from "@tanstack/react-query";

import type { Subject } from "@/api/types";
import { UPLOAD_TIMEOUT_MS } from "@/constants/timing";
import { useNest } from "@/hooks/useNest";
import { useNestMutation } from "@/hooks/useNestMutation";
import { useRetryableCreate } from "@/hooks/useRetryableCreate";
import { useServices } from "@/hooks/useServices";
import { useSession } from "@/hooks/useSession";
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
  const { api } = useSession();
  const path = { subjectId };
  const sendUpdate = (body: Omit<SubjectFields, "photo">) =>
    api.patch("/subjects/{subjectId}", { path, body });
  const createSubject = useRetryableCreate({
    sendCreate: (fields) =>
      api.post("/subjects", {
        body: { ...fields, id: subjectId, nestId: nest.id },
      }),
    sendUpdate,
  });

  return useNestMutation(async (_api, { photo, ...fields }: SubjectFields) => {
    await (original ? sendUpdate(fields) : createSubject(fields));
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
