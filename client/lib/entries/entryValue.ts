import type { Entry, TrackerKind } from "@/api/types";
import { parseNumberInput } from "@/lib/parseNumberInput";
import {
  validateEntryNumber,
  validateEntryText,
  type ValidationError,
} from "@/lib/validation";

export type EntryValue = Pick<Entry, "valueNumber" | "valueText" | "valueBool">;

/** The text of a value input: what was typed, `yes` or `no`, or empty. */
export type ValueInput = string;

const RECENT_VALUE_COUNT = 3;

export function validateValueInput(
  kind: TrackerKind,
  input: ValueInput,
): ValidationError | undefined {
  switch (kind) {
    case "completion":
      return undefined;
    case "number":
      return validateEntryNumber(input);
    case "text":
      return validateEntryText(input);
    case "yesno":
      return input === "" ? { code: "required" } : undefined;
  }
}

/** `input` must have passed `validateValueInput`. The fields of other kinds are `null`. */
export function parseValueInput(
  kind: TrackerKind,
  input: ValueInput,
): EntryValue {
  return {
    valueNumber:
      kind === "number" ? (parseNumberInput(input).value ?? null) : null,
    valueText: kind === "text" ? input.trim() : null,
    valueBool: kind === "yesno" ? input === "yes" : null,
  };
}

/** A value of another kind, left by a change of the tracker's kind, carries over between number and text. */
export function formatValueInput(
  kind: TrackerKind,
  { valueNumber, valueText, valueBool }: EntryValue,
  formatNumberInput: (value: number) => string,
): ValueInput {
  if (kind === "number" || kind === "text")
    return valueNumber === null
      ? (valueText ?? "")
      : formatNumberInput(valueNumber);
  if (kind === "completion" || valueBool === null) return "";
  return valueBool ? "yes" : "no";
}

/** The last three distinct numbers of `entries` (newest first), in ascending order. */
export function selectRecentNumbers(
  entries: readonly Pick<Entry, "valueNumber">[],
): number[] {
  const numbers = new Set<number>();
  for (const { valueNumber } of entries) {
    if (valueNumber !== null) numbers.add(valueNumber);
    if (numbers.size === RECENT_VALUE_COUNT) break;
  }
  return [...numbers].sort((first, second) => first - second);
}
