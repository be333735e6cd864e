import { computePercentile } from "@/lib/insights/statistics";

describe("computePercentile", () => {
  it("interpolates linearly between ranks of unsorted values", () => {
    expect(computePercentile([24, 3, 2, 4], 0.9)).toBeCloseTo(18);
  });

  it("rejects an empty list", () => {
    expect(() => computePercentile([], 0.5)).toThrow(RangeError);
  });
});
