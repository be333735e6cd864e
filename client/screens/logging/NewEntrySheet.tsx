import { type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { Tracker } from "@/api/types";
import { TrackerIcon } from "@/components/TrackerIcon";
import { useTrackerEntries } from "@/hooks/useEntries";
import { useEntryCreation } from "@/hooks/useEntryCreation";
import { useEntryLabels } from "@/hooks/useEntryLabels";
import { useNow } from "@/hooks/useNow";
import { useServices } from "@/hooks/useServices";
import { useRuntime } from "@/hooks/useSession";
import {
  buildEntryContent,
  CURRENT_TIME_INPUT,
  type EntryFormValues,
} from "@/lib/entries/entryForm";
import { EntryFields } from "@/screens/logging/EntryFields";
import { EntryFormSheet } from "@/screens/logging/EntryFormSheet";
import { IntervalNotice } from "@/screens/logging/IntervalNotice";
import { storeDraftPhotos } from "@/screens/photos/draftPhotos";
import { PhotoField } from "@/screens/photos/PhotoField";
import { useDraftPhotos } from "@/screens/photos/useDraftPhotos";
import type { EntryDraft } from "@/sync/outbox/EntryCommands";

interface NewEntrySheetProps {
  tracker: Tracker;
  onClose: () => void;
}

export function NewEntrySheet({
  tracker,
  onClose,
}: NewEntrySheetProps): ReactNode {
  const { t } = useTranslation("logging");
  const { createId, photoFiles } = useServices();
  const { clock } = useRuntime();
  const { describeLastEntry, getTrackerTitle } = useEntryLabels();
  const { findConflicts, saveEntries } = useEntryCreation();
  const [lastEntry] = useTrackerEntries(tracker.id);
  const caption = describeLastEntry(lastEntry, useNow());
  // With one id for the form, a repeated save makes one entry.
  const [entryId] = useState(createId);
  const form = useForm<EntryFormValues>({
    mode: "onChange",
    defaultValues: { value: "", time: CURRENT_TIME_INPUT, note: "" },
  });
  const { photos, setPhotos, picker } = useDraftPhotos();

  function buildDraft(values: EntryFormValues): EntryDraft {
    return {
      id: entryId,
      trackerId: tracker.id,
      photos,
      ...buildEntryContent(tracker.kind, values, clock.getNow()),
    };
  }

  return (
    <EntryFormSheet
      form={form}
      title={getTrackerTitle(tracker)}
      subtitle={lastEntry ? t("form.lastEntry", { caption }) : caption}
      leading={<TrackerIcon tracker={tracker} />}
      isSaveDisabled={picker.isPreparing}
      hasOtherInput={photos.length > 0}
      findConflicts={(values) => findConflicts([buildDraft(values)])}
      onSave={(values) =>
        storeDraftPhotos(photoFiles, photos, () =>
          saveEntries([buildDraft(values)], tracker.name),
        )
      }
      onClose={onClose}
    >
      <IntervalNotice control={form.control} tracker={tracker} />
      <EntryFields control={form.control} tracker={tracker} autoFocus />
      <PhotoField picker={picker} photos={photos} onChange={setPhotos} />
    </EntryFormSheet>
  );
}
