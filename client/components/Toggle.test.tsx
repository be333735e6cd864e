import { fireEvent, screen } from "@testing-library/react-native";

import { Toggle } from "@/components/Toggle";
import { renderWithTheme } from "@/testing/renderWithTheme";

it.each([
  [true, false],
  [false, true],
])("changes from %s to %s", (value, expectedValue) => {
  const onChange = jest.fn();
  renderWithTheme(<Toggle label="Pin" value={value} onChange={onChange} />);

  fireEvent.press(screen.getByRole("switch", { name: "Pin", checked: value }));

  expect(onChange).toHaveBeenCalledWith(expectedValue);
});
