import { act, fireEvent, screen } from "@testing-library/react-native";

import { advanceTime } from "@/testing/fakeClock";

/** Waits for the control, presses it, and lets the promises that it starts settle. */
export async function pressControl(name, role = "button") {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export async function fillField(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

/** Both presses land before the next render. */
export async function pressTwice(name) {
  const button = screen.getByRole("button", { name });
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime(10);
}
