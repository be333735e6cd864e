import { getHeatmapLevel, getHeatmapRange } from "@/lib/insights/heatmap";
import { formatIsoDay, parseIsoDay } from "@/lib/time/zonedDays";

describe("getHeatmapRange", () => {
  it.each([
    [0, "2025-12-14"],
    [1, "2025-12-08"],
  ])(
    "starts on firstWeekday=%i when today is a Sunday",
    (firstWeekday, expectedDate) => {
      const range = getHeatmapRange(parseIsoDay("2026-03-08"), firstWeekday);

      expect(formatIsoDay(range.firstDay)).toBe(expectedDate);
    },
  );
});

describe("getHeatmapLevel", () => {
  it.each([
    [0, 0, 0],
    [1, 2000, 1],
    [1, 2, 2],
    [1, 1, 4],
  ])(
    "maps count=%i of maxCount=%i to level %i",
    (count, maxCount, expectedLevel) => {
      expect(getHeatmapLevel(count, maxCount)).toBe(expectedLevel);
    },
  );
});
