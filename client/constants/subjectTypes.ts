import type { LucideIcon } from "lucide-react-native";
import Armchair from "lucide-react-native/icons/armchair";
import PawPrint from "lucide-react-native/icons/paw-print";
import Sprout from "lucide-react-native/icons/sprout";
import UserRound from "lucide-react-native/icons/user-round";

import type { SubjectType, TrackerColor } from "@/api/types";

export const SUBJECT_TYPES: SubjectType[] = ["person", "pet", "plant", "thing"];

export const SUBJECT_STYLES: Record<
  SubjectType,
  { icon: LucideIcon; color: TrackerColor }
> = {
  person: { icon: UserRound, color: "#2563C9" },
  pet: { icon: PawPrint, color: "#B24A0B" },
  plant: { icon: Sprout, color: "#1E7A43" },
  thing: { icon: Armchair, color: "#825B42" },
};
