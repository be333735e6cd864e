import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Tracker } from "@/api/types";
import { Chip } from "@/components/Chip";
import { ChipRow } from "@/components/ChipRow";
import { SectionLabel } from "@/components/SectionLabel";
import { SPACING } from "@/constants/theme";
import { useEntryLabels } from "@/hooks/useEntryLabels";

interface AttachmentTargetFieldProps {
  trackers: readonly Tracker[];
  trackerId: string | undefined;
  onChange: (trackerId: string) => void;
}

/** Chooses the entry of a routine run that gets the note and the photos. */
export function AttachmentTargetField({
  trackers,
  trackerId,
  onChange,
}: AttachmentTargetFieldProps): ReactNode {
  const { t } = useTranslation("logging");
  const { getTrackerTitle } = useEntryLabels();

  return (
    <View style={styles.field}>
      <SectionLabel>{t("routine.attachTo")}</SectionLabel>
      <ChipRow>
        {trackers.map((tracker) => (
          <Chip
            key={tracker.id}
            role="radio"
            label={getTrackerTitle(tracker)}
            selected={tracker.id === trackerId}
            onPress={() => onChange(tracker.id)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
});
