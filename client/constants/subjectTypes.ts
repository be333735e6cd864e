import type { LucideIcon } from "lucide-react-native";
import ArmchairIcon from "lucide-react-native/icons/armchair";
import PawPrintIcon from "lucide-react-native/icons/paw-print";
import SproutIcon from "lucide-react-native/icons/sprout";
import UserRoundIcon from "lucide-react-native/icons/user-round";

import type { SubjectType, TrackerColor } from "@/api/types";

export const SUBJECT_TYPES: SubjectType[] = ["person", "pet", "plant", "thing"];

export const SUBJECT_STYLES: Record<
  SubjectType,
  { icon: LucideIcon; color: TrackerColor }
> = {
  person: { icon: UserRoundIcon, color: "#2563C9" },
  pet: { icon: PawPrintIcon, color: "#B24A0B" },
  plant: { icon: SproutIcon, color: "#1E7A43" },
  thing: { icon: ArmchairIcon, color: "#825B42" },
};
