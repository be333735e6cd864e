import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { TrackerIcon } from "@/components/TrackerIcon";
import { useCountOptions } from "@/hooks/useCountOptions";
import { joinCaption } from "@/lib/joinCaption";
import type { ImportPreview } from "@/screens/import/types";

type PlannedTracker = ImportPreview["trackers"][number];

interface PlannedTrackersProps {
  preview: ImportPreview;
}

export function PlannedTrackers({
  preview: { trackers, newSubjectNames },
}: PlannedTrackersProps): ReactNode {
  const { t } = useTranslation(["import", "trackers"]);
  const getCountOptions = useCountOptions();
  const newTrackers = trackers.filter(({ isNew }) => isNew);
  const existingTrackers = trackers.filter(({ isNew }) => !isNew);
  const subjectNote = t("review.newSubjects", {
    count: newSubjectNames.length,
    names: newSubjectNames.join(", "),
  });

  function describeValues({ kind, unit }: PlannedTracker): string | null {
    if (kind === "completion") return null;
    return unit ?? t(`trackers:kinds.${kind}.name`);
  }

  const renderRows = (rows: PlannedTracker[]) =>
    rows.map((tracker, index) => (
      <ListRow
        key={index}
        leading={<TrackerIcon tracker={tracker} />}
        title={joinCaption(tracker.name, tracker.subjectName)}
        subtitle={joinCaption(
          t("entryCount", getCountOptions(tracker.entryCount)),
          describeValues(tracker),
        )}
      />
    ));

  return (
    <>
      {newTrackers.length > 0 && (
        <ListGroup
          label={t("review.newTrackers")}
          footer={newSubjectNames.length > 0 ? subjectNote : undefined}
        >
          {renderRows(newTrackers)}
        </ListGroup>
      )}
      {existingTrackers.length > 0 && (
        <ListGroup label={t("review.existingTrackers")}>
          {renderRows(existingTrackers)}
        </ListGroup>
      )}
    </>
  );
}
