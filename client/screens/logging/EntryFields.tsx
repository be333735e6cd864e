import type { ReactNode } from "react";
import type { Control } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { Tracker } from "@/api/types";
import { FormTextField } from "@/components/FormTextField";
import { LIMITS } from "@/constants/limits";
import type { EntryFormValues } from "@/lib/entries/entryForm";
import { validateNote } from "@/lib/validation";
import { TimeField } from "@/screens/logging/TimeField";
import { ValueField } from "@/screens/logging/ValueField";

interface EntryFieldsProps {
  control: Control<EntryFormValues>;
  tracker: Tracker;
  storedTime?: number;
  autoFocus?: boolean;
}

/** The fields that creating and editing an entry share. */
export function EntryFields({
  control,
  tracker,
  storedTime,
  autoFocus,
}: EntryFieldsProps): ReactNode {
  const { t } = useTranslation("logging");

  return (
    <>
      <ValueField
        control={control}
        name="value"
        tracker={tracker}
        autoFocus={autoFocus}
      />
      <TimeField control={control} name="time" storedTime={storedTime} />
      <FormTextField
        control={control}
        name="note"
        validate={validateNote}
        label={t("form.note")}
        isLabelHidden
        placeholder={t("form.notePlaceholder")}
        maxLength={LIMITS.noteMaxLength}
        multiline
      />
    </>
  );
}
