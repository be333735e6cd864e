import { File, Paths } from "expo-file-system";
import { getLocales } from "expo-localization";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

export interface ShareableFile {
  uri: string;
  name: string;
  format: "csv" | "pdf";
}

/** Writing and sharing are separate steps, so that an export can be cancelled between them. */
export interface FileSharing {
  writeCsv(name: string, content: string): Promise<ShareableFile>;
  printPdf(name: string, html: string): Promise<ShareableFile>;
  shareFile(file: ShareableFile): Promise<void>;
}

const FILE_TYPES = {
  csv: { mimeType: "text/csv", UTI: "public.comma-separated-values-text" },
  pdf: { mimeType: "application/pdf", UTI: "com.adobe.pdf" },
};

// Sizes are in points. Android takes its margins from the document's `@page` rule.
const US_LETTER = { width: 612, height: 792 };
const A4 = { width: 595, height: 842 };
const IOS_MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };

export const deviceFileSharing: FileSharing = {
  async writeCsv(name, content) {
    const file = new File(Paths.cache, name);
    file.write(content);
    return { uri: file.uri, name, format: "csv" };
  },
  async printPdf(name, html) {
    const paperSize =
      getLocales()[0].measurementSystem === "us" ? US_LETTER : A4;
    const { uri } = await printToFileAsync({
      html,
      ...paperSize,
      margins: IOS_MARGINS,
    });
    // expo-print chooses a random name, which the recipient would see.
    const file = new File(Paths.cache, name);
    await new File(uri).move(file, { overwrite: true });
    return { uri: file.uri, name, format: "pdf" };
  },
  shareFile: ({ uri, name, format }) =>
    shareAsync(uri, { ...FILE_TYPES[format], dialogTitle: name }),
};
