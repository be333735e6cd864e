import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ListGroup } from "@/components/ListGroup";
import { TrackerIcon } from "@/components/TrackerIcon";
import { useNest } from "@/hooks/useNest";
import { formatTrackerTitle } from "@/lib/formatTrackerTitle";
import {
  type ReportFilter,
  selectReportTrackers,
} from "@/lib/reports/reportRows";
import { FilterRow } from "@/screens/reports/FilterRow";

interface ReportFiltersProps {
  filter: ReportFilter;
  onChange: (filter: ReportFilter) => void;
}

export function ReportFilters({
  filter,
  onChange,
}: ReportFiltersProps): ReactNode {
  const { t } = useTranslation("reports");
  const { subjects, subjectsById, trackers } = useNest();

  const subjectOptions = subjects
    .filter(({ id }) => trackers.some((tracker) => tracker.subjectId === id))
    .map(({ id, name }) => ({ value: id, label: name }));
  const trackerOptions = selectReportTrackers(trackers, {
    ...filter,
    trackerIds: [],
  }).map((tracker) => ({
    value: tracker.id,
    label: formatTrackerTitle(tracker, subjectsById),
    description: tracker.archived ? t("filters.archived") : undefined,
    leading: <TrackerIcon tracker={tracker} />,
  }));

  /** Deselects the trackers of other subjects, which the tracker picker no longer lists. */
  function changeSubjects(subjectIds: string[]): void {
    const listedIds = selectReportTrackers(trackers, {
      subjectIds,
      trackerIds: [],
    }).map(({ id }) => id);
    onChange({
      subjectIds,
      trackerIds: filter.trackerIds.filter((id) => listedIds.includes(id)),
    });
  }

  return (
    <ListGroup>
      {subjectOptions.length > 0 && (
        <FilterRow
          title={t("filters.subjects")}
          options={subjectOptions}
          ids={filter.subjectIds}
          onChange={changeSubjects}
        />
      )}
      <FilterRow
        title={t("filters.trackers")}
        options={trackerOptions}
        ids={filter.trackerIds}
        onChange={(trackerIds) => onChange({ ...filter, trackerIds })}
      />
    </ListGroup>
  );
}
