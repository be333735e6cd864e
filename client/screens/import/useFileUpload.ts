import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { hasErrorCode, RequestError } from "@/api/errors";
import { LIMITS } from "@/constants/limits";
import { BYTES_PER_MEGABYTE } from "@/constants/units";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import { useFormatter } from "@/hooks/useFormatter";
import { useNest } from "@/hooks/useNest";
import { useServices } from "@/hooks/useServices";
import { useSession } from "@/hooks/useSession";
import { fetchDraft, uploadDocument } from "@/screens/import/importRequests";
import type { ImportDraft } from "@/screens/import/types";

interface FileUpload {
  chooseFile: () => void;
  isBusy: boolean;
  /** The file in flight and its uploaded fraction. */
  progress: { fileName: string; fraction: number } | null;
  errorMessage: string | null;
}

/** Lets the owner pick a file, uploads it and fetches its first preview. */
export function useFileUpload(
  onUploaded: (draft: ImportDraft) => void,
): FileUpload {
  const { t } = useTranslation("import");
  const { api } = useSession();
  const { nest } = useNest();
  const { createId, documentPicker } = useServices();
  const { formatNumber } = useFormatter();
  const getErrorMessage = useErrorMessage();
  const [progress, setProgress] = useState<FileUpload["progress"]>(null);

  async function createDraft(): Promise<ImportDraft | null> {
    setProgress(null);
    const document = await documentPicker.pickCsv();
    if (!document) return null;
    const { name: fileName, byteCount = 0 } = document;
    if (byteCount > LIMITS.importMaxBytes) {
      throw new RequestError(
        "payload_too_large",
        `byteCount=${byteCount} exceeds importMaxBytes=${LIMITS.importMaxBytes}`,
      );
    }
    setProgress({ fileName, fraction: 0 });
    const csvImport = await uploadDocument(
      api,
      { nestId: nest.id, importId: createId(), document },
      (fraction) => setProgress({ fileName, fraction }),
    );
    return fetchDraft(api, { id: csvImport.id, fileName }, {});
  }

  function describeError(error: Error): string {
    if (!hasErrorCode(error, "payload_too_large"))
      return getErrorMessage(error);
    return t("file.tooLarge", {
      maxMegabytes: LIMITS.importMaxBytes / BYTES_PER_MEGABYTE,
      maxRows: formatNumber(LIMITS.importMaxRows),
      maxColumns: LIMITS.importMaxColumns,
    });
  }

  const { mutate, isPending, error } = useMutation({ mutationFn: createDraft });
  return {
    chooseFile: () =>
      mutate(undefined, { onSuccess: (draft) => draft && onUploaded(draft) }),
    isBusy: isPending,
    progress: isPending ? progress : null,
    errorMessage: error && describeError(error),
  };
}
