import { act, fireEvent, screen } from "@testing-library/react-native";

import { buildTracker } from "@/testing/factories";
import { advanceTime, fixStartTime } from "@/testing/fakeClock";
import {
  buildPastEntry,
  failOutboxWrites,
  listStoredEntries,
  renderNest,
} from "@/testing/loggingHelpers";
import { fillField, pressControl, pressTwice } from "@/testing/userActions";

const BOTTLE = buildTracker({
  id: "bottle",
  name: "Bottle",
  kind: "number",
  unit: "ml",
});

fixStartTime();

async function openBottleForm(entries = []) {
  const app = await renderNest({ trackers: [BOTTLE], entries });
  await pressControl("Log Bottle");
  return app;
}

it.each([
  ["abc", "Enter a number."],
  ["1.005", "Use at most 2 decimal places."],
])("disables Save for %s", async (text, message) => {
  await openBottleForm();

  await fillField("Bottle, ml", text);

  expect(screen.getByText(message)).toBeVisible();
  expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
});

it("stores 2.75 after 2,5 is changed to 2,75", async () => {
  const { server } = await openBottleForm();

  await fillField("Bottle, ml", "2,5");
  await fillField("Bottle, ml", "2,75");
  await pressControl("Save");

  expect(listStoredEntries(server)).toMatchObject([{ valueNumber: 2.75 }]);
});

it("shows 37.85 unrounded in the tile and the feed", async () => {
  await openBottleForm();

  await fillField("Bottle, ml", "37.85");
  await pressControl("Save");

  expect(screen.getByText("You · 37.85 ml")).toBeVisible();
  expect(screen.getByText("37.85 ml")).toBeVisible();
});

it("enters a negative number with the sign button", async () => {
  const { server } = await openBottleForm();

  await fillField("Bottle, ml", "5");
  await pressControl("Switch between plus and minus");
  await pressControl("Save");

  expect(listStoredEntries(server)).toMatchObject([{ valueNumber: -5 }]);
});

it("fills in a recent value", async () => {
  await openBottleForm([
    buildPastEntry(60, { trackerId: "bottle", valueNumber: 120 }),
  ]);

  await pressControl("120 ml");

  expect(screen.getByLabelText("Bottle, ml")).toHaveDisplayValue("120");
});

it("saves trimmed text", async () => {
  const { server } = await renderNest({
    trackers: [buildTracker({ name: "Food", kind: "text" })],
  });
  await pressControl("Log Food");

  fireEvent.changeText(screen.getByPlaceholderText("What happened?"), " Pear ");
  await advanceTime(10);
  await pressControl("Save");

  expect(listStoredEntries(server)).toMatchObject([{ valueText: "Pear" }]);
});

it("rejects a picked time in the future", async () => {
  const { services } = await openBottleForm();
  await pressControl("Pick a date and time");

  await act(async () =>
    services.DatePicker.mock.lastCall[0].onChange(Date.now() + 6 * 60_000),
  );

  expect(
    screen.getByText("That time is in the future. Pick an earlier one."),
  ).toBeVisible();
});

it("makes one entry when Save is pressed twice", async () => {
  const { server } = await openBottleForm();
  await fillField("Bottle, ml", "120");

  await pressTwice("Save");

  expect(listStoredEntries(server)).toHaveLength(1);
});

it("keeps the input when the save fails", async () => {
  const { services } = await openBottleForm();
  await fillField("Bottle, ml", "120");
  failOutboxWrites(services);

  await pressControl("Save");

  expect(screen.getByText(/couldn’t be saved on this phone/)).toBeVisible();
  expect(screen.getByLabelText("Bottle, ml")).toHaveDisplayValue("120");
});

it("asks before discarding the input", async () => {
  await openBottleForm();
  await fillField("Bottle, ml", "120");

  await pressControl("Close");
  await pressControl("Keep editing");

  expect(screen.getByLabelText("Bottle, ml")).toHaveDisplayValue("120");
});
