import { screen, userEvent } from "@testing-library/react-native";
import { useForm } from "react-hook-form";

import { FormTextField } from "@/components/FormTextField";
import { validateEntryNumber } from "@/lib/validation";
import { renderWithTheme } from "@/testing/renderWithTheme";

function Form(fieldProps) {
  const { control } = useForm({
    defaultValues: { amount: "" },
    mode: "onChange",
  });
  return (
    <FormTextField
      control={control}
      name="amount"
      label="Amount"
      {...fieldProps}
    />
  );
}

it("shows a validator's error as a sentence", async () => {
  renderWithTheme(<Form validate={validateEntryNumber} />);

  await userEvent.paste(screen.getByLabelText("Amount"), "abc");

  expect(screen.getByRole("alert")).toHaveTextContent("Enter a number.");
});

it("clears the error once the text is valid", async () => {
  renderWithTheme(<Form validate={validateEntryNumber} />);
  await userEvent.paste(screen.getByLabelText("Amount"), "abc");

  await userEvent.paste(screen.getByLabelText("Amount"), "250");

  expect(screen.queryByRole("alert")).toBeNull();
});

it("counts code points past the limit without cutting the text", async () => {
  renderWithTheme(<Form maxLength={2} />);

  await userEvent.paste(screen.getByLabelText("Amount"), "🌱🌱🌱");

  expect(screen.getByText("3 / 2")).toBeOnTheScreen();
});
