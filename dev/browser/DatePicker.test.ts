import { BrowserDatePicker } from "./DatePicker";

function renderInput(props) {
  const onChange = jest.fn();
  const input = BrowserDatePicker({
    value: Date.parse("2027-03-01T13:05:00Z"),
    timeZone: "America/New_York",
    onChange,
    ...props,
  }).props;
  return { input, onChange };
}

it("shows the value in the given time zone", () => {
  const { input } = renderInput({ mode: "datetime" });

  expect(input.defaultValue).toBe("2027-03-01T08:05");
});

it.each([
  ["date", "2027-02-10", "2027-02-10T13:05:00Z"],
  ["time", "21:30", "2027-03-02T02:30:00Z"],
  ["datetime", "2027-07-01T08:00", "2027-07-01T12:00:00Z"],
])("in %s mode reads %s as %s", (mode, text, expected) => {
  const { input, onChange } = renderInput({ mode });

  input.onChange({ target: { value: text } });

  expect(onChange).toHaveBeenCalledWith(Date.parse(expected));
});

it("reports no value after the maximum", () => {
  const maximum = Date.parse("2027-03-01T14:00:00Z");
  const { input, onChange } = renderInput({ mode: "time", maximum });

  input.onChange({ target: { value: "21:30" } });

  expect(onChange).toHaveBeenCalledWith(maximum);
});
