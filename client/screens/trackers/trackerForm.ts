import type { Tracker, TrackerColor } from "@/api/types";
import { TRACKER_COLORS } from "@/constants/trackerColors";

const DEFAULT_COLOR: TrackerColor = "#0B766E";

export type TrackerFields = Pick<
  Tracker,
  | "name"
  | "subjectId"
  | "kind"
  | "unit"
  | "color"
  | "icon"
  | "pinned"
  | "minIntervalMinutes"
>;

export type TrackerFormValues = Omit<TrackerFields, "unit"> & { unit: string };

/** A new tracker starts with a color that no other tracker has, while one is left. */
export function getNewTrackerFields(
  subjectId: string | null,
  otherTrackers: Tracker[],
): TrackerFields {
  const isUnused = (color: string) =>
    otherTrackers.every((tracker) => tracker.color !== color);
  const color =
    [DEFAULT_COLOR, ...TRACKER_COLORS].find(isUnused) ?? DEFAULT_COLOR;
  return {
    name: "",
    subjectId,
    kind: "completion",
    unit: null,
    color,
    icon: "circle-check",
    pinned: false,
    minIntervalMinutes: null,
  };
}

export function buildFormValues(fields: TrackerFields): TrackerFormValues {
  const {
    name,
    subjectId,
    kind,
    unit,
    color,
    icon,
    pinned,
    minIntervalMinutes,
  } = fields;
  return {
    name,
    subjectId,
    kind,
    unit: unit ?? "",
    color,
    icon,
    pinned,
    minIntervalMinutes,
  };
}

export function buildTrackerFields(values: TrackerFormValues): TrackerFields {
  const unit = values.kind === "number" ? values.unit.trim() : "";
  return { ...values, name: values.name.trim(), unit: unit || null };
}
