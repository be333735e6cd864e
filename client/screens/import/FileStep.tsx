import EyeIcon from "lucide-react-native/icons/eye";
import FileSpreadsheetIcon from "lucide-react-native/icons/file-spreadsheet";
import Undo2Icon from "lucide-react-native/icons/undo-2";
import UploadIcon from "lucide-react-native/icons/upload";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Illustration } from "@/components/Illustration";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { ProgressBar } from "@/components/ProgressBar";
import { useIsCompact } from "@/hooks/useIsCompact";
import { ImportLayout } from "@/screens/import/ImportLayout";
import { PastImports } from "@/screens/import/PastImports";
import { StepHeading } from "@/screens/import/StepHeading";
import type { CsvImport, ImportDraft } from "@/screens/import/types";
import { useFileUpload } from "@/screens/import/useFileUpload";

interface FileStepProps {
  onUploaded: (draft: ImportDraft) => void;
  onOpenImport: (csvImport: CsvImport) => void;
}

const HINTS = [
  { name: "format", icon: FileSpreadsheetIcon },
  { name: "preview", icon: EyeIcon },
  { name: "undo", icon: Undo2Icon },
] as const;

export function FileStep({
  onUploaded,
  onOpenImport,
}: FileStepProps): ReactNode {
  const { t } = useTranslation("import");
  const { chooseFile, isBusy, progress, errorMessage } =
    useFileUpload(onUploaded);
  const isCompact = useIsCompact();
  const progressLabel =
    progress &&
    t(progress.fraction < 1 ? "file.uploading" : "file.reading", {
      fileName: progress.fileName,
    });

  const footer = (
    <>
      {errorMessage && <Banner tone="danger" message={errorMessage} />}
      {progressLabel && (
        <Card>
          <AppText variant="smallLabel" numberOfLines={2}>
            {progressLabel}
          </AppText>
          <ProgressBar label={progressLabel} progress={progress.fraction} />
        </Card>
      )}
      <Button
        icon={UploadIcon}
        label={t("file.choose")}
        busy={isBusy}
        onPress={chooseFile}
      />
    </>
  );
  return (
    <ImportLayout footer={footer}>
      <StepHeading
        step={1}
        title={t("file.title")}
        message={t("file.message")}
      />
      {!isCompact && !errorMessage && (
        <View style={styles.illustration}>
          <Illustration name="report" width={160} />
        </View>
      )}
      <ListGroup>
        {HINTS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`file.hints.${name}.title`)}
            subtitle={t(`file.hints.${name}.message`)}
          />
        ))}
      </ListGroup>
      <PastImports onOpen={onOpenImport} />
    </ImportLayout>
  );
}

const styles = StyleSheet.create({
  illustration: { flexGrow: 1, alignItems: "center", justifyContent: "center" },
});
