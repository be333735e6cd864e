import type { LucideIcon } from "lucide-react-native";
import Apple from "lucide-react-native/icons/apple";
import Baby from "lucide-react-native/icons/baby";
import Bandage from "lucide-react-native/icons/bandage";
import Bath from "lucide-react-native/icons/bath";
import Bed from "lucide-react-native/icons/bed";
import Bird from "lucide-react-native/icons/bird";
import Bone from "lucide-react-native/icons/bone";
import BookOpen from "lucide-react-native/icons/book-open";
import Car from "lucide-react-native/icons/car";
import Cat from "lucide-react-native/icons/cat";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Coffee from "lucide-react-native/icons/coffee";
import CookingPot from "lucide-react-native/icons/cooking-pot";
import Dog from "lucide-react-native/icons/dog";
import Droplets from "lucide-react-native/icons/droplets";
import Dumbbell from "lucide-react-native/icons/dumbbell";
import Fish from "lucide-react-native/icons/fish";
import Flower2 from "lucide-react-native/icons/flower-2";
import Footprints from "lucide-react-native/icons/footprints";
import GlassWater from "lucide-react-native/icons/glass-water";
import HeartPulse from "lucide-react-native/icons/heart-pulse";
import House from "lucide-react-native/icons/house";
import Leaf from "lucide-react-native/icons/leaf";
import Mail from "lucide-react-native/icons/mail";
import Milk from "lucide-react-native/icons/milk";
import Moon from "lucide-react-native/icons/moon";
import PawPrint from "lucide-react-native/icons/paw-print";
import Pill from "lucide-react-native/icons/pill";
import Rabbit from "lucide-react-native/icons/rabbit";
import Recycle from "lucide-react-native/icons/recycle";
import Scale from "lucide-react-native/icons/scale";
import Scissors from "lucide-react-native/icons/scissors";
import ShoppingCart from "lucide-react-native/icons/shopping-cart";
import Smile from "lucide-react-native/icons/smile";
import SprayCan from "lucide-react-native/icons/spray-can";
import Sprout from "lucide-react-native/icons/sprout";
import Stethoscope from "lucide-react-native/icons/stethoscope";
import Sun from "lucide-react-native/icons/sun";
import Syringe from "lucide-react-native/icons/syringe";
import Thermometer from "lucide-react-native/icons/thermometer";
import Toilet from "lucide-react-native/icons/toilet";
import Trash2 from "lucide-react-native/icons/trash-2";
import Utensils from "lucide-react-native/icons/utensils";
import WashingMachine from "lucide-react-native/icons/washing-machine";
import Wrench from "lucide-react-native/icons/wrench";

/** In the order of the icon picker. */
const TRACKER_ICONS = {
  "circle-check": CircleCheck,
  bone: Bone,
  footprints: Footprints,
  "paw-print": PawPrint,
  dog: Dog,
  cat: Cat,
  fish: Fish,
  bird: Bird,
  rabbit: Rabbit,
  baby: Baby,
  milk: Milk,
  utensils: Utensils,
  apple: Apple,
  "glass-water": GlassWater,
  coffee: Coffee,
  "cooking-pot": CookingPot,
  pill: Pill,
  syringe: Syringe,
  thermometer: Thermometer,
  "heart-pulse": HeartPulse,
  stethoscope: Stethoscope,
  bandage: Bandage,
  scale: Scale,
  smile: Smile,
  moon: Moon,
  sun: Sun,
  bed: Bed,
  bath: Bath,
  toilet: Toilet,
  scissors: Scissors,
  sprout: Sprout,
  leaf: Leaf,
  "flower-2": Flower2,
  droplets: Droplets,
  "trash-2": Trash2,
  recycle: Recycle,
  "spray-can": SprayCan,
  "washing-machine": WashingMachine,
  "shopping-cart": ShoppingCart,
  wrench: Wrench,
  car: Car,
  house: House,
  "book-open": BookOpen,
  dumbbell: Dumbbell,
  mail: Mail,
} satisfies Record<string, LucideIcon>;

/** Also the key of the icon's name under `common:icons`. */
export type TrackerIconName = keyof typeof TRACKER_ICONS;

export const TRACKER_ICON_NAMES = Object.keys(
  TRACKER_ICONS,
) as TrackerIconName[];

const iconsByName = new Map<string, LucideIcon>(Object.entries(TRACKER_ICONS));

/** Returns the check mark for an unknown `name`, which a newer version of the app may have stored. */
export function getTrackerIcon(name: string): LucideIcon {
  return iconsByName.get(name) ?? CircleCheck;
}
