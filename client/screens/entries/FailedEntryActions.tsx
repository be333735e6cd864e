import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { RequestErrorCode } from "@/api/errors";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { SPACING } from "@/constants/theme";
import { useSession } from "@/hooks/useSession";
import { useStorageErrorToast } from "@/hooks/useStorageErrorToast";
import type { LocalEntry } from "@/sync/types";

interface FailedEntryActionsProps {
  entry: LocalEntry;
  /** Absent if the nest is read-only or the entry's tracker no longer exists. */
  onEdit?: () => void;
  /** Called after an entry that the server never had is discarded. */
  onRemoved: () => void;
}

const EXPLAINED_CODES = [
  "occurred_at_in_future",
  "occurred_at_too_old",
  "invalid_value",
  "nest_read_only",
  "pro_required",
  "forbidden",
  "not_found",
] as const satisfies RequestErrorCode[];

/** Why the server rejected an entry or a change to it, with Edit, Retry and Discard. */
export function FailedEntryActions({
  entry,
  onEdit,
  onRemoved,
}: FailedEntryActionsProps): ReactNode {
  const { t } = useTranslation(["entries", "common"]);
  const { engine } = useSession();
  const showStorageError = useStorageErrorToast();
  const [isDiscardOpen, setIsDiscardOpen] = useState(false);
  const reason =
    EXPLAINED_CODES.find((code) => code === entry.failureCode) ?? "other";
  // The server assigns the first revision.
  const isLocalOnly = entry.revision === 0;
  const discardKey = isLocalOnly ? "discardEntry" : "discardChanges";

  function discardChanges(): void {
    setIsDiscardOpen(false);
    engine.entries.discardEntryChanges(entry.id).then(() => {
      if (isLocalOnly) onRemoved();
    }, showStorageError);
  }

  return (
    <>
      <Banner
        tone="danger"
        title={t("failure.title")}
        message={t(`failure.reasons.${reason}`)}
      />
      <View style={styles.buttons}>
        {onEdit && (
          <Button
            size="small"
            label={t("common:edit")}
            onPress={onEdit}
            style={styles.button}
          />
        )}
        <Button
          size="small"
          variant="outline"
          label={t("failure.retry")}
          onPress={() =>
            void engine.entries.retryEntry(entry.id).catch(showStorageError)
          }
          style={styles.button}
        />
        <Button
          size="small"
          variant="dangerText"
          label={t("failure.discard")}
          onPress={() => setIsDiscardOpen(true)}
          style={styles.button}
        />
      </View>
      <ConfirmSheet
        visible={isDiscardOpen}
        intent="destructive"
        title={t(`failure.${discardKey}.title`)}
        message={t(`failure.${discardKey}.message`)}
        confirmLabel={t("failure.discard")}
        onConfirm={discardChanges}
        onCancel={() => setIsDiscardOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.sm },
  button: { flexGrow: 1 },
});
