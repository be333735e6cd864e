import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { getCardPosition } from "@/components/CardSegment";
import { EntryRow } from "@/components/EntryRow";
import { SectionLabel } from "@/components/SectionLabel";
import { useFormatter } from "@/hooks/useFormatter";
import { useNow } from "@/hooks/useNow";
import { joinCaption } from "@/lib/joinCaption";
import type { ImportPreview } from "@/screens/import/types";

interface SampleEntriesProps {
  preview: ImportPreview;
}

export function SampleEntries({
  preview: { sampleEntries, trackers },
}: SampleEntriesProps): ReactNode {
  const { t } = useTranslation("import");
  const { formatAuthorName, formatDateTime, formatEntryValue } = useFormatter();
  const now = useNow();

  return (
    <View style={styles.section}>
      <SectionLabel>{t("review.samples")}</SectionLabel>
      <View>
        {sampleEntries.map((entry, index) => {
          const tracker = trackers[entry.trackerIndex];
          return (
            tracker && (
              <EntryRow
                key={index}
                tracker={tracker}
                title={joinCaption(tracker.name, tracker.subjectName)}
                caption={joinCaption(
                  formatAuthorName(entry.authorName),
                  formatDateTime(Date.parse(entry.occurredAt), now),
                )}
                value={formatEntryValue(entry, tracker.unit)}
                note={entry.note}
                position={getCardPosition(index, sampleEntries.length)}
              />
            )
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: 10 } });
