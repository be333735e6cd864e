import { computeBarLayout } from "@/components/charts/barLayout";

function layOutBars(bars) {
  return computeBarLayout({ bars, minTickStep: 1, formatValue: String }, 256);
}

const layOutValues = (values) => layOutBars(values.map((value) => ({ value })));
const listTexts = (labels) => labels.map((label) => label.text);

describe("computeBarLayout", () => {
  it("scales bars from zero", () => {
    expect(layOutValues([100, 50]).shapes.map((shape) => shape.height)).toEqual(
      [108, 54],
    );
  });

  it("draws a negative value below the baseline", () => {
    const { shapes, baselineY } = layOutValues([-5, 5]);

    expect(shapes[0].y).toBe(baselineY);
  });

  it("labels zero but not a missing value", () => {
    expect(listTexts(layOutValues([0, null, 2]).valueLabels)).toEqual([
      "0",
      "2",
    ]);
  });

  it("uses ticks when a value is wider than its bar", () => {
    const { ticks, valueLabels } = layOutValues([1, 1, 1, 1, 1, 1, 999999.99]);

    expect(valueLabels).toEqual([]);
    expect(listTexts(ticks)).toEqual(["0", "500000", "1000000"]);
  });

  it("labels the downward series without a minus sign", () => {
    expect(
      listTexts(layOutBars([{ value: 2, downwardValue: 1 }]).valueLabels),
    ).toEqual(["2", "1"]);
  });

  it("omits the zero above a downward bar", () => {
    expect(
      listTexts(layOutBars([{ value: 0, downwardValue: 1 }]).valueLabels),
    ).toEqual(["1"]);
  });

  it("has a finite baseline when every value is zero", () => {
    expect(layOutValues([0, 0]).baselineY).toBe(126);
  });
});
