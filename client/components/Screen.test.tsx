import { fireEvent, screen } from "@testing-library/react-native";

import { Button } from "@/components/Button";
import { FloatingButton } from "@/components/FloatingButton";
import { Screen } from "@/components/Screen";
import { useToast } from "@/hooks/useToast";
import { renderWithTheme } from "@/testing/renderWithTheme";

function SaveButton({ Control }) {
  const { showToast } = useToast();
  return (
    <Control label="Save" onPress={() => showToast({ message: "Saved" })} />
  );
}

it("keeps the toast above a tall footer", () => {
  renderWithTheme(<Screen footer={<SaveButton Control={Button} />} />);
  const button = screen.getByRole("button", { name: "Save" });
  fireEvent(button, "layout", { nativeEvent: { layout: { height: 180 } } });

  fireEvent.press(button);

  expect(screen.getByTestId("toast-anchor")).toHaveStyle({ bottom: 180 });
});

it("keeps the toast above the floating button", () => {
  renderWithTheme(
    <Screen floatingButton={<SaveButton Control={FloatingButton} />} />,
  );

  fireEvent.press(screen.getByRole("button", { name: "Save" }));

  expect(screen.getByTestId("toast-anchor")).toHaveStyle({ bottom: 96 });
});
