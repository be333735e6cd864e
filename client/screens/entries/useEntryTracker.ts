import { useTranslation } from "react-i18next";

import type { Entry, Tracker } from "@/api/types";
import { useNest } from "@/hooks/useNest";

type DisplayedTracker = Pick<
  Tracker,
  | "name"
  | "subjectId"
  | "kind"
  | "unit"
  | "icon"
  | "color"
  | "minIntervalMinutes"
>;

/** An unsent entry can outlive its tracker, when the import that created the tracker is undone. */
export function useEntryTracker({ trackerId }: Entry): DisplayedTracker {
  const { t } = useTranslation("entries");
  return (
    useNest().trackersById.get(trackerId) ?? {
      name: t("removedTracker"),
      subjectId: null,
      kind: "text",
      unit: null,
      icon: "circle-check",
      color: "#B24A0B",
      minIntervalMinutes: null,
    }
  );
}
