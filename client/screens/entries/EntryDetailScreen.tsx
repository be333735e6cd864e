import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { BackHeader } from "@/components/BackHeader";
import { EmptyState } from "@/components/EmptyState";
import { Screen } from "@/components/Screen";
import { useCloseScreen } from "@/hooks/useCloseScreen";
import { useEntryView } from "@/hooks/useEntries";
import type { ScreenProps } from "@/navigation/types";
import { EntryDetails } from "@/screens/entries/EntryDetails";
import { useEntryDeletion } from "@/screens/entries/useEntryDeletion";

export function EntryDetailScreen({
  route,
}: ScreenProps<"EntryDetail">): ReactNode {
  const { t } = useTranslation("entries");
  const closeScreen = useCloseScreen();
  const deletion = useEntryDeletion(closeScreen);
  const isDeleting = deletion.isPending || deletion.isSuccess;
  const storedEntry = useEntryView().entries.find(
    ({ id }) => id === route.params.entryId,
  );
  // The entry that the user deleted stays visible while the screen closes.
  const entry = isDeleting ? deletion.variables : storedEntry;

  if (entry) {
    return (
      <EntryDetails
        entry={entry}
        isDeleting={isDeleting}
        onDelete={() => deletion.mutate(entry)}
        onClose={closeScreen}
      />
    );
  }
  return (
    <Screen header={<BackHeader onBack={closeScreen} />}>
      <EmptyState
        illustration="activity"
        title={t("detail.missing.title")}
        message={t("detail.missing.message")}
        action={{ label: t("detail.missing.action"), onPress: closeScreen }}
      />
    </Screen>
  );
}
