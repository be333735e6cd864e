import { act, fireEvent, screen } from "@testing-library/react-native";

/** Waits for the control, presses it, and lets the promises that it starts settle. */
export async function pressControl(name, role = "button") {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export async function fillField(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}
