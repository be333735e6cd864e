import type { TFunction } from "i18next";

import { LIMITS } from "@/constants/limits";
import type { EntryValue } from "@/lib/entries/entryValue";
import type { ValidationError } from "@/lib/validation";

/** The `authorName` that the server stores on the entries of a deleted account. */
const FORMER_MEMBER_NAME = "Former member";

export interface ValueFormatter {
  /** `1,250.5`, or `1,250.5 ml` with a unit. */
  formatNumber: (value: number, unit?: string | null) => string;
  /** `1250.5`: the text of a number field, which `parseNumberInput` reads back. */
  formatNumberInput: (value: number) => string;
  /** `59%` for 0.59. */
  formatPercent: (fraction: number) => string;
  /** `120 ml`, `Yes` or the text. A completion has no value. */
  formatEntryValue: (
    entry: EntryValue,
    unit: string | null,
  ) => string | undefined;
  /** The name itself, or `Former member` in the app's language. */
  formatAuthorName: (authorName: string) => string;
  formatValidationError: (
    error: ValidationError | undefined,
  ) => string | undefined;
}

export function createValueFormatter(
  locale: string,
  t: TFunction,
): ValueFormatter {
  const maximumFractionDigits = LIMITS.valueNumberMaxDecimals;
  const numberFormat = new Intl.NumberFormat(locale, { maximumFractionDigits });
  const percentFormat = new Intl.NumberFormat(locale, { style: "percent" });
  const decimalSeparator = numberFormat.format(0.5).includes(",") ? "," : ".";

  function formatNumber(value: number, unit?: string | null): string {
    const text = numberFormat.format(value);
    return unit ? t("valueWithUnit", { value: text, unit }) : text;
  }

  function formatEntryValue(
    entry: EntryValue,
    unit: string | null,
  ): string | undefined {
    if (entry.valueNumber !== null) {
      return formatNumber(entry.valueNumber, unit);
    }
    if (entry.valueBool !== null) {
      return t(entry.valueBool ? "yes" : "no");
    }
    return entry.valueText ?? undefined;
  }

  function formatValidationError(
    error: ValidationError | undefined,
  ): string | undefined {
    if (!error) {
      return undefined;
    }
    switch (error.code) {
      case "tooLong":
        return t("validation.tooLong", {
          maxLength: formatNumber(error.maxLength),
        });
      case "tooManyDecimals":
        return t("validation.tooManyDecimals", {
          maxDecimals: maximumFractionDigits,
        });
      case "outOfRange":
        return t("validation.outOfRange", {
          minimum: formatNumber(-LIMITS.valueNumberMaxMagnitude),
          maximum: formatNumber(LIMITS.valueNumberMaxMagnitude),
        });
      default:
        return t(`validation.${error.code}`);
    }
  }

  return {
    formatNumber,
    formatNumberInput: (value) => String(value).replace(".", decimalSeparator),
    formatPercent: (fraction) => percentFormat.format(fraction),
    formatEntryValue,
    formatAuthorName: (authorName) =>
      authorName === FORMER_MEMBER_NAME ? t("formerMember") : authorName,
    formatValidationError,
  };
}
