import { fireEvent, screen } from "@testing-library/react-native";

import { MultiPickerSheet } from "@/components/MultiPickerSheet";
import { PickerSheet } from "@/components/PickerSheet";
import { renderWithTheme } from "@/testing/renderWithTheme";

const OPTIONS = [
  { value: "dog", label: "Biscuit" },
  { value: "baby", label: "Ivy" },
];

it("reports the chosen option and closes", () => {
  const onChange = jest.fn();
  const onClose = jest.fn();
  renderWithTheme(
    <PickerSheet
      title="Subject"
      options={OPTIONS}
      value="dog"
      onChange={onChange}
      onClose={onClose}
    />,
  );

  fireEvent.press(screen.getByRole("radio", { checked: false }));

  expect(onChange).toHaveBeenCalledWith("baby");
  expect(onClose).toHaveBeenCalledTimes(1);
});

it.each([
  ["Ivy", ["dog", "baby"]],
  ["Biscuit", []],
])("toggles %s in a multiple selection", (name, expectedValues) => {
  const onChange = jest.fn();
  renderWithTheme(
    <MultiPickerSheet
      title="Subjects"
      options={OPTIONS}
      values={["dog"]}
      onChange={onChange}
      onClose={jest.fn()}
    />,
  );

  fireEvent.press(screen.getByRole("checkbox", { name }));

  expect(onChange).toHaveBeenCalledWith(expectedValues);
});
