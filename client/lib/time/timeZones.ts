// Hermes has no Intl.supportedValuesOf, so the list of zones is bundled.
import { type RawTimeZone, rawTimeZones } from "@vvo/tzdb";

import { normalizeText } from "@/lib/normalizeText";
import { MINUTE_MS } from "@/lib/time/durations";
import { getUtcOffset } from "@/lib/time/utcOffset";

export interface TimeZoneOption {
  /** IANA name. */
  name: string;
  city: string;
  country: string;
  /** `name`, its former names, and the country's other zones with the same rules. */
  equivalentNames: string[];
  searchText: string;
}

const UTC = "UTC";

/** `America/New_York` becomes `New York`. */
export function getZoneCity(name: string): string {
  return name.slice(name.lastIndexOf("/") + 1).replace(/_/g, " ");
}

function toSearchText(text: string): string {
  return normalizeText(text).replace(/[_/]/g, " ");
}

function buildOption(zone: RawTimeZone): TimeZoneOption {
  const { name, countryName, alternativeName, mainCities, group } = zone;
  return {
    name,
    city: getZoneCity(name),
    country: countryName,
    equivalentNames: group,
    searchText: toSearchText(
      [name, countryName, alternativeName, ...mainCities, ...group].join(" "),
    ),
  };
}

const OPTIONS: TimeZoneOption[] = [
  ...rawTimeZones.map(buildOption),
  {
    name: UTC,
    city: UTC,
    country: "",
    equivalentNames: [UTC],
    searchText: "utc gmt coordinated universal time",
  },
].sort((first, second) => (first.city < second.city ? -1 : 1));

/** Finds the option that stands for the IANA zone `name`. */
export function findTimeZone(name: string): TimeZoneOption | undefined {
  return (
    OPTIONS.find((option) => option.name === name) ??
    OPTIONS.find(({ equivalentNames }) => equivalentNames.includes(name))
  );
}

/** A device can report no zone, or an offset such as `GMT+05:30`, which the server refuses. */
export function getDefaultTimeZone(deviceZone: string | null): string {
  return deviceZone && findTimeZone(deviceZone) ? deviceZone : UTC;
}

/** Returns the zones that match every word of `query`. Those whose city starts with it come first. */
export function searchTimeZones(query: string): TimeZoneOption[] {
  const phrase = toSearchText(query).trim();
  const words = phrase.split(/\s+/);
  const matches = OPTIONS.filter(({ searchText }) =>
    words.every((word) => searchText.includes(word)),
  );
  const isCityMatch = ({ city }: TimeZoneOption): boolean =>
    city.toLowerCase().startsWith(phrase);
  return [
    ...matches.filter(isCityMatch),
    ...matches.filter((option) => !isCityMatch(option)),
  ];
}

/** `UTC−5` or `UTC+5:30`. */
export function formatUtcOffset(time: number, name: string): string {
  const offsetMinutes = getUtcOffset(time, name) / MINUTE_MS;
  const sign = offsetMinutes < 0 ? "−" : "+";
  const hours = Math.floor(Math.abs(offsetMinutes) / 60);
  const minutes = Math.abs(offsetMinutes) % 60;
  return `UTC${sign}${hours}${minutes === 0 ? "" : `:${minutes}`}`;
}
