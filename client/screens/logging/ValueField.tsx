import type { ReactNode } from "react";
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from "react-hook-form";

import type { Tracker } from "@/api/types";
import { useTrackerEntries } from "@/hooks/useEntries";
import { useFormatter } from "@/hooks/useFormatter";
import {
  selectRecentNumbers,
  validateValueInput,
  type ValueInput,
} from "@/lib/entries/entryValue";
import { EntryValueInput } from "@/screens/logging/EntryValueInput";

interface ValueFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, ValueInput>;
  tracker: Tracker;
  /** While this returns true for the form's values, any input is valid. */
  isSkipped?: (values: Values) => boolean;
  autoFocus?: boolean;
  isInline?: boolean;
}

export function ValueField<Values extends FieldValues>({
  control,
  name,
  tracker,
  isSkipped,
  ...inputProps
}: ValueFieldProps<Values>): ReactNode {
  const { formatValidationError } = useFormatter();
  const entries = useTrackerEntries(tracker.id);
  const { field, fieldState } = useController({
    control,
    name,
    rules: {
      validate: (input, values) =>
        isSkipped?.(values) ||
        formatValidationError(validateValueInput(tracker.kind, input)),
    },
  });

  return (
    <EntryValueInput
      tracker={tracker}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      recentNumbers={selectRecentNumbers(entries)}
      {...inputProps}
    />
  );
}
