import { fireEvent, screen } from "@testing-library/react-native";
import { impactAsync } from "expo-haptics";

import { Button } from "@/components/Button";
import { renderWithTheme } from "@/testing/renderWithTheme";

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  impactAsync: jest.fn(),
}));

it("calls onPress without the press event", () => {
  const onPress = jest.fn();
  renderWithTheme(<Button label="Save" onPress={onPress} />);

  fireEvent.press(screen.getByRole("button", { name: "Save" }));

  expect(onPress).toHaveBeenCalledWith();
});

it("gives light haptic feedback on press", () => {
  renderWithTheme(<Button label="Save" onPress={jest.fn()} />);

  fireEvent.press(screen.getByRole("button"));

  expect(impactAsync).toHaveBeenCalledWith("light");
});

it.each(["busy", "disabled"])("is disabled while %s", (state) => {
  renderWithTheme(
    <Button label="Save" onPress={jest.fn()} {...{ [state]: true }} />,
  );

  expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
});
