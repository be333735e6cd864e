import { fitLabels } from "@/components/charts/axisLabels";

const listTexts = (labels) => labels.map((label) => label.text);

describe("fitLabels", () => {
  const labels = ["Mar 1", "Mar 2", "Mar 3", "Today"];

  it("keeps every label that has room", () => {
    const result = fitLabels(
      labels.map((text, index) => ({ text, x: 30 + index * 60 })),
      240,
    );

    expect(listTexts(result)).toEqual(labels);
  });

  it("keeps the last label and every second one when neighbours overlap", () => {
    const result = fitLabels(
      labels.map((text, index) => ({ text, x: 30 + index * 25 })),
      240,
    );

    expect(listTexts(result)).toEqual(["Mar 2", "Today"]);
  });

  it("moves a label at the edge inside the chart", () => {
    expect(fitLabels([{ text: "Today", x: 240 }], 240)[0].x).toBeCloseTo(222.4);
  });
});
