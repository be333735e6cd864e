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
import { AttachmentTargetField } from "@/screens/logging/AttachmentTargetField";
import { EntryFormSheet } from "@/screens/logging/EntryFormSheet";
import { NoteField } from "@/screens/logging/NoteField";
import {
  type RoutineFormValues,
  RoutineStepField,
} from "@/screens/logging/RoutineStepField";
import { TimeField } from "@/screens/logging/TimeField";
import { storeDraftPhotos } from "@/screens/photos/draftPhotos";
import { PhotoField } from "@/screens/photos/PhotoField";
import { useDraftPhotos } from "@/screens/photos/useDraftPhotos";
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
  const { createId, photoFiles } = useServices();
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
      note: "",
      steps: run.steps.map(() => ({ isIncluded: true, value: "" })),
    },
  });
  const { photos, setPhotos, picker } = useDraftPhotos();
  const [chosenTargetId, setChosenTargetId] = useState<string>();
  const [stepValues, noteText] = useWatch({
    control: form.control,
    name: ["steps", "note"],
  });
  const includedTrackers = run.steps
    .filter((_step, index) => stepValues[index]?.isIncluded)
    .map(({ tracker }) => tracker);
  const attachmentTarget =
    includedTrackers.find(({ id }) => id === chosenTargetId) ??
    includedTrackers[0];
  const hasAttachments = noteText.trim() !== "" || photos.length > 0;
  const archivedCount = routine.trackerIds.length - run.steps.length;

  function buildDrafts({ time, note, steps }: RoutineFormValues): EntryDraft[] {
    const now = clock.getNow();
    return run.steps.flatMap(({ tracker, entryId }, index) => {
      const step = steps[index];
      if (!step?.isIncluded) return [];
      const isTarget = tracker === attachmentTarget;
      const content = buildEntryContent(
        tracker.kind,
        { value: step.value, time, note: isTarget ? note : "" },
        now,
      );
      return [
        {
          id: entryId,
          trackerId: tracker.id,
          routineRunId: run.id,
          photos: isTarget ? photos : [],
          ...content,
        },
      ];
    });
  }

  return (
    <EntryFormSheet
      form={form}
      title={routine.name}
      subtitle={t("routine.entryCount", { count: includedTrackers.length })}
      leading={<IconCircle icon={ListChecksIcon} />}
      isSaveDisabled={includedTrackers.length === 0 || picker.isPreparing}
      hasOtherInput={photos.length > 0}
      findConflicts={(values) => findConflicts(buildDrafts(values))}
      onSave={(values) =>
        storeDraftPhotos(photoFiles, photos, () =>
          saveEntries(buildDrafts(values), routine.name),
        )
      }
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
      <NoteField control={form.control} name="note" />
      {hasAttachments && includedTrackers.length > 1 && (
        <AttachmentTargetField
          trackers={includedTrackers}
          trackerId={attachmentTarget?.id}
          onChange={setChosenTargetId}
        />
      )}
      <PhotoField picker={picker} photos={photos} onChange={setPhotos} />
    </EntryFormSheet>
  );
}
