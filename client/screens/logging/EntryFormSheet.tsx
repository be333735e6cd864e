import { type ReactNode, useState } from "react";
import {
  type FieldValues,
  type UseFormReturn,
  useFormState,
} from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { DiscardSheet } from "@/components/DiscardSheet";
import { Sheet } from "@/components/Sheet";
import { useUnsavedInput } from "@/hooks/useUnsavedInput";
import { ConflictWarningSheet } from "@/screens/logging/ConflictWarningSheet";
import type { IntervalConflict } from "@/stores/loggingStore";

interface EntryFormSheetProps<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  title: string;
  subtitle?: string;
  leading: ReactNode;
  isSaveDisabled?: boolean;
  /** Input outside `form` that closing would discard. */
  hasOtherInput?: boolean;
  /** Any conflict that this returns must be confirmed before `onSave` is called. */
  findConflicts?: (values: Values) => IntervalConflict[];
  /** If it rejects, the sheet stays open with its input. */
  onSave: (values: Values) => Promise<void>;
  onClose: () => void;
  children: ReactNode;
}

/** The sheet around every form that saves entries: Save, the duplicate warning and the question before discarding. */
export function EntryFormSheet<Values extends FieldValues>({
  form,
  isSaveDisabled = false,
  hasOtherInput = false,
  findConflicts,
  onSave,
  onClose,
  children,
  ...headerProps
}: EntryFormSheetProps<Values>): ReactNode {
  const { t } = useTranslation(["logging", "common"]);
  const { isDirty, isValid, isSubmitting } = useFormState({
    control: form.control,
  });
  const [conflicts, setConflicts] = useState<IntervalConflict[]>([]);
  const [isDiscardOpen, setIsDiscardOpen] = useState(false);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const hasUnsavedInput = isDirty || hasOtherInput;
  useUnsavedInput(hasUnsavedInput);

  async function saveValues(values: Values): Promise<void> {
    setConflicts([]);
    setHasSaveFailed(false);
    await onSave(values).then(onClose, () => setHasSaveFailed(true));
  }

  async function saveOrWarn(values: Values): Promise<void> {
    const foundConflicts = findConflicts?.(values) ?? [];
    if (foundConflicts.length > 0) setConflicts(foundConflicts);
    else await saveValues(values);
  }

  return (
    <>
      <Sheet
        {...headerProps}
        onClose={() => (hasUnsavedInput ? setIsDiscardOpen(true) : onClose())}
        footer={
          <>
            {hasSaveFailed && (
              <Banner tone="danger" message={t("storageFailed")} />
            )}
            <Button
              label={t("common:save")}
              disabled={!isValid || isSaveDisabled}
              busy={isSubmitting}
              onPress={() => void form.handleSubmit(saveOrWarn)()}
            />
          </>
        }
      >
        {children}
      </Sheet>
      <ConflictWarningSheet
        conflicts={conflicts}
        onConfirm={() => void form.handleSubmit(saveValues)()}
        onCancel={() => setConflicts([])}
      />
      <DiscardSheet
        visible={isDiscardOpen}
        onDiscard={onClose}
        onCancel={() => setIsDiscardOpen(false)}
      />
    </>
  );
}
