import type { FileSharing, ShareableFile } from "@/services/fileSharing";

import { downloadFile } from "./files";

function createFile(
  name: string,
  content: string,
  format: ShareableFile["format"],
): ShareableFile {
  return { uri: URL.createObjectURL(new Blob([content])), name, format };
}

/** Shares by download. A page cannot render a PDF file, so it downloads the document's HTML. */
export const browserFileSharing: FileSharing = {
  writeCsv: async (name, content) => createFile(name, content, "csv"),
  printPdf: async (name, html) => createFile(`${name}.html`, html, "pdf"),
  shareFile: async ({ name, uri }) => downloadFile(name, uri),
};
