import { getPresetRange } from "@/lib/reports/rangePresets";
import { formatIsoDay, parseIsoDay } from "@/lib/time/zonedDays";

describe("getPresetRange", () => {
  it.each([
    ["last7Days", "2026-03-10", "2026-03-04", "2026-03-10"],
    ["last365Days", "2026-03-10", "2025-03-11", "2026-03-10"],
    ["thisMonth", "2026-03-01", "2026-03-01", "2026-03-01"],
    ["lastMonth", "2028-03-31", "2028-02-01", "2028-02-29"],
    ["lastMonth", "2027-01-10", "2026-12-01", "2026-12-31"],
  ])("%s on %s is %s to %s", (preset, today, expectedFirst, expectedLast) => {
    const { firstDay, lastDay } = getPresetRange(preset, parseIsoDay(today));

    expect([formatIsoDay(firstDay), formatIsoDay(lastDay)]).toEqual([
      expectedFirst,
      expectedLast,
    ]);
  });
});
