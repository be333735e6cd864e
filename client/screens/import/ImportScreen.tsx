import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/EmptyState";
import { useCloseScreen } from "@/hooks/useCloseScreen";
import { useNestAccess } from "@/hooks/useNestAccess";
import { DraftSteps } from "@/screens/import/DraftSteps";
import { FileStep } from "@/screens/import/FileStep";
import { ImportLayout } from "@/screens/import/ImportLayout";
import { RunStep } from "@/screens/import/RunStep";
import type { CsvImport, ImportDraft } from "@/screens/import/types";

export function ImportScreen(): ReactNode {
  const { t } = useTranslation(["import", "errors", "common"]);
  const { isOwner, isReadOnly } = useNestAccess();
  const closeScreen = useCloseScreen();
  const [draft, setDraft] = useState<ImportDraft | null>(null);
  const [openImport, setOpenImport] = useState<CsvImport | null>(null);

  function returnToFileStep(): void {
    setDraft(null);
    setOpenImport(null);
  }

  if (!isOwner || isReadOnly) {
    return (
      <ImportLayout>
        <EmptyState
          illustration="locked"
          title={t("locked.title")}
          message={t(
            isOwner ? "errors:codes.nest_read_only" : "locked.notOwner",
          )}
          action={{ label: t("common:done"), onPress: closeScreen }}
        />
      </ImportLayout>
    );
  }
  if (openImport) {
    return (
      <RunStep
        initialImport={openImport}
        onRetry={() => setOpenImport(null)}
        onBack={returnToFileStep}
      />
    );
  }
  if (draft) {
    return (
      <DraftSteps
        draft={draft}
        onChange={setDraft}
        onConfirmed={setOpenImport}
        onDiscard={returnToFileStep}
      />
    );
  }
  return <FileStep onUploaded={setDraft} onOpenImport={setOpenImport} />;
}
