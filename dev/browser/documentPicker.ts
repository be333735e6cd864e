import type { DocumentPicker } from "@/services/documentPicker";

import { pickFiles } from "./files";

export const browserDocumentPicker: DocumentPicker = {
  async pickCsv() {
    const [file] = await pickFiles(".csv,text/*");
    if (!file) return null;
    return { name: file.name, byteCount: file.size, formPart: file };
  },
};
