import ListChecksIcon from "lucide-react-native/icons/list-checks";
import { type ReactNode, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { Routine } from "@/api/types";
import { Banner } from "@/components/Banner";
import { IconCircle } from "@/components/IconCircle";
import { ListGroup } from "@/components/ListGroup";
import { useEntryCreation } from "@/hooks/useEntryCreation";
import { useNest } from "@/hooks/useNest";
import { useServices } from "@/hooks/useServices";
import { useRuntime } from "@/hooks/useSession";
import { buildEntryContent, CURRENT_TIME_INPUT } from "@/lib/entries/entryForm";
import { selectRoutineTrackers } from "@/lib/selectRoutineTrackers";
import { EntryFormSheet } from "@/screens/logging/EntryFormSheet";
import {
  type RoutineFormValues,
  RoutineStepField,
} from "@/screens/logging/RoutineStepField";
import { TimeField } from "@/screens/logging/TimeField";
import type { EntryDraft } from "@/sync/outbox/EntryCommands";

interface RoutineRunSheetProps {
  routine: Routine;
  onClose: () => void;
}

export function RoutineRunSheet({
  routine,
  onClose,
}: RoutineRunSheetProps): ReactNode {
  const { t } = useTranslation("logging");
  const { createId } = useServices();
  const { clock } = useRuntime();
  const { trackersById } = useNest();
  const { findConflicts, saveEntries } = useEntryCreation();
  // Fixed when the form opens: a poll does not move its fields, and a repeated save makes one run.
  const [run] = useState(() => ({
    id: createId(),
    steps: selectRoutineTrackers(routine, trackersById).map((tracker) => ({
      tracker,
      entryId: createId(),
    })),
  }));
  const form = useForm<RoutineFormValues>({
    mode: "onChange",
    defaultValues: {
      time: CURRENT_TIME_INPUT,
      steps: run.steps.map(() => ({ isIncluded: true, value: "" })),
    },
  });
  const includedCount = useWatch({
    control: form.control,
    compute: ({ steps }: RoutineFormValues) =>
      steps.filter(({ isIncluded }) => isIncluded).length,
  });
  const archivedCount = routine.trackerIds.length - run.steps.length;

  function buildDrafts({ time, steps }: RoutineFormValues): EntryDraft[] {
    const now = clock.getNow();
    return run.steps.flatMap(({ tracker, entryId }, index) => {
      const step = steps[index];
      if (!step?.isIncluded) return [];
      const content = buildEntryContent(
        tracker.kind,
        { value: step.value, time, note: "" },
        now,
      );
      return [
        {
          id: entryId,
          trackerId: tracker.id,
          routineRunId: run.id,
          ...content,
        },
      ];
    });
  }

  return (
    <EntryFormSheet
      form={form}
      title={routine.name}
      subtitle={t("routine.entryCount", { count: includedCount })}
      leading={<IconCircle icon={ListChecksIcon} />}
      isSaveDisabled={includedCount === 0}
      findConflicts={(values) => findConflicts(buildDrafts(values))}
      onSave={(values) => saveEntries(buildDrafts(values), routine.name)}
      onClose={onClose}
    >
      {archivedCount > 0 && (
        <Banner
          message={t("routine.archivedSkipped", { count: archivedCount })}
        />
      )}
      <ListGroup>
        {run.steps.map(({ tracker }, index) => (
          <RoutineStepField
            key={tracker.id}
            control={form.control}
            index={index}
            tracker={tracker}
          />
        ))}
      </ListGroup>
      <TimeField control={form.control} name="time" />
    </EntryFormSheet>
  );
}
