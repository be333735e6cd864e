import type { ReactNode } from "react";
import { type Control, useController } from "react-hook-form";

import type { GuestTracker } from "@/api/types";
import { useFormatter } from "@/hooks/useFormatter";
import { validateValueInput } from "@/lib/entries/entryValue";
import type { GuestEntryValues } from "@/screens/guests/useGuestEntrySaving";
import { EntryValueInput } from "@/screens/logging/EntryValueInput";

interface GuestValueFieldProps {
  control: Control<GuestEntryValues>;
  tracker: GuestTracker;
}

/** Subscribes inside the sheet: a value passed through the portal arrives a render late, which moves the text cursor. */
export function GuestValueField({
  control,
  tracker,
}: GuestValueFieldProps): ReactNode {
  const { formatValidationError } = useFormatter();
  const { field, fieldState } = useController({
    control,
    name: "value",
    rules: {
      validate: (input) =>
        formatValidationError(validateValueInput(tracker.kind, input)),
    },
  });
  return (
    <EntryValueInput
      tracker={tracker}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      autoFocus
    />
  );
}
