import { parseNumberInput } from "@/lib/parseNumberInput";

it.each([
  ["250", 250],
  ["2,5", 2.5],
  ["2,75", 2.75],
  ["37.85", 37.85],
  [" 12 ", 12],
  [".5", 0.5],
  ["5.", 5],
  ["−5", -5],
  ["-0", 0],
  ["1000000", 1000000],
  ["-1000000.00", -1000000],
])("parses %j as %d", (text, value) => {
  expect(parseNumberInput(text)).toEqual({ value });
});

it.each([
  ["", "required"],
  ["  ", "required"],
  ["abc", "notANumber"],
  ["-", "notANumber"],
  [",", "notANumber"],
  ["1e3", "notANumber"],
  ["0x10", "notANumber"],
  ["Infinity", "notANumber"],
  ["1,000.5", "notANumber"],
  ["1 000", "notANumber"],
  ["2.755", "tooManyDecimals"],
  ["1,000", "tooManyDecimals"],
  ["1000000.01", "outOfRange"],
  ["-1000001", "outOfRange"],
])("rejects %j as %s", (text, code) => {
  expect(parseNumberInput(text)).toEqual({ error: { code } });
});
