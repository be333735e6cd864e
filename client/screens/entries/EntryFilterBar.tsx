import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "@/components/Chip";
import { ChipRow } from "@/components/ChipRow";
import { MultiPickerSheet } from "@/components/MultiPickerSheet";
import type { PickerOption } from "@/components/PickerSheet";
import { TrackerIcon } from "@/components/TrackerIcon";
import { useEntryLabels } from "@/hooks/useEntryLabels";
import { useNest } from "@/hooks/useNest";
import { type EntryFilter, hasSelection } from "@/lib/entries/entryFilter";
import { joinCaption } from "@/lib/joinCaption";
import { joinLabels } from "@/lib/joinLabels";
import { MemberAvatar } from "@/screens/shared/MemberAvatar";
import { SubjectAvatar } from "@/screens/shared/SubjectAvatar";

const FIELDS = ["subjectIds", "trackerIds", "authorUserIds"] as const;
type Field = (typeof FIELDS)[number];

interface EntryFilterBarProps {
  filter: EntryFilter;
  onChange: (filter: EntryFilter) => void;
}

/** Archived items and removed members stay selectable, after the others, since their entries remain. */
function useFilterOptions(): Record<Field, PickerOption<string>[]> {
  const { t } = useTranslation("entries");
  const { members, subjects, trackers, activeSubjects, activeTrackers } =
    useNest();
  const { getTrackerTitle } = useEntryLabels();
  const isArchived = ({ archived }: { archived: boolean }) => archived;

  return {
    subjectIds: [...activeSubjects, ...subjects.filter(isArchived)].map(
      (subject) => ({
        value: subject.id,
        label: subject.name,
        description: subject.archived ? t("filters.archived") : undefined,
        leading: <SubjectAvatar subject={subject} />,
      }),
    ),
    trackerIds: [...activeTrackers, ...trackers.filter(isArchived)].map(
      (tracker) => ({
        value: tracker.id,
        label: getTrackerTitle(tracker),
        description: tracker.archived ? t("filters.archived") : undefined,
        leading: <TrackerIcon tracker={tracker} />,
      }),
    ),
    authorUserIds: [
      ...members.filter(({ status }) => status === "active"),
      ...members.filter(({ status }) => status === "removed"),
    ].map((member) => ({
      value: member.userId,
      label: member.displayName,
      description:
        member.status === "removed" ? t("filters.formerMember") : undefined,
      leading: <MemberAvatar member={member} />,
    })),
  };
}

export function EntryFilterBar({
  filter,
  onChange,
}: EntryFilterBarProps): ReactNode {
  const { t } = useTranslation("entries");
  const options = useFilterOptions();
  const [openField, setOpenField] = useState<Field | null>(null);

  function renderChip(field: Field): ReactNode {
    const name = t(`filters.${field}`);
    const labels = options[field]
      .filter(({ value }) => filter[field]?.includes(value))
      .map(({ label }) => label);
    return (
      <Chip
        key={field}
        hasMenu
        label={
          labels.length > 1
            ? joinCaption(name, String(labels.length))
            : (labels[0] ?? name)
        }
        accessibilityLabel={joinLabels(name, ...labels)}
        selected={labels.length > 0}
        onPress={() => setOpenField(field)}
      />
    );
  }

  return (
    <>
      <ChipRow scrollable>
        <Chip
          label={t("filters.all")}
          selected={!hasSelection(filter)}
          onPress={() => onChange({})}
        />
        {FIELDS.filter((field) => options[field].length > 0).map(renderChip)}
      </ChipRow>
      {openField && (
        <MultiPickerSheet
          title={t(`filters.${openField}`)}
          options={options[openField]}
          values={filter[openField] ?? []}
          onChange={(ids) => onChange({ ...filter, [openField]: ids })}
          onClose={() => setOpenField(null)}
        />
      )}
    </>
  );
}
