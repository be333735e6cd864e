import { fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { Button } from "@/components/Button";
import { Sheet } from "@/components/Sheet";
import { useToast } from "@/hooks/useToast";
import { advanceTime } from "@/testing/fakeClock";
import { renderWithTheme } from "@/testing/renderWithTheme";

function LogButton({ onUndo = jest.fn() }) {
  const { showToast } = useToast();
  return (
    <Button
      label="Log"
      onPress={() =>
        showToast({
          message: "Walk logged",
          action: { label: "Undo", onPress: onUndo },
        })
      }
    />
  );
}

function pressButton(name) {
  fireEvent.press(screen.getByRole("button", { name }));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it("announces a toast with its action", () => {
  renderWithTheme(<LogButton />);

  pressButton("Log");

  expect(
    AccessibilityInfo.announceForAccessibilityWithOptions,
  ).toHaveBeenCalledWith("Walk logged, Undo available", { queue: true });
});

it("hides a toast after five seconds", async () => {
  renderWithTheme(<LogButton />);
  pressButton("Log");

  await advanceTime(5000);

  expect(screen.queryByText("Walk logged")).toBeNull();
});

it("keeps a toast for 20 seconds while a screen reader runs", async () => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(true);
  renderWithTheme(<LogButton />);
  pressButton("Log");

  await advanceTime(19_999);

  expect(screen.getByText("Walk logged")).toBeOnTheScreen();
});

it("keeps a toast for the timeout that the system recommends", async () => {
  AccessibilityInfo.getRecommendedTimeoutMillis.mockResolvedValueOnce(60_000);
  renderWithTheme(<LogButton />);
  pressButton("Log");

  await advanceTime(59_999);

  expect(screen.getByText("Walk logged")).toBeOnTheScreen();
});

it("restarts the timeout for a replacing toast", async () => {
  renderWithTheme(<LogButton />);
  pressButton("Log");
  await advanceTime(4000);

  pressButton("Log");
  await advanceTime(4999);

  expect(screen.getByText("Walk logged")).toBeOnTheScreen();
});

it("runs a toast's action and hides the toast", () => {
  const onUndo = jest.fn();
  renderWithTheme(<LogButton onUndo={onUndo} />);
  pressButton("Log");

  pressButton("Undo");

  expect(onUndo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText("Walk logged")).toBeNull();
});

it("keeps a toast accessible while a sheet is open", () => {
  renderWithTheme(
    <Sheet title="Quick log" onClose={jest.fn()}>
      <LogButton />
    </Sheet>,
  );

  pressButton("Log");

  expect(screen.getByRole("button", { name: "Undo" })).toBeOnTheScreen();
});
