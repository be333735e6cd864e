import type { ApiClient } from "@/api/client";
import type {
  CsvImport,
  ImportDraft,
  ImportSettings,
} from "@/screens/import/types";
import type { PickedDocument } from "@/services/documentPicker";
import { getNestQueryKey } from "@/stores/queryClient";

/** A request can carry 20 MB, or make the server read 200,000 rows. */
const IMPORT_TIMEOUT_MS = 300_000;

/** The prefix of the keys of the nest's import list and of each import. */
export function getImportsQueryKey(nestId: string): unknown[] {
  return getNestQueryKey(nestId, "imports");
}

export function uploadDocument(
  api: ApiClient,
  upload: { nestId: string; importId: string; document: PickedDocument },
  onUploadProgress: (fraction: number) => void,
): Promise<CsvImport> {
  const form = new FormData();
  form.append("id", upload.importId);
  form.append("file", upload.document.formPart);
  return api.post("/nests/{nestId}/imports", {
    path: { nestId: upload.nestId },
    form,
    timeoutMs: IMPORT_TIMEOUT_MS,
    onUploadProgress,
  });
}

export async function fetchDraft(
  api: ApiClient,
  { id, fileName }: Pick<CsvImport, "id" | "fileName">,
  settings: ImportSettings,
): Promise<ImportDraft> {
  const preview = await api.post("/imports/{importId}/preview", {
    path: { importId: id },
    body: settings,
    timeoutMs: IMPORT_TIMEOUT_MS,
  });
  return { id, fileName, settings, preview };
}

export function confirmImport(
  api: ApiClient,
  { id, settings }: ImportDraft,
): Promise<CsvImport> {
  return api.post("/imports/{importId}/confirm", {
    path: { importId: id },
    body: settings,
    timeoutMs: IMPORT_TIMEOUT_MS,
  });
}

export function undoImport(
  api: ApiClient,
  importId: string,
): Promise<CsvImport> {
  return api.post("/imports/{importId}/undo", {
    path: { importId },
    timeoutMs: IMPORT_TIMEOUT_MS,
  });
}
