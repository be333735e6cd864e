import { useState } from "react";

/** `value`, or the last one that was not `null`. */
export function useLastDefined<Value>(value: Value | null): Value | null {
  const [lastValue, setLastValue] = useState(value);
  if (value !== null && value !== lastValue) setLastValue(value);
  return value ?? lastValue;
}
