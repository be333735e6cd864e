import type { TrackerKind } from "@/api/types";
import { parseValueInput, type ValueInput } from "@/lib/entries/entryValue";
import { MINUTE_MS } from "@/lib/time/durations";
import type { EntryContent } from "@/sync/types";

/** A relative time is resolved when the form is saved, not when it is chosen. */
export type TimeInput =
  { type: "relative"; minutesAgo: number } | { type: "absolute"; time: number };

export interface EntryFormValues {
  value: ValueInput;
  time: TimeInput;
  note: string;
}

export const CURRENT_TIME_INPUT: TimeInput = {
  type: "relative",
  minutesAgo: 0,
};

export function resolveTimeInput(input: TimeInput, now: number): number {
  return input.type === "absolute"
    ? input.time
    : now - input.minutesAgo * MINUTE_MS;
}

export function buildEntryContent(
  kind: TrackerKind,
  { value, time, note }: EntryFormValues,
  now: number,
): EntryContent {
  return {
    ...parseValueInput(kind, value),
    occurredAt: new Date(resolveTimeInput(time, now)).toISOString(),
    note: note.trim() || null,
  };
}
