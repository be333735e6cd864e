import { screen } from "@testing-library/react-native";
import { Dimensions, View } from "react-native";

import { ListRow } from "@/components/ListRow";
import { renderWithTheme } from "@/testing/renderWithTheme";

function renderRow(fontScale) {
  jest
    .spyOn(Dimensions, "get")
    .mockReturnValue({ width: 390, height: 844, scale: 3, fontScale });
  renderWithTheme(
    <ListRow title="Medicine" leading={<View testID="leading" />} />,
  );
}

afterEach(() => jest.restoreAllMocks());

it("shows its leading picture at 150% text", () => {
  renderRow(1.5);

  expect(screen.getByTestId("leading")).toBeOnTheScreen();
});

it("omits its leading picture at 200% text", () => {
  renderRow(2);

  expect(screen.queryByTestId("leading")).toBeNull();
});
