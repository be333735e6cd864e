import { type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { GuestTracker } from "@/api/types";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { DiscardSheet } from "@/components/DiscardSheet";
import { FormTextField } from "@/components/FormTextField";
import { Sheet } from "@/components/Sheet";
import { TrackerIcon } from "@/components/TrackerIcon";
import { LIMITS } from "@/constants/limits";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import { useFormatter } from "@/hooks/useFormatter";
import { useNow } from "@/hooks/useNow";
import { useToast } from "@/hooks/useToast";
import { validateNote } from "@/lib/validation";
import { GuestValueField } from "@/screens/guests/GuestValueField";
import {
  type GuestEntryValues,
  type SaveOutcome,
  useGuestEntrySaving,
} from "@/screens/guests/useGuestEntrySaving";
import { DuplicateWarningSheet } from "@/screens/logging/DuplicateWarningSheet";

interface GuestEntrySheetProps {
  token: string;
  tracker: GuestTracker;
  title: string;
  subtitle: string;
  onClose: () => void;
}

/** A guest cannot undo an entry, so a completion opens this form too. */
export function GuestEntrySheet({
  token,
  tracker,
  title,
  subtitle,
  onClose,
}: GuestEntrySheetProps): ReactNode {
  const { t } = useTranslation(["guests", "logging", "common"]);
  const getErrorMessage = useErrorMessage();
  const { showToast } = useToast();
  const { formatAuthorName } = useFormatter();
  const now = useNow();
  const saving = useGuestEntrySaving(token, tracker);
  const [isDiscardOpen, setIsDiscardOpen] = useState(false);
  const { control, formState, handleSubmit } = useForm<GuestEntryValues>({
    mode: "onChange",
    defaultValues: { value: "", note: "" },
  });
  const { isDirty, isValid } = formState;
  const conflict = saving.data?.status === "conflict" && saving.data.entry;

  function handleSaved({ status }: SaveOutcome): void {
    if (status === "conflict") return;
    onClose();
    showToast(
      status === "saved"
        ? { message: t("logging:logged", { name: tracker.name }) }
        : { tone: "info", message: t("log.savedEarlier") },
    );
  }

  function submitForm(isConfirmed: boolean): void {
    void handleSubmit((values) =>
      saving.mutate({ values, isConfirmed }, { onSuccess: handleSaved }),
    )();
  }

  const footer = (
    <>
      {saving.error && (
        <Banner tone="danger" message={getErrorMessage(saving.error)} />
      )}
      <Button
        label={t("common:save")}
        disabled={!isValid}
        busy={saving.isPending}
        onPress={() => submitForm(false)}
      />
    </>
  );

  return (
    <>
      <Sheet
        title={title}
        subtitle={subtitle}
        leading={<TrackerIcon tracker={tracker} />}
        footer={footer}
        onClose={() => (isDirty ? setIsDiscardOpen(true) : onClose())}
      >
        <GuestValueField control={control} tracker={tracker} />
        <FormTextField
          control={control}
          name="note"
          validate={validateNote}
          label={t("logging:form.note")}
          isLabelHidden
          placeholder={t("logging:form.notePlaceholder")}
          hint={t("log.permanent")}
          maxLength={LIMITS.noteMaxLength}
          multiline
        />
      </Sheet>
      <DuplicateWarningSheet
        recentEntries={
          conflict
            ? [
                {
                  occurredAt: conflict.occurredAt,
                  authorName: formatAuthorName(conflict.authorName),
                  tracker,
                  trackerTitle: title,
                },
              ]
            : []
        }
        now={now}
        onConfirm={() => submitForm(true)}
        onCancel={saving.reset}
      />
      <DiscardSheet
        visible={isDiscardOpen}
        onDiscard={onClose}
        onCancel={() => setIsDiscardOpen(false)}
      />
    </>
  );
}
