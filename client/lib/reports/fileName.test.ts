import { buildReportFileName } from "@/lib/reports/fileName";
import { parseIsoDay } from "@/lib/time/zonedDays";

const MARCH = {
  firstDay: parseIsoDay("2026-03-01"),
  lastDay: parseIsoDay("2026-03-31"),
};

describe("buildReportFileName", () => {
  it.each([
    ["A/B", "Tended-A-B_2026-03-01_2026-03-31.csv"],
    ["Familie Müller", "Tended-Familie-Müller_2026-03-01_2026-03-31.csv"],
    ['../#1 100% "home"?', "Tended-1-100-home_2026-03-01_2026-03-31.csv"],
    ["🏡", "Tended_2026-03-01_2026-03-31.csv"],
  ])("names the report of the nest %s", (nestName, expectedName) => {
    expect(buildReportFileName(nestName, MARCH, "csv")).toBe(expectedName);
  });
});
