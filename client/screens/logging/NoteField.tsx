import type { ReactNode } from "react";
import type { Control, FieldPathByValue, FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormTextField } from "@/components/FormTextField";
import { LIMITS } from "@/constants/limits";
import { validateNote } from "@/lib/validation";

interface NoteFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
}

export function NoteField<Values extends FieldValues>(
  props: NoteFieldProps<Values>,
): ReactNode {
  const { t } = useTranslation("logging");
  return (
    <FormTextField
      {...props}
      validate={validateNote}
      label={t("form.note")}
      isLabelHidden
      placeholder={t("form.notePlaceholder")}
      maxLength={LIMITS.noteMaxLength}
      multiline
    />
  );
}
