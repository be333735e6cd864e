import type { ReactNode } from "react";
import type { Control } from "react-hook-form";

import type { Tracker } from "@/api/types";
import type { EntryFormValues } from "@/lib/entries/entryForm";
import { NoteField } from "@/screens/logging/NoteField";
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
  return (
    <>
      <ValueField
        control={control}
        name="value"
        tracker={tracker}
        autoFocus={autoFocus}
      />
      <TimeField control={control} name="time" storedTime={storedTime} />
      <NoteField control={control} name="note" />
    </>
  );
}
