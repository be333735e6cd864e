import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/EmptyState";
import { ImportLayout } from "@/screens/import/ImportLayout";
import { ImportProgress } from "@/screens/import/ImportProgress";
import { ImportResult } from "@/screens/import/ImportResult";
import type { CsvImport } from "@/screens/import/types";
import { useImportProgress } from "@/screens/import/useImportProgress";

interface RunStepProps {
  initialImport: CsvImport;
  onRetry: () => void;
  onBack: () => void;
}

/** A confirmed import, in whichever state it is. */
export function RunStep({
  initialImport,
  onRetry,
  onBack,
}: RunStepProps): ReactNode {
  const { t } = useTranslation(["import", "common"]);
  const navigation = useNavigation();
  const { data: csvImport, isError } = useImportProgress(initialImport);

  switch (csvImport.state) {
    case "draft":
    case "running":
      return (
        <ImportLayout>
          <ImportProgress csvImport={csvImport} isStale={isError} />
        </ImportLayout>
      );
    case "completed":
      return <ImportResult csvImport={csvImport} onBack={onBack} />;
    case "failed":
      return (
        <ImportLayout onBack={onBack}>
          <EmptyState
            illustration="error"
            title={t("failed.title")}
            message={t("failed.message")}
            action={{ label: t("common:retry"), onPress: onRetry }}
          />
        </ImportLayout>
      );
    case "undone":
      return (
        <ImportLayout onBack={onBack}>
          <EmptyState
            illustration="activity"
            title={t("undone.title")}
            message={t("undone.message", { fileName: csvImport.fileName })}
            action={{ label: t("common:done"), onPress: navigation.goBack }}
            secondaryAction={{ label: t("undone.restart"), onPress: onBack }}
          />
        </ImportLayout>
      );
  }
}
