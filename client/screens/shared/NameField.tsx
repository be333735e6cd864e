import type { ReactNode } from "react";
import type { Control, FieldPathByValue, FieldValues } from "react-hook-form";

import { FormTextField } from "@/components/FormTextField";
import type { TextFieldProps } from "@/components/TextField";
import { validateRequiredText } from "@/lib/validation";

interface NameFieldProps<Values extends FieldValues> extends Pick<
  TextFieldProps,
  | "label"
  | "placeholder"
  | "autoCapitalize"
  | "autoComplete"
  | "autoFocus"
  | "selectTextOnFocus"
> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  maxLength: number;
  /** Called by the return key, which otherwise only closes the keyboard. */
  onSubmit?: () => void;
}

/** The required name of a user, nest, subject or routine. */
export function NameField<Values extends FieldValues>({
  onSubmit,
  ...fieldProps
}: NameFieldProps<Values>): ReactNode {
  return (
    <FormTextField
      validate={(text) => validateRequiredText(text, fieldProps.maxLength)}
      autoCapitalize="words"
      returnKeyType="done"
      onSubmitEditing={() => onSubmit?.()}
      {...fieldProps}
    />
  );
}
