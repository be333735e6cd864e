import { useNavigation } from "@react-navigation/native";
import ArchiveIcon from "lucide-react-native/icons/archive";
import ArrowUpDownIcon from "lucide-react-native/icons/arrow-up-down";
import PlusIcon from "lucide-react-native/icons/plus";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/EmptyState";
import { IconButton } from "@/components/IconButton";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { Screen } from "@/components/Screen";
import { TabHeader } from "@/components/TabHeader";
import { useNest } from "@/hooks/useNest";
import { useNestAccess } from "@/hooks/useNestAccess";
import { groupTrackersBySubject } from "@/lib/groupTrackersBySubject";
import { ReadOnlyBanner } from "@/screens/pro/ReadOnlyBanner";
import { ArchivedTrackersSheet } from "@/screens/trackers/ArchivedTrackersSheet";
import { TrackerGroupCard } from "@/screens/trackers/TrackerGroupCard";
import { TrackerOrderSheet } from "@/screens/trackers/TrackerOrderSheet";

export function TrackersScreen(): ReactNode {
  const { t } = useTranslation("trackers");
  const navigation = useNavigation();
  const { trackers, activeTrackers, subjects } = useNest();
  const { isReadOnly } = useNestAccess();
  const [openSheet, setOpenSheet] = useState<"order" | "archive" | null>(null);
  const archivedTrackers = trackers.filter(({ archived }) => archived);
  const openAddTrackers = () => navigation.navigate("AddTrackers");
  const closeSheet = () => setOpenSheet(null);

  const actions = (
    <>
      {activeTrackers.length > 1 && (
        <IconButton
          icon={ArrowUpDownIcon}
          label={t("order.title")}
          onPress={() => setOpenSheet("order")}
        />
      )}
      <IconButton icon={PlusIcon} label={t("add")} onPress={openAddTrackers} />
    </>
  );

  return (
    <Screen
      header={
        <TabHeader title={t("title")} trailing={!isReadOnly && actions} />
      }
    >
      <ReadOnlyBanner />
      {activeTrackers.length === 0 && (
        <EmptyState
          illustration="trackers"
          title={t("empty.title")}
          message={t("empty.message")}
          action={
            isReadOnly
              ? undefined
              : { label: t("empty.action"), onPress: openAddTrackers }
          }
        />
      )}
      {groupTrackersBySubject(activeTrackers, subjects).map((group) => (
        <TrackerGroupCard key={group.subject?.id ?? "household"} {...group} />
      ))}
      {archivedTrackers.length > 0 && (
        <ListGroup>
          <ListRow
            icon={ArchiveIcon}
            title={t("archived.title")}
            value={String(archivedTrackers.length)}
            onPress={() => setOpenSheet("archive")}
          />
        </ListGroup>
      )}
      {openSheet === "order" && <TrackerOrderSheet onClose={closeSheet} />}
      {openSheet === "archive" && (
        <ArchivedTrackersSheet
          trackers={archivedTrackers}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
