import type { TimeZoneOption } from "@/api/types";
import { normalizeText } from "@/lib/normalizeText";
import { MINUTE_MS } from "@/lib/time/durations";
import { getUtcOffset } from "@/lib/time/utcOffset";

function toSearchText(text: string): string {
  return normalizeText(text).replace(/[_/]/g, " ");
}

/** Finds the option that stands for the IANA zone `name`. */
export function findTimeZone(
  options: readonly TimeZoneOption[],
  name: string | null,
): TimeZoneOption | undefined {
  return (
    options.find((option) => option.name === name) ??
    options.find(({ aliases }) => aliases.some((alias) => alias === name))
  );
}

/** Without an option for `name`, `America/New_York` becomes `New York`. */
export function getZoneCity(
  options: readonly TimeZoneOption[],
  name: string,
): string {
  return (
    findTimeZone(options, name)?.city ??
    name.slice(name.lastIndexOf("/") + 1).replace(/_/g, " ")
  );
}

/** The server and the device can know a zone that is newer than the app's Intl data. */
export function isSupportedTimeZone(timeZone: string): boolean {
  try {
    Intl.DateTimeFormat("en", { timeZone });
    return true;
  } catch {
    return false;
  }
}

/** A device can report no zone, or an offset such as `+05:30`, which the server refuses. */
export function getDefaultTimeZone(deviceZone: string | null): string {
  return deviceZone?.includes("/") && isSupportedTimeZone(deviceZone)
    ? deviceZone
    : "UTC";
}

/** Returns the options that match every word of `query`, by city. Cities that start with it come first. */
export function searchTimeZones(
  options: readonly TimeZoneOption[],
  query: string,
): TimeZoneOption[] {
  const phrase = toSearchText(query).trim();
  const words = phrase.split(/\s+/);
  return options
    .filter(({ name, aliases, city, country, keywords }) => {
      const text = toSearchText(
        [name, ...aliases, city, country, keywords].join(" "),
      );
      return words.every((word) => text.includes(word));
    })
    .map((option) => {
      const city = toSearchText(option.city);
      return { option, city, rank: city.startsWith(phrase) ? 0 : 1 };
    })
    .sort(
      (first, second) =>
        first.rank - second.rank || (first.city < second.city ? -1 : 1),
    )
    .map(({ option }) => option);
}

/** `UTC−5` or `UTC+5:30`. */
export function formatUtcOffset(time: number, name: string): string {
  const offsetMinutes = getUtcOffset(time, name) / MINUTE_MS;
  const sign = offsetMinutes < 0 ? "−" : "+";
  const hours = Math.floor(Math.abs(offsetMinutes) / 60);
  const minutes = Math.abs(offsetMinutes) % 60;
  return `UTC${sign}${hours}${minutes === 0 ? "" : `:${minutes}`}`;
}
