import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { FieldError } from "@/components/FieldError";
import { FormSection } from "@/components/FormSection";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { TrackerIcon } from "@/components/TrackerIcon";
import { useEntryLabels } from "@/hooks/useEntryLabels";
import { useNest } from "@/hooks/useNest";

interface AllowedTrackersFieldProps {
  trackerIds: readonly string[];
  error?: string;
  onChange: (trackerIds: string[]) => void;
}

export function AllowedTrackersField({
  trackerIds,
  error,
  onChange,
}: AllowedTrackersFieldProps): ReactNode {
  const { t } = useTranslation("guests");
  const { activeTrackers } = useNest();
  const { getTrackerTitle } = useEntryLabels();

  function toggleTracker(trackerId: string): void {
    onChange(
      trackerIds.includes(trackerId)
        ? trackerIds.filter((id) => id !== trackerId)
        : [...trackerIds, trackerId],
    );
  }

  return (
    <FormSection
      label={t("editor.trackers")}
      hint={t(
        activeTrackers.length > 0 ? "editor.trackersHint" : "editor.noTrackers",
      )}
    >
      <FieldError message={error} />
      <ListGroup>
        {activeTrackers.map((tracker) => (
          <ListRow
            key={tracker.id}
            role="checkbox"
            leading={<TrackerIcon tracker={tracker} size={32} />}
            title={getTrackerTitle(tracker)}
            selected={trackerIds.includes(tracker.id)}
            onPress={() => toggleTracker(tracker.id)}
          />
        ))}
      </ListGroup>
    </FormSection>
  );
}
