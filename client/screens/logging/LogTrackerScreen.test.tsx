import { act, screen } from "@testing-library/react-native";

import { buildNest, buildTracker } from "@/testing/factories";
import { fixStartTime } from "@/testing/fakeClock";
import {
  buildPastEntry,
  listStoredEntries,
  renderNest,
} from "@/testing/loggingHelpers";
import { fillField, pressControl } from "@/testing/userActions";

const BOTTLE = buildTracker({
  id: "bottle",
  name: "Bottle",
  kind: "number",
  unit: "ml",
});

fixStartTime();

const route = ["LogTracker", { trackerId: "tracker-1" }];

it("opens the form of a completion and logs nothing", async () => {
  const { server } = await renderNest({}, { route });

  expect(screen.getByRole("button", { name: "Save" })).toBeEnabled();
  expect(listStoredEntries(server)).toEqual([]);
});

it("opens the duplicate warning within the minimum interval", async () => {
  await renderNest(
    {
      trackers: [buildTracker({ minIntervalMinutes: 60 })],
      entries: [buildPastEntry(12)],
    },
    { route },
  );

  expect(screen.getByText("You logged this 12 min ago")).toBeVisible();
});

it("keeps the input of a form that is already open", async () => {
  const { navigation } = await renderNest({
    trackers: [buildTracker(), BOTTLE],
  });
  await pressControl("Log Bottle");
  await fillField("Bottle, ml", "120");

  await act(async () => navigation.navigate(...route));

  expect(screen.getByLabelText("Bottle, ml")).toHaveDisplayValue("120");
});

it("explains an archived tracker", async () => {
  await renderNest({ trackers: [buildTracker({ archived: true })] }, { route });

  expect(screen.getByText("That tracker isn’t here")).toBeVisible();
});

it("opens no form in a read-only nest", async () => {
  await renderNest({ nest: buildNest({ isPrimary: false }) }, { route });

  expect(screen.getByRole("status")).toHaveTextContent(
    "This nest is read-only without Pro.",
  );
  expect(screen.queryByRole("button", { name: "Save" })).toBeNull();
});
