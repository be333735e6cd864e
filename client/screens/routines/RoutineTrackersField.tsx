import PlusIcon from "lucide-react-native/icons/plus";
import XIcon from "lucide-react-native/icons/x";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Tracker } from "@/api/types";
import { AppPressable } from "@/components/AppPressable";
import { AppText } from "@/components/AppText";
import { FieldError } from "@/components/FieldError";
import { FormSection } from "@/components/FormSection";
import { IconButton } from "@/components/IconButton";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { MultiPickerSheet } from "@/components/MultiPickerSheet";
import { ReorderButtons } from "@/components/ReorderButtons";
import { TrackerIcon } from "@/components/TrackerIcon";
import { RADII, SIZES, SPACING } from "@/constants/theme";
import { useEntryLabels } from "@/hooks/useEntryLabels";
import { useIsCompact } from "@/hooks/useIsCompact";
import { useNest } from "@/hooks/useNest";
import { useTheme } from "@/hooks/useTheme";

interface RoutineTrackersFieldProps {
  trackerIds: readonly string[];
  error?: string;
  onChange: (trackerIds: string[]) => void;
}

export function RoutineTrackersField({
  trackerIds,
  error,
  onChange,
}: RoutineTrackersFieldProps): ReactNode {
  const { t } = useTranslation("routines");
  const { colors } = useTheme();
  const { activeTrackers, subjectsById, trackersById } = useNest();
  const { getTrackerTitle } = useEntryLabels();
  const isCompact = useIsCompact();
  const [isPicking, setIsPicking] = useState(false);
  const hasOptions = activeTrackers.length > 0;
  const orderHint =
    trackerIds.length > 1 ? t("editor.trackersHint") : undefined;

  function getSubtitle({ archived, subjectId }: Tracker): string | undefined {
    return archived
      ? t("editor.archived")
      : subjectsById.get(subjectId ?? "")?.name;
  }

  function renderRow(trackerId: string, index: number): ReactNode {
    const tracker = trackersById.get(trackerId);
    if (!tracker) return null;
    const name = getTrackerTitle(tracker);
    return (
      <ListRow
        key={trackerId}
        leading={!isCompact && <TrackerIcon tracker={tracker} size={36} />}
        title={tracker.name}
        subtitle={getSubtitle(tracker)}
        trailing={
          <View style={styles.rowActions}>
            <ReorderButtons
              name={name}
              items={trackerIds}
              index={index}
              onReorder={onChange}
            />
            <IconButton
              icon={XIcon}
              variant="plain"
              color="textSecondary"
              label={t("editor.removeTracker", { name })}
              onPress={() =>
                onChange(trackerIds.filter((id) => id !== trackerId))
              }
            />
          </View>
        }
      />
    );
  }

  return (
    <FormSection
      label={t("editor.trackers")}
      hint={hasOptions ? orderHint : t("editor.noTrackers")}
    >
      {trackerIds.length > 0 && (
        <ListGroup>{trackerIds.map(renderRow)}</ListGroup>
      )}
      <AppPressable
        label={t("editor.addTrackers")}
        disabled={!hasOptions}
        onPress={() => setIsPicking(true)}
        style={[
          styles.addButton,
          { borderColor: error ? colors.danger : colors.primary },
        ]}
      >
        <PlusIcon size={20} color={colors.primary} />
        <AppText variant="label" color="primary" style={styles.addLabel}>
          {t("editor.addTrackers")}
        </AppText>
      </AppPressable>
      <FieldError message={error} />
      <MultiPickerSheet
        visible={isPicking}
        title={t("editor.addTrackers")}
        options={activeTrackers.map((tracker) => ({
          value: tracker.id,
          label: getTrackerTitle(tracker),
          leading: <TrackerIcon tracker={tracker} size={36} />,
        }))}
        values={trackerIds}
        onChange={onChange}
        onClose={() => setIsPicking(false)}
      />
    </FormSection>
  );
}

const styles = StyleSheet.create({
  rowActions: { flexDirection: "row", marginRight: -SPACING.sm },
  addButton: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    minHeight: SIZES.button,
    paddingHorizontal: SPACING.lg,
    borderWidth: 1.5,
    borderStyle: "dashed",
    borderRadius: RADII.tile,
  },
  addLabel: { flexShrink: 1 },
});
