import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import type { TimeZoneOption } from "@/api/types";
import { useSession } from "@/hooks/useSession";
import { getZoneCity } from "@/lib/time/timeZones";

/** Hermes has no list of zones and no names for them, so both come from the server, once for each language. */
export function useTimeZones(): UseQueryResult<TimeZoneOption[]> {
  const { api } = useSession();
  const { i18n } = useTranslation();
  return useQuery({
    queryKey: ["timeZones", i18n.language],
    queryFn: async () => (await api.get("/timezones")).timezones,
    staleTime: Infinity,
    gcTime: Infinity,
  });
}

/** Returns a function that names an IANA zone by its city: in English until the list has loaded. */
export function useZoneCity(): (timeZone: string) => string {
  const { data: options = [] } = useTimeZones();
  return (timeZone) => getZoneCity(options, timeZone);
}
