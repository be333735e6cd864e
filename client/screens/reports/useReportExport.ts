import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { useFormatter } from "@/hooks/useFormatter";
import { useNest } from "@/hooks/useNest";
import { useServices } from "@/hooks/useServices";
import { useRuntime } from "@/hooks/useSession";
import { useToast } from "@/hooks/useToast";
import { buildCsv } from "@/lib/reports/csv";
import { buildReportFileName } from "@/lib/reports/fileName";
import { buildReportDocument } from "@/lib/reports/reportDocument";
import { buildReportHtml } from "@/lib/reports/reportHtml";
import type { ReportRow, ReportScope } from "@/lib/reports/reportRows";
import type { ShareableFile } from "@/services/fileSharing";

type ExportFormat = ShareableFile["format"];

interface ReportExport {
  isExporting: boolean;
  startExport: (format: ExportFormat) => Promise<void>;
  cancelExport: () => void;
}

export function useReportExport(
  rows: readonly ReportRow[],
  scope: ReportScope,
): ReportExport {
  const { t, i18n } = useTranslation(["reports", "common"]);
  const { fileSharing } = useServices();
  const { clock } = useRuntime();
  const { nest } = useNest();
  const formatter = useFormatter();
  const { showToast } = useToast();
  const [controller, setController] = useState<AbortController | null>(null);

  // Cancelling and leaving the screen both keep the share sheet from opening later.
  useEffect(() => () => controller?.abort(), [controller]);

  function createFile(format: ExportFormat): Promise<ShareableFile> {
    const name = buildReportFileName(nest.name, scope.range, format);
    if (format === "csv")
      return fileSharing.writeCsv(name, buildCsv(rows, scope.timeZone));
    const report = buildReportDocument(rows, {
      nestName: nest.name,
      scope,
      now: clock.getNow(),
      language: i18n.language,
      formatter,
      t,
    });
    return fileSharing.printPdf(name, buildReportHtml(report));
  }

  async function startExport(format: ExportFormat): Promise<void> {
    const exportController = new AbortController();
    setController(exportController);
    try {
      // Building the content blocks the JavaScript thread, so the progress is drawn first.
      await new Promise((resolve) => requestAnimationFrame(resolve));
      const file = await createFile(format);
      if (exportController.signal.aborted) return;
      await fileSharing.shareFile(file);
    } catch (error) {
      console.warn(`Failed to export a report with format=${format}`, error);
      if (exportController.signal.aborted) return;
      showToast({ message: t("export.failed"), tone: "error" });
    }
    setController(null);
  }

  return {
    isExporting: controller !== null,
    startExport,
    cancelExport: () => setController(null),
  };
}
