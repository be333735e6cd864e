import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { SkeletonList } from "@/components/SkeletonList";
import { SPACING } from "@/constants/theme";
import type { EntryHistory } from "@/hooks/useEntryHistory";

interface HistoryFooterProps {
  status: EntryHistory["status"];
  onRetry: () => void;
}

export function HistoryFooter({
  status,
  onRetry,
}: HistoryFooterProps): ReactNode {
  const { t } = useTranslation(["entries", "common"]);
  if (status === "complete") return null;

  return (
    <View style={styles.footer}>
      {status === "offline" || status === "failed" ? (
        <AppText variant="secondary" color="textSecondary" align="center">
          {t(`history.${status}`)}
        </AppText>
      ) : (
        <SkeletonList rowCount={2} />
      )}
      {status === "failed" && (
        <Button
          variant="text"
          size="small"
          label={t("common:retry")}
          onPress={onRetry}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.xs, paddingTop: SPACING.lg },
});
