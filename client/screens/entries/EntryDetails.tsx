import { useNavigation } from "@react-navigation/native";
import ChartColumnIcon from "lucide-react-native/icons/chart-column";
import CloudOffIcon from "lucide-react-native/icons/cloud-off";
import PencilIcon from "lucide-react-native/icons/pencil";
import TrashIcon from "lucide-react-native/icons/trash";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { BackHeader } from "@/components/BackHeader";
import { Banner } from "@/components/Banner";
import { Card } from "@/components/Card";
import { IconButton } from "@/components/IconButton";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { Screen } from "@/components/Screen";
import { SectionLabel } from "@/components/SectionLabel";
import { useNest } from "@/hooks/useNest";
import { useNestAccess } from "@/hooks/useNestAccess";
import { DuplicateBanner } from "@/screens/entries/DuplicateBanner";
import { EditEntrySheet } from "@/screens/entries/EditEntrySheet";
import { EntryFacts } from "@/screens/entries/EntryFacts";
import { EntrySummaryCard } from "@/screens/entries/EntrySummaryCard";
import { FailedEntryActions } from "@/screens/entries/FailedEntryActions";
import { EntryPhotos } from "@/screens/photos/EntryPhotos";
import type { LocalEntry } from "@/sync/types";

interface EntryDetailsProps {
  entry: LocalEntry;
  isDeleting: boolean;
  onDelete: () => void;
  onClose: () => void;
}

export function EntryDetails({
  entry,
  isDeleting,
  onDelete,
  onClose,
}: EntryDetailsProps): ReactNode {
  const { t } = useTranslation("entries");
  const navigation = useNavigation();
  const tracker = useNest().trackersById.get(entry.trackerId);
  const { canManage, isReadOnly } = useNestAccess();
  const [isEditing, setIsEditing] = useState(false);
  const hasFailed = entry.syncState === "failed";
  const isAllowed = !isReadOnly && canManage(entry.authorUserId);
  const canChange = isAllowed && !hasFailed;
  const openEditor =
    tracker && !isReadOnly ? () => setIsEditing(true) : undefined;

  return (
    <Screen
      header={
        <BackHeader
          title={t("detail.title")}
          onBack={onClose}
          trailing={
            canChange &&
            openEditor && (
              <IconButton
                icon={PencilIcon}
                label={t("detail.edit")}
                onPress={openEditor}
              />
            )
          }
        />
      }
    >
      {hasFailed && (
        <FailedEntryActions
          entry={entry}
          onEdit={openEditor}
          onRemoved={onClose}
        />
      )}
      <EntrySummaryCard entry={entry} />
      {entry.syncState === "pending" && (
        <Banner
          tone="warning"
          icon={CloudOffIcon}
          message={t("detail.pending")}
        />
      )}
      <DuplicateBanner entry={entry} />
      {entry.note !== null && (
        <Card>
          <SectionLabel>{t("detail.note")}</SectionLabel>
          <AppText selectable>{entry.note}</AppText>
        </Card>
      )}
      <EntryFacts entry={entry} />
      <EntryPhotos entry={entry} canEdit={canChange} />
      <ListGroup
        footer={
          isAllowed
            ? undefined
            : t(isReadOnly ? "detail.readOnly" : "detail.notYours")
        }
      >
        {tracker && (
          <ListRow
            icon={ChartColumnIcon}
            title={t("detail.openTracker")}
            onPress={() =>
              navigation.navigate(
                "TrackerDetail",
                { trackerId: tracker.id },
                { pop: true },
              )
            }
          />
        )}
        {canChange && (
          <ListRow
            destructive
            icon={TrashIcon}
            title={t("detail.delete")}
            disabled={isDeleting}
            onPress={onDelete}
          />
        )}
      </ListGroup>
      {isEditing && tracker && (
        <EditEntrySheet
          entry={entry}
          tracker={tracker}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Screen>
  );
}
