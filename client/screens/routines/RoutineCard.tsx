import PlayIcon from "lucide-react-native/icons/play";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Routine } from "@/api/types";
import { AppPressable } from "@/components/AppPressable";
import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { IconCircle } from "@/components/IconCircle";
import { TrackerIcon } from "@/components/TrackerIcon";
import { SIZES, SPACING } from "@/constants/theme";
import { useLogging } from "@/hooks/useLogging";
import { useNest } from "@/hooks/useNest";
import { selectRoutineTrackers } from "@/lib/selectRoutineTrackers";

interface RoutineCardProps {
  routine: Routine;
  disabled: boolean;
  onEdit: () => void;
}

const MAX_ICON_COUNT = 6;

export function RoutineCard({
  routine,
  disabled,
  onEdit,
}: RoutineCardProps): ReactNode {
  const { t } = useTranslation("routines");
  const { trackersById } = useNest();
  const { logRoutine } = useLogging();
  const { name, trackerIds } = routine;
  const trackers = selectRoutineTrackers(routine, trackersById);
  const isEmpty = trackers.length === 0;
  const archivedCount = trackerIds.length - trackers.length;
  const summary = isEmpty
    ? t("allArchived")
    : trackers.map((tracker) => tracker.name).join(", ");

  return (
    <Card style={styles.card}>
      <AppPressable
        label={t("edit", { name })}
        accessibilityHint={summary}
        onPress={onEdit}
        style={styles.body}
      >
        <AppText variant="heading">{name}</AppText>
        <AppText variant="secondary" color="textSecondary" numberOfLines={2}>
          {summary}
        </AppText>
        {!isEmpty && archivedCount > 0 && (
          <AppText variant="footnote" color="warning">
            {t("archivedCount", { count: archivedCount })}
          </AppText>
        )}
        {!isEmpty && (
          <View style={styles.icons}>
            {trackers.slice(0, MAX_ICON_COUNT).map((tracker) => (
              <TrackerIcon key={tracker.id} tracker={tracker} size={32} />
            ))}
          </View>
        )}
      </AppPressable>
      <AppPressable
        label={t("log", { name })}
        disabled={disabled || isEmpty}
        onPress={() => logRoutine(routine)}
      >
        <IconCircle icon={PlayIcon} variant="solid" size={SIZES.button} />
      </AppPressable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center" },
  body: { flex: 1, gap: 2 },
  icons: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: 6,
    marginTop: SPACING.sm,
  },
});
