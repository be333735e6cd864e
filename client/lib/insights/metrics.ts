import type { Tracker } from "@/api/types";

export const METRICS = ["sum", "average", "count"] as const;

export type Metric = (typeof METRICS)[number];

/** Units of readings, such as a temperature or a body weight, whose sum has no meaning. */
const READING_UNIT_PATTERN =
  /^([°º].*|c|f|kg|lbs?|st|cm|in|%|bpm|mmhg|mg\/dl|mmol\/l)$/i;

export function getDefaultMetric({
  kind,
  unit,
}: Pick<Tracker, "kind" | "unit">): Metric {
  if (kind !== "number") return "count";
  return READING_UNIT_PATTERN.test(unit ?? "") ? "average" : "sum";
}
