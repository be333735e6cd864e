import { fireEvent, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { BarChart } from "@/components/charts/BarChart";
import { renderWithTheme } from "@/testing/renderWithTheme";

const DAYS = ["Monday", "Tuesday", "Wednesday"];

function buildChart(values) {
  return (
    <BarChart
      bars={values.map((value) => ({ value }))}
      minTickStep={1}
      formatValue={String}
      color="#B24A0B"
      summary="Feeds per day"
      describeBar={(index) => `${DAYS[index]}: ${values[index]}`}
    />
  );
}

function getChart() {
  return screen.getByRole("adjustable", { name: "Feeds per day" });
}

function sendAccessibilityAction(actionName) {
  fireEvent(getChart(), "accessibilityAction", { nativeEvent: { actionName } });
}

describe("BarChart", () => {
  beforeEach(() => {
    renderWithTheme(buildChart([1, 2, 3]));
    fireEvent(getChart(), "layout", {
      nativeEvent: { layout: { width: 300 } },
    });
  });

  it("announces the latest bar", () => {
    expect(getChart()).toHaveAccessibilityValue({ text: "Wednesday: 3" });
  });

  it("shows the previous bar after a screen reader's swipe", () => {
    sendAccessibilityAction("decrement");

    expect(screen.getByText("Tuesday: 2")).toBeOnTheScreen();
  });

  it("stops at the last bar", () => {
    sendAccessibilityAction("increment");

    expect(screen.getByText("Wednesday: 3")).toBeOnTheScreen();
  });

  it("clears the selection when the range changes", () => {
    sendAccessibilityAction("increment");

    screen.rerender(buildChart([1, 2]));

    expect(screen.queryByText(/Wednesday/)).toBeNull();
  });
});

describe("text size", () => {
  afterEach(() => jest.restoreAllMocks());

  it.each([
    [1, 148],
    [1.25, 185],
    [2, 222],
  ])(
    "at fontScale=%d magnifies the chart to a height of %d",
    (fontScale, height) => {
      jest
        .spyOn(Dimensions, "get")
        .mockReturnValue({ width: 390, height: 844, scale: 3, fontScale });

      renderWithTheme(buildChart([1, 2, 3]));

      expect(getChart()).toHaveStyle({ height });
    },
  );
});
