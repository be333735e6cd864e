import type { ReactNode } from "react";
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from "react-hook-form";

import { TextField, type TextFieldProps } from "@/components/TextField";
import { useFormatter } from "@/hooks/useFormatter";
import type { ValidationError } from "@/lib/validation";

interface FormTextFieldProps<Values extends FieldValues> extends Omit<
  TextFieldProps,
  "value" | "error" | "onChangeText" | "onBlur" | "ref"
> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  /** Returns a validator's error, or a translated message. */
  validate?: (text: string) => ValidationError | string | undefined;
}

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  validate,
  ...fieldProps
}: FormTextFieldProps<Values>): ReactNode {
  const { formatValidationError } = useFormatter();

  function getErrorMessage(text: string): string | undefined {
    const error = validate?.(text);
    return typeof error === "string" ? error : formatValidationError(error);
  }

  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules: { validate: getErrorMessage } });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}
