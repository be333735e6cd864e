import { act, screen } from "@testing-library/react-native";

import { buildTracker } from "@/testing/factories";
import { fixStartTime } from "@/testing/fakeClock";
import {
  buildPastEntry,
  failOutboxWrites,
  listStoredEntries,
  renderNest,
} from "@/testing/loggingHelpers";
import { fillField, pressControl, pressTwice } from "@/testing/userActions";

const VITAMIN = buildTracker({
  id: "vitamin",
  name: "Vitamin D",
  kind: "yesno",
  minIntervalMinutes: 360,
});
const BY_SAM = { authorUserId: "user-2", authorName: "Sam" };

fixStartTime();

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
