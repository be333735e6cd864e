import type { SubjectType, TrackerColor, TrackerKind } from "@/api/types";
import type { TrackerIconName } from "@/constants/icons";
import type translations from "@/locales/en/trackers.json";

export interface Suggestion {
  key: keyof typeof translations.suggestions;
  icon: TrackerIconName;
  color: TrackerColor;
  kind: TrackerKind;
  units?: { metric: string; us: string };
  asksForMinInterval?: boolean;
}

function defineCompletion(
  key: Suggestion["key"],
  icon: TrackerIconName,
  color: TrackerColor,
): Suggestion {
  return { key, icon, color, kind: "completion" };
}

const MEDICINE: Suggestion = {
  ...defineCompletion("medicine", "pill", "#8B3FC0"),
  asksForMinInterval: true,
};
const WEIGHT: Suggestion = {
  key: "weight",
  icon: "scale",
  color: "#825B42",
  kind: "number",
  units: { metric: "kg", us: "lb" },
};

export const SUGGESTIONS: Record<SubjectType | "household", Suggestion[]> = {
  household: [
    defineCompletion("dishes", "utensils", "#0E7194"),
    defineCompletion("trash", "trash-2", "#587310"),
    defineCompletion("laundry", "washing-machine", "#5850CF"),
    defineCompletion("vacuum", "house", "#BD2F76"),
  ],
  pet: [
    defineCompletion("feed", "bone", "#B24A0B"),
    defineCompletion("walk", "footprints", "#0B766E"),
    MEDICINE,
    defineCompletion("litter", "cat", "#8F6200"),
    WEIGHT,
  ],
  person: [
    MEDICINE,
    {
      key: "bottle",
      icon: "milk",
      color: "#2563C9",
      kind: "number",
      units: { metric: "ml", us: "oz" },
    },
    defineCompletion("diaper", "baby", "#8F6200"),
    defineCompletion("nap", "moon", "#5850CF"),
    { key: "vitamins", icon: "sun", color: "#BD2F76", kind: "yesno" },
    {
      key: "temperature",
      icon: "thermometer",
      color: "#C0362C",
      kind: "number",
      units: { metric: "°C", us: "°F" },
    },
    WEIGHT,
  ],
  plant: [
    defineCompletion("water", "droplets", "#1E7A43"),
    defineCompletion("fertilize", "sprout", "#587310"),
    defineCompletion("mist", "spray-can", "#0E7194"),
  ],
  thing: [
    defineCompletion("clean", "spray-can", "#0E7194"),
    defineCompletion("refill", "droplets", "#2563C9"),
    defineCompletion("service", "wrench", "#825B42"),
  ],
};
