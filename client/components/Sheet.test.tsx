import { act, fireEvent, screen } from "@testing-library/react-native";
import { BackHandler, TextInput } from "react-native";

import { AppText } from "@/components/AppText";
import { Sheet } from "@/components/Sheet";
import { renderWithTheme } from "@/testing/renderWithTheme";

function SheetStack({
  isLowerVisible = true,
  isUpperVisible = false,
  onLowerClose = jest.fn(),
  onUpperClose = jest.fn(),
}) {
  return (
    <>
      <AppText>Screen content</AppText>
      <Sheet visible={isLowerVisible} title="Lower" onClose={onLowerClose}>
        <AppText>Lower content</AppText>
      </Sheet>
      <Sheet visible={isUpperVisible} title="Upper" onClose={onUpperClose}>
        <TextInput aria-label="Note" />
      </Sheet>
    </>
  );
}

afterEach(() => jest.restoreAllMocks());

it("requests to close from the close button", () => {
  const onClose = jest.fn();
  renderWithTheme(<SheetStack onLowerClose={onClose} />);

  fireEvent.press(screen.getByRole("button", { name: "Close" }));

  expect(onClose).toHaveBeenCalledTimes(1);
});

it("stays open when its owner declines the request", () => {
  renderWithTheme(<SheetStack />);

  fireEvent.press(screen.getByRole("button", { name: "Close" }));

  expect(screen.getByText("Lower content")).toBeOnTheScreen();
});

it("hides the screen from screen readers while open", () => {
  renderWithTheme(<SheetStack />);

  expect(screen.queryByText("Screen content")).toBeNull();
});

it("exposes the screen again after closing", () => {
  renderWithTheme(<SheetStack />);

  screen.rerender(<SheetStack isLowerVisible={false} />);

  expect(screen.getByText("Screen content")).toBeOnTheScreen();
});

it("hides a covered sheet from screen readers", () => {
  renderWithTheme(<SheetStack isUpperVisible />);

  expect(screen.queryByText("Lower content")).toBeNull();
});

it("keeps its content mounted when the sheet below closes", () => {
  renderWithTheme(<SheetStack isUpperVisible />);
  const input = screen.getByLabelText("Note");

  screen.rerender(<SheetStack isUpperVisible isLowerVisible={false} />);

  expect(input).toBeOnTheScreen();
});

it("gives Android's back button to the topmost sheet", () => {
  const addEventListener = jest.spyOn(BackHandler, "addEventListener");
  const onUpperClose = jest.fn();
  renderWithTheme(<SheetStack isUpperVisible onUpperClose={onUpperClose} />);
  const [, handleBackPress] = addEventListener.mock.lastCall;

  act(() => void handleBackPress());

  expect(onUpperClose).toHaveBeenCalledTimes(1);
});
