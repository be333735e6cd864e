import { getDocumentAsync } from "expo-document-picker";

import { createFormPart } from "@/services/createFormPart";

export interface PickedDocument {
  name: string;
  /** Unknown for some cloud providers' files. */
  byteCount?: number;
  /** The value of a multipart form's file field. */
  formPart: Blob;
}

export interface DocumentPicker {
  /** Resolves to `null` if the user cancels. */
  pickCsv(): Promise<PickedDocument | null>;
}

/** Android's file providers report a CSV file under any of these types. */
const CSV_MIME_TYPES = [
  "text/*",
  "application/csv",
  "application/vnd.ms-excel",
  "application/octet-stream",
];

export const deviceDocumentPicker: DocumentPicker = {
  async pickCsv() {
    const { assets } = await getDocumentAsync({ type: CSV_MIME_TYPES });
    const asset = assets?.[0];
    if (!asset) return null;
    const { uri, name, size } = asset;
    return {
      name,
      byteCount: size,
      formPart: createFormPart(uri, name, "text/csv"),
    };
  },
};
