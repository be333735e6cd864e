import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Illustration } from "@/components/Illustration";
import { useCountOptions } from "@/hooks/useCountOptions";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import { useIsCompact } from "@/hooks/useIsCompact";
import { useSession } from "@/hooks/useSession";
import { ImportLayout } from "@/screens/import/ImportLayout";
import { confirmImport } from "@/screens/import/importRequests";
import { PlannedTrackers } from "@/screens/import/PlannedTrackers";
import { ProblemRows } from "@/screens/import/ProblemRows";
import { SampleEntries } from "@/screens/import/SampleEntries";
import { StepHeading } from "@/screens/import/StepHeading";
import type { CsvImport, ImportDraft } from "@/screens/import/types";

interface ReviewStepProps {
  draft: ImportDraft;
  onConfirmed: (csvImport: CsvImport) => void;
  onBack: () => void;
}

export function ReviewStep({
  draft,
  onConfirmed,
  onBack,
}: ReviewStepProps): ReactNode {
  const { t } = useTranslation("import");
  const { api } = useSession();
  const getCountOptions = useCountOptions();
  const getErrorMessage = useErrorMessage();
  const isCompact = useIsCompact();
  const { preview } = draft;
  const { entryCount, duplicateCount } = preview;
  const outcome = entryCount > 0 ? "ready" : "nothing";
  const confirming = useMutation({
    mutationFn: () => confirmImport(api, draft),
    onSuccess: (csvImport) => onConfirmed(csvImport),
  });

  const footer = (
    <>
      {confirming.error && (
        <Banner tone="danger" message={getErrorMessage(confirming.error)} />
      )}
      {outcome === "ready" ? (
        <Button
          label={t("review.confirm", getCountOptions(entryCount))}
          busy={confirming.isPending}
          onPress={() => confirming.mutate()}
        />
      ) : (
        <Button variant="outline" label={t("review.back")} onPress={onBack} />
      )}
    </>
  );
  return (
    <ImportLayout onBack={onBack} footer={footer}>
      <StepHeading
        step={3}
        title={t(`review.${outcome}.title`)}
        message={t(`review.${outcome}.message`)}
      />
      {duplicateCount > 0 && (
        <Banner
          message={t("review.duplicates", getCountOptions(duplicateCount))}
        />
      )}
      <ProblemRows preview={preview} />
      {outcome === "ready" && (
        <>
          <PlannedTrackers preview={preview} />
          <SampleEntries preview={preview} />
        </>
      )}
      {outcome === "nothing" && !isCompact && (
        <View style={styles.illustration}>
          <Illustration name="search" />
        </View>
      )}
    </ImportLayout>
  );
}

const styles = StyleSheet.create({
  illustration: { flexGrow: 1, alignItems: "center", justifyContent: "center" },
});
