import { LIMITS } from "@/constants/limits";

export interface NumberInputError {
  code: "required" | "notANumber" | "tooManyDecimals" | "outOfRange";
}

export type ParsedNumber =
  | { value: number; error?: undefined }
  | { value?: undefined; error: NumberInputError };

const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/;

/**
 * Parses an entry's number, typed with a decimal comma or point.
 * Group separators are not accepted: `1,000` has three decimals and is an error, never 1 or 1000.
 */
export function parseNumberInput(text: string): ParsedNumber {
  const normalizedText = text.trim().replace(",", ".").replace("−", "-");
  if (normalizedText === "") {
    return { error: { code: "required" } };
  }
  if (!DECIMAL_PATTERN.test(normalizedText)) {
    return { error: { code: "notANumber" } };
  }
  const [, decimals = ""] = normalizedText.split(".");
  if (decimals.length > LIMITS.valueNumberMaxDecimals) {
    return { error: { code: "tooManyDecimals" } };
  }
  const value = Number(normalizedText);
  if (Math.abs(value) > LIMITS.valueNumberMaxMagnitude) {
    return { error: { code: "outOfRange" } };
  }
  return { value: Object.is(value, -0) ? 0 : value };
}
