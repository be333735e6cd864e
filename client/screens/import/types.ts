import type { Schemas } from "@/api/types";

export type ColumnRole = Schemas["ImportColumnRole"];
export type CsvImport = Schemas["Import"];
export type ImportPreview = Schemas["ImportPreview"];
export type ImportSettings = Schemas["ImportSettings"];

/** An uploaded file that is not confirmed yet. */
export interface ImportDraft {
  id: string;
  fileName: string;
  /** Only what the owner chose. The server proposes the rest. */
  settings: ImportSettings;
  preview: ImportPreview;
}

export interface SettingsFieldProps {
  preview: ImportPreview;
  disabled: boolean;
  onChange: (changes: ImportSettings) => void;
}
