import { computeTicks } from "@/components/charts/ticks";

describe("computeTicks", () => {
  it.each([
    [[690, 840], 0.01, [0, 500, 1000]],
    [[1], 1, [0, 1]],
    [[], 1, [0, 1]],
    [[0.3], 0.01, [0, 0.1, 0.2, 0.3]],
    [[-18, -5], 0.01, [-20, -15, -10, -5, 0]],
    [[-3, 12], 0.01, [-5, 0, 5, 10, 15]],
  ])("covers %j with minStep=%d by %j", (values, minStep, expectedTicks) => {
    expect(computeTicks(values, minStep)).toEqual(expectedTicks);
  });
});
