import { getDefaultMetric } from "@/lib/insights/metrics";

describe("getDefaultMetric", () => {
  it.each([
    ["completion", null, "count"],
    ["number", null, "sum"],
    ["number", "ml", "sum"],
    ["number", "min", "sum"],
    ["number", "°C", "average"],
    ["number", "KG", "average"],
  ])("for kind=%s and unit=%s is %s", (kind, unit, expectedMetric) => {
    expect(getDefaultMetric({ kind, unit })).toBe(expectedMetric);
  });
});
