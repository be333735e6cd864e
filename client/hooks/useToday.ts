import { useNest } from "@/hooks/useNest";
import { useNow } from "@/hooks/useNow";
import { type DayNumber, getZonedDay } from "@/lib/time/zonedDays";

/** The current date in the nest's zone. */
export function useToday(): DayNumber {
  const { nest } = useNest();
  return getZonedDay(useNow(), nest.timezone);
}
