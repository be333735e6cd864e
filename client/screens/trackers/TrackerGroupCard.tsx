import { useNavigation } from "@react-navigation/native";
import HouseIcon from "lucide-react-native/icons/house";
import PlusIcon from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { IconButton } from "@/components/IconButton";
import { IconCircle } from "@/components/IconCircle";
import { ListGroup } from "@/components/ListGroup";
import { TrackerRow } from "@/components/TrackerRow";
import { SPACING } from "@/constants/theme";
import { useEntryView } from "@/hooks/useEntries";
import { useEntryLabels } from "@/hooks/useEntryLabels";
import { useLogging } from "@/hooks/useLogging";
import { useNestAccess } from "@/hooks/useNestAccess";
import { useNow } from "@/hooks/useNow";
import type { TrackerGroup } from "@/lib/groupTrackersBySubject";
import { SubjectAvatar } from "@/screens/shared/SubjectAvatar";

const AVATAR_SIZE = 32;

export function TrackerGroupCard({
  subject,
  trackers,
}: TrackerGroup): ReactNode {
  const { t } = useTranslation("trackers");
  const navigation = useNavigation();
  const { entriesByTrackerId } = useEntryView();
  const { describeLastEntry, getTrackerTitle } = useEntryLabels();
  const { isReadOnly } = useNestAccess();
  const { logTracker } = useLogging();
  const now = useNow();
  const name = subject?.name ?? t("household");

  return (
    <View style={styles.group}>
      <View style={styles.heading}>
        {subject ? (
          <SubjectAvatar subject={subject} size={AVATAR_SIZE} />
        ) : (
          <IconCircle icon={HouseIcon} size={AVATAR_SIZE} />
        )}
        <AppText role="heading" variant="heading" style={styles.name}>
          {name}
        </AppText>
        {!isReadOnly && (
          <IconButton
            icon={PlusIcon}
            variant="plain"
            color="textSecondary"
            label={t("addFor", { name })}
            onPress={() =>
              navigation.navigate("AddTrackers", { subjectId: subject?.id })
            }
          />
        )}
      </View>
      <ListGroup>
        {trackers.map((tracker) => (
          <TrackerRow
            key={tracker.id}
            tracker={tracker}
            fullName={getTrackerTitle(tracker)}
            caption={describeLastEntry(
              entriesByTrackerId.get(tracker.id)?.[0],
              now,
            )}
            onPress={() =>
              navigation.navigate("TrackerDetail", { trackerId: tracker.id })
            }
            onLog={isReadOnly ? undefined : () => logTracker(tracker)}
          />
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.xs },
  heading: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  name: { flex: 1, paddingVertical: SPACING.sm },
});
