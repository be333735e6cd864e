import {
  findTimeZone,
  formatUtcOffset,
  getDefaultTimeZone,
  getZoneCity,
  searchTimeZones,
} from "@/lib/time/timeZones";
import { buildTimeZone } from "@/testing/factories";

const OPTIONS = [
  buildTimeZone({
    name: "Europe/Vienna",
    city: "Wien",
    country: "Österreich",
    keywords: "Austria Vienna",
  }),
  buildTimeZone({
    name: "Asia/Kolkata",
    aliases: ["Asia/Calcutta"],
    city: "Kalkutta",
    country: "Indien",
  }),
  buildTimeZone({
    name: "America/Indiana/Indianapolis",
    city: "Indianapolis",
    keywords: "Ostküstenzeit",
  }),
  buildTimeZone({ name: "Europe/Berlin", city: "Berlin" }),
  buildTimeZone({ name: "America/Ciudad_Juarez", city: "Ciudad Juárez" }),
];

function searchCities(query) {
  return searchTimeZones(OPTIONS, query).map(({ city }) => city);
}

it("names a zone by its option's city", () => {
  expect(getZoneCity(OPTIONS, "Europe/Vienna")).toBe("Wien");
});

it("takes the city from the IANA name of a zone without an option", () => {
  expect(getZoneCity([], "America/Argentina/Buenos_Aires")).toBe(
    "Buenos Aires",
  );
});

it.each([
  ["juarez ciudad", "Ciudad Juárez"],
  ["osterreich", "Wien"],
  ["Austria", "Wien"],
  ["Europe/Berlin", "Berlin"],
  ["calcutta", "Kalkutta"],
])("finds only one zone for %s", (query, expected) => {
  expect(searchCities(query)).toEqual([expected]);
});

it("sorts the matches by city", () => {
  expect(searchCities("europe")).toEqual(["Berlin", "Wien"]);
});

it("lists a city that starts with the query first", () => {
  expect(searchCities("k")).toEqual(["Kalkutta", "Indianapolis"]);
});

it("finds no zone for an unknown city", () => {
  expect(searchCities("Atlantis")).toEqual([]);
});

it("finds a zone by its former name", () => {
  expect(findTimeZone(OPTIONS, "Asia/Calcutta").name).toBe("Asia/Kolkata");
});

it.each([
  ["America/Detroit", "America/Detroit"],
  ["GMT+05:30", "UTC"],
  ["+05:30", "UTC"],
  ["Atlantic/Atlantis", "UTC"],
  [null, "UTC"],
])("maps the device zone %s to %s", (deviceZone, expected) => {
  expect(getDefaultTimeZone(deviceZone)).toBe(expected);
});

it.each([
  ["America/New_York", "UTC−4"],
  ["Asia/Kolkata", "UTC+5:30"],
  ["America/St_Johns", "UTC−2:30"],
])("formats the July offset of %s", (name, expected) => {
  expect(formatUtcOffset(Date.parse("2026-07-01"), name)).toBe(expected);
});
