import type { UseMutationResult } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { DiscardSheet } from "@/components/DiscardSheet";
import { Sheet } from "@/components/Sheet";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import { useUnsavedInput } from "@/hooks/useUnsavedInput";
import { NameField } from "@/screens/shared/NameField";

interface RenameSheetProps {
  title: string;
  label: string;
  currentName: string;
  maxLength: number;
  /** Saves the new name. */
  mutation: UseMutationResult<unknown, Error, string>;
  onClose: () => void;
}

export function RenameSheet({
  title,
  label,
  currentName,
  maxLength,
  mutation,
  onClose,
}: RenameSheetProps): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { name: currentName },
  });
  const hasUnsavedInput =
    useWatch({ control, name: "name" }).trim() !== currentName;
  useUnsavedInput(hasUnsavedInput);

  const submit = handleSubmit(({ name }) =>
    mutation.mutate(name.trim(), {
      onSuccess: onClose,
      onError: (error) => setError("name", { message: getErrorMessage(error) }),
    }),
  );

  function requestClose(): void {
    if (mutation.isPending) return;
    if (hasUnsavedInput) setIsDiscarding(true);
    else onClose();
  }

  return (
    <>
      <Sheet
        title={title}
        onClose={requestClose}
        footer={
          <Button
            label={t("save")}
            busy={mutation.isPending}
            onPress={submit}
          />
        }
      >
        <NameField
          control={control}
          name="name"
          label={label}
          maxLength={maxLength}
          autoFocus
          onSubmit={submit}
        />
      </Sheet>
      <DiscardSheet
        visible={isDiscarding}
        onDiscard={onClose}
        onCancel={() => setIsDiscarding(false)}
      />
    </>
  );
}
