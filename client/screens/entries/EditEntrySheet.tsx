import { type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { Tracker } from "@/api/types";
import { TrackerIcon } from "@/components/TrackerIcon";
import { useEntryLabels } from "@/hooks/useEntryLabels";
import { useFormatter } from "@/hooks/useFormatter";
import { useRuntime, useSession } from "@/hooks/useSession";
import { useToast } from "@/hooks/useToast";
import {
  buildEntryContent,
  type EntryFormValues,
} from "@/lib/entries/entryForm";
import { formatValueInput } from "@/lib/entries/entryValue";
import { selectChangedFields } from "@/lib/selectChangedFields";
import { EntryFields } from "@/screens/logging/EntryFields";
import { EntryFormSheet } from "@/screens/logging/EntryFormSheet";
import type { LocalEntry } from "@/sync/types";

interface EditEntrySheetProps {
  entry: LocalEntry;
  tracker: Tracker;
  onClose: () => void;
}

export function EditEntrySheet({
  entry,
  tracker,
  onClose,
}: EditEntrySheetProps): ReactNode {
  const { t } = useTranslation("entries");
  const { engine } = useSession();
  const { clock } = useRuntime();
  const { showToast } = useToast();
  const { formatNumberInput } = useFormatter();
  const { getTrackerTitle } = useEntryLabels();
  // A poll can replace `entry` while the form is open; changes are relative to what the user saw.
  const [original] = useState(entry);
  const time = Date.parse(original.occurredAt);
  const hasFailed = original.syncState === "failed";
  const form = useForm<EntryFormValues>({
    mode: "onChange",
    defaultValues: {
      value: formatValueInput(tracker.kind, original, formatNumberInput),
      time: { type: "absolute", time },
      note: original.note ?? "",
    },
  });

  async function saveChanges(values: EntryFormValues): Promise<void> {
    const changes = selectChangedFields(
      original,
      buildEntryContent(tracker.kind, values, clock.getNow()),
    );
    if (Object.keys(changes).length === 0 && !hasFailed) return;
    await engine.entries.editEntry(entry, changes);
    showToast({ message: t("detail.saved") });
  }

  return (
    <EntryFormSheet
      form={form}
      title={t("detail.edit")}
      subtitle={getTrackerTitle(tracker)}
      leading={<TrackerIcon tracker={tracker} />}
      onSave={saveChanges}
      onClose={onClose}
    >
      <EntryFields control={form.control} tracker={tracker} storedTime={time} />
    </EntryFormSheet>
  );
}
