import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { DiscardSheet } from "@/components/DiscardSheet";
import { Sheet } from "@/components/Sheet";
import { advanceTime } from "@/testing/fakeClock";
import { renderWithTheme } from "@/testing/renderWithTheme";

function FormSheet({ title = "Rename nest", isDiscarding = false }) {
  return (
    <>
      <Sheet title={title} onClose={jest.fn()} />
      <DiscardSheet
        visible={isDiscarding}
        onDiscard={jest.fn()}
        onCancel={jest.fn()}
      />
    </>
  );
}

async function renderFormSheet() {
  renderWithTheme(<FormSheet />);
  await advanceTime(300);
}

async function updateFormSheet(props) {
  screen.rerender(<FormSheet {...props} />);
  await advanceTime(300);
}

function listFocusedTitles() {
  return AccessibilityInfo.sendAccessibilityEvent.mock.calls.map(
    ([view]) => view.props.children,
  );
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

it("moves the screen reader to the title of a sheet that opens", async () => {
  await renderFormSheet();

  expect(listFocusedTitles()).toEqual(["Rename nest"]);
});

it("moves the screen reader to the title of a confirmation", async () => {
  await renderFormSheet();

  await updateFormSheet({ isDiscarding: true });

  expect(listFocusedTitles().at(-1)).toBe("Discard your changes?");
});

it("returns the screen reader to a sheet that is uncovered", async () => {
  await renderFormSheet();
  await updateFormSheet({ isDiscarding: true });

  await updateFormSheet({ isDiscarding: false });

  expect(listFocusedTitles().at(-1)).toBe("Rename nest");
});

it("announces a title only when it changes", async () => {
  await renderFormSheet();

  await updateFormSheet({ title: "Rename tracker" });

  expect(
    AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls,
  ).toEqual([["Rename tracker", { queue: true }]]);
});
