import { moveRangeBound } from "@/lib/time/dayRange";

describe("moveRangeBound", () => {
  it.each([
    ["firstDay", 5, { firstDay: 5, lastDay: 20 }],
    ["firstDay", 25, { firstDay: 25, lastDay: 25 }],
    ["lastDay", 25, { firstDay: 10, lastDay: 25 }],
    ["lastDay", 5, { firstDay: 5, lastDay: 5 }],
  ])("moves %s of days 10 to 20 to %i", (bound, day, expectedRange) => {
    expect(moveRangeBound({ firstDay: 10, lastDay: 20 }, bound, day)).toEqual(
      expectedRange,
    );
  });
});
