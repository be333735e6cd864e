import { act, fireEvent, screen } from "@testing-library/react-native";

import { buildNest, buildTracker } from "@/testing/factories";
import { advanceTime, fixStartTime } from "@/testing/fakeClock";
import {
  buildPastEntry,
  failOutboxWrites,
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
const VITAMIN = buildTracker({
  id: "vitamin",
  name: "Vitamin D",
  kind: "yesno",
  minIntervalMinutes: 360,
});
const BY_SAM = { authorUserId: "user-2", authorName: "Sam" };

fixStartTime();

async function openBottleForm(entries = []) {
  const app = await renderNest({ trackers: [BOTTLE], entries });
  await pressControl("Log Bottle");
  return app;
}

async function pressTwice(name) {
  const button = screen.getByRole("button", { name });
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime(10);
}

describe("Quick Log", () => {
  it("logs a completion with one tap on its row", async () => {
    const { server } = await renderNest({
      entries: [buildPastEntry(120, BY_SAM)],
    });
    await pressControl("Quick log");

    await pressControl("Feed, Sam · 2 h ago");

    expect(screen.getByText("Alex · just now")).toBeVisible();
    expect(listStoredEntries(server)).toHaveLength(2);
  });

  it("makes one entry of a double press", async () => {
    const { server } = await renderNest();

    await pressTwice("Log Feed");

    expect(listStoredEntries(server)).toHaveLength(1);
  });

  it("says so when the entry could not be stored", async () => {
    const { services } = await renderNest();
    failOutboxWrites(services);

    await pressControl("Log Feed");

    expect(screen.getByText(/couldn’t be saved on this phone/)).toBeVisible();
  });

  it("logs a completion with a note and an earlier time", async () => {
    const { server } = await renderNest();
    await pressControl("Quick log");
    await pressControl("Log Feed with details");

    await fillField("Note", " Half a bowl ");
    await pressControl("15 min ago", "radio");
    await pressControl("Save");

    expect(listStoredEntries(server)).toMatchObject([
      {
        note: "Half a bowl",
        occurredAt: expect.stringContaining("2026-03-10T18:45"),
      },
    ]);
  });
});

describe("entry form", () => {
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

    fireEvent.changeText(
      screen.getByPlaceholderText("What happened?"),
      " Pear ",
    );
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
});

describe("duplicate warning", () => {
  const recentlyFed = () => ({
    trackers: [buildTracker({ minIntervalMinutes: 360 })],
    entries: [buildPastEntry(12, BY_SAM)],
  });

  async function saveVitamin(answer) {
    const entries = [
      buildPastEntry(12, { ...BY_SAM, trackerId: "vitamin", valueBool: true }),
    ];
    const app = await renderNest({ trackers: [VITAMIN], entries });
    await pressControl("Log Vitamin D");
    await pressControl(answer, "radio");
    await pressControl("Save");
    return app;
  }

  it("names who logged and when, and logs nothing on Don’t log", async () => {
    const { server } = await renderNest(recentlyFed());

    await pressControl("Log Feed");
    expect(screen.getByText("Sam logged this 12 min ago")).toBeVisible();
    await pressControl("Don’t log");

    expect(listStoredEntries(server)).toHaveLength(1);
  });

  it("logs once when Log anyway is pressed twice", async () => {
    const { server } = await renderNest(recentlyFed());
    await pressControl("Log Feed");

    await pressTwice("Log anyway");

    expect(listStoredEntries(server)).toHaveLength(2);
  });

  it("names who logged and when as soon as the form opens", async () => {
    const entries = [
      buildPastEntry(12, { ...BY_SAM, trackerId: "vitamin", valueBool: true }),
    ];
    await renderNest({ trackers: [VITAMIN], entries });

    await pressControl("Log Vitamin D");

    expect(screen.getByText("Sam logged this 12 min ago")).toBeVisible();
  });

  it("holds a Yes until it is confirmed", async () => {
    const { server } = await saveVitamin("Yes");
    expect(listStoredEntries(server)).toHaveLength(1);

    await pressControl("Log anyway");

    expect(listStoredEntries(server)).toHaveLength(2);
  });

  it("saves a No without asking", async () => {
    const { server } = await saveVitamin("No");

    expect(listStoredEntries(server)).toHaveLength(2);
  });
});

describe("routines", () => {
  const contents = {
    nest: buildNest({ proExpiresAt: "2027-01-01T00:00:00.000Z" }),
    trackers: [
      buildTracker(),
      BOTTLE,
      buildTracker({ id: "bath", name: "Bath", archived: true }),
    ],
    routines: [
      {
        id: "routine-1",
        name: "Morning",
        trackerIds: ["tracker-1", "bath", "bottle"],
      },
    ],
  };

  async function openRoutineForm() {
    const app = await renderNest(contents);
    await pressControl("Quick log");
    await pressControl("Log Morning, 2 trackers");
    return app;
  }

  it("logs the trackers that are not archived as one run", async () => {
    const { server } = await openRoutineForm();

    await fillField("Bottle, ml", "120");
    await pressControl("Save");

    const [first, second] = listStoredEntries(server);
    expect(first).toMatchObject({
      trackerId: "tracker-1",
      routineRunId: expect.any(String),
    });
    expect(second).toMatchObject({
      trackerId: "bottle",
      valueNumber: 120,
      routineRunId: first.routineRunId,
    });
  });

  it("removes the whole run with one undo", async () => {
    const { server } = await openRoutineForm();
    await fillField("Bottle, ml", "120");
    await pressControl("Save");

    await pressControl("Undo");

    expect(server.entries.size).toBe(2);
    expect(listStoredEntries(server)).toEqual([]);
  });

  it("needs no value for a tracker that is left out", async () => {
    const { server } = await openRoutineForm();
    expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();

    await pressControl(/^Bottle/, "checkbox");
    await pressControl("Save");

    expect(listStoredEntries(server)).toMatchObject([
      { trackerId: "tracker-1" },
    ]);
  });

  it("disables a routine without Pro", async () => {
    await renderNest({ ...contents, nest: buildNest() });

    await pressControl("Quick log");

    expect(
      screen.getByRole("button", { name: "Log Morning, 2 trackers" }),
    ).toBeDisabled();
  });
});

describe("log link", () => {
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
    await renderNest(
      { trackers: [buildTracker({ archived: true })] },
      { route },
    );

    expect(screen.getByText("That tracker isn’t here")).toBeVisible();
  });

  it("opens no form in a read-only nest", async () => {
    await renderNest({ nest: buildNest({ isPrimary: false }) }, { route });

    expect(screen.getByRole("status")).toHaveTextContent(
      "This nest is read-only without Pro.",
    );
    expect(screen.queryByRole("button", { name: "Save" })).toBeNull();
  });
});

it("closes Quick Log when a link opens a screen", async () => {
  const { navigation } = await renderNest();
  await pressControl("Quick log");

  await act(async () =>
    navigation.navigate("TrackerDetail", { trackerId: "tracker-1" }),
  );

  expect(
    screen.getByRole("button", { name: "Edit tracker" }),
  ).toBeOnTheScreen();
});
