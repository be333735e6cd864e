import { useNavigation } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import CheckIcon from "lucide-react-native/icons/check";
import Undo2Icon from "lucide-react-native/icons/undo-2";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { IconCircle } from "@/components/IconCircle";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { SPACING } from "@/constants/theme";
import { useCountOptions } from "@/hooks/useCountOptions";
import { useFormatter } from "@/hooks/useFormatter";
import { useSession } from "@/hooks/useSession";
import { ImportLayout } from "@/screens/import/ImportLayout";
import {
  getImportsQueryKey,
  undoImport,
} from "@/screens/import/importRequests";
import type { CsvImport } from "@/screens/import/types";
import { ConfirmRequestSheet } from "@/screens/shared/ConfirmRequestSheet";

interface ImportResultProps {
  csvImport: CsvImport;
  onBack: () => void;
}

export function ImportResult({
  csvImport,
  onBack,
}: ImportResultProps): ReactNode {
  const { t } = useTranslation(["import", "common"]);
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { api, engine } = useSession();
  const { formatNumber } = useFormatter();
  const countOptions = useCountOptions()(csvImport.entryCount);
  const [isUndoOpen, setIsUndoOpen] = useState(false);
  const facts = [
    { name: "trackers", count: csvImport.createdTrackerIds.length },
    { name: "duplicates", count: csvImport.duplicateCount },
    { name: "problems", count: csvImport.problemCount },
  ] as const;

  async function undoAndReload(): Promise<void> {
    await undoImport(api, csvImport.id);
    await engine.syncNest(csvImport.nestId);
    await queryClient.invalidateQueries({
      queryKey: getImportsQueryKey(csvImport.nestId),
    });
  }

  return (
    <ImportLayout
      onBack={onBack}
      footer={<Button label={t("common:done")} onPress={navigation.goBack} />}
    >
      <View style={styles.summary}>
        <IconCircle icon={CheckIcon} variant="solid" size={72} />
        <AppText
          role="heading"
          variant="title"
          align="center"
          style={styles.title}
        >
          {t("result.title", countOptions)}
        </AppText>
        <AppText color="textSecondary" align="center" style={styles.fileName}>
          {csvImport.fileName}
        </AppText>
      </View>
      <ListGroup>
        {facts.map(({ name, count }) => (
          <ListRow
            key={name}
            title={t(`result.${name}`)}
            value={formatNumber(count)}
          />
        ))}
      </ListGroup>
      <ListGroup footer={t("undo.hint")}>
        <ListRow
          destructive
          icon={Undo2Icon}
          title={t("undo.action")}
          onPress={() => setIsUndoOpen(true)}
        />
      </ListGroup>
      {isUndoOpen && (
        <ConfirmRequestSheet
          icon={Undo2Icon}
          title={t("undo.title")}
          message={t("undo.message", countOptions)}
          confirmLabel={t("undo.confirm")}
          sendRequest={undoAndReload}
          onClose={() => setIsUndoOpen(false)}
        />
      )}
    </ImportLayout>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: "center", gap: SPACING.sm, padding: SPACING.lg },
  title: { marginTop: SPACING.sm },
  fileName: { maxWidth: "100%" },
});
