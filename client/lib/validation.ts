import { LIMITS } from "@/constants/limits";
import { countCodePoints } from "@/lib/countCodePoints";
import {
  type NumberInputError,
  parseNumberInput,
} from "@/lib/parseNumberInput";
import { DAY_MS, MINUTE_MS } from "@/lib/time/durations";

export type ValidationError =
  | NumberInputError
  | { code: "invalidEmail" | "inFuture" | "tooOld" }
  | { code: "tooLong"; maxLength: number };

const EMAIL_PATTERN = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;
const EMAIL_MAX_LENGTH = 254;

/** Validates optional text. Surrounding whitespace does not count, so callers submit `text.trim()`. */
export function validateLength(
  text: string,
  maxLength: number,
): ValidationError | undefined {
  return countCodePoints(text.trim()) > maxLength
    ? { code: "tooLong", maxLength }
    : undefined;
}

/** Validates a name or other text that must not be blank. */
export function validateRequiredText(
  text: string,
  maxLength: number,
): ValidationError | undefined {
  return text.trim() === ""
    ? { code: "required" }
    : validateLength(text, maxLength);
}

export function validateDisplayName(text: string): ValidationError | undefined {
  return validateRequiredText(text, LIMITS.displayNameMaxLength);
}

export function validateEntryText(text: string): ValidationError | undefined {
  return validateRequiredText(text, LIMITS.valueTextMaxLength);
}

export function validateEntryNumber(text: string): ValidationError | undefined {
  return parseNumberInput(text).error;
}

export function validateNote(text: string): ValidationError | undefined {
  return validateLength(text, LIMITS.noteMaxLength);
}

export function validateEmail(text: string): ValidationError | undefined {
  const email = text.trim();
  return email.length <= EMAIL_MAX_LENGTH && EMAIL_PATTERN.test(email)
    ? undefined
    : { code: "invalidEmail" };
}

export function validateOccurredAt(
  occurredAt: number,
  now: number,
): ValidationError | undefined {
  if (occurredAt > now + LIMITS.occurredAtMaxFutureMinutes * MINUTE_MS) {
    return { code: "inFuture" };
  }
  if (occurredAt < now - LIMITS.occurredAtMaxAgeDays * DAY_MS) {
    return { code: "tooOld" };
  }
  return undefined;
}
