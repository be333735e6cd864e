import { act, screen } from "@testing-library/react-native";

import { DAY_MS, HOUR_MS } from "@/lib/time/durations";
import {
  buildEntry,
  buildNest,
  buildSubject,
  buildTracker,
} from "@/testing/factories";
import { FakeServer } from "@/testing/FakeServer";
import { createStoreServices } from "@/testing/proHelpers";
import { renderApp } from "@/testing/renderApp";
import { pressControl } from "@/testing/userActions";

const NOW = Date.parse("2026-03-20T12:00:00-04:00");
const PRO_NEST = buildNest({ proExpiresAt: "2027-01-01T00:00:00.000Z" });

function buildEntries(fieldsList) {
  return fieldsList.map(({ ageMs = HOUR_MS, ...fields }, index) =>
    buildEntry({
      id: `entry-${index}`,
      occurredAt: new Date(NOW - ageMs).toISOString(),
      ...fields,
    }),
  );
}

const buildEntriesHoursAgo = (hours) =>
  buildEntries(hours.map((hour) => ({ ageMs: hour * HOUR_MS })));

function renderInsights(data) {
  const server = new FakeServer(data);
  return renderApp({
    server,
    services: createStoreServices(server),
    route: ["Main", { screen: "Insights" }],
  });
}

beforeEach(() => jest.setSystemTime(NOW));

describe("InsightsScreen", () => {
  it("offers to create a tracker when there is none", async () => {
    await renderInsights({ trackers: [] });

    expect(screen.getByText("Patterns start with a tracker")).toBeOnTheScreen();
  });

  it("includes older entries when the period grows", async () => {
    await renderInsights({ entries: buildEntries([{ ageMs: 10 * DAY_MS }]) });
    expect(
      screen.getByText("Nothing logged in the last 7 days"),
    ).toBeOnTheScreen();

    await pressControl("30 days", "radio");

    expect(screen.getByText("1 time")).toBeOnTheScreen();
  });

  it("counts an entry that is waiting to sync", async () => {
    const { server, engine } = await renderInsights({
      entries: buildEntries([{}]),
    });
    server.isOnline = false;

    await act(() =>
      engine.entries.createEntries("nest-1", [
        { id: "pending", trackerId: "tracker-1" },
      ]),
    );

    expect(screen.getByText("2 times")).toBeOnTheScreen();
  });

  it("switches a number tracker from its total to its average", async () => {
    await renderInsights({
      trackers: [buildTracker({ kind: "number", unit: "ml" })],
      entries: buildEntries([{ valueNumber: 0.1 }, { valueNumber: 0.2 }]),
    });
    expect(screen.getByText("0.3 ml in total")).toBeOnTheScreen();

    await pressControl("Average", "radio");

    expect(screen.getByText("0.15 ml on average")).toBeOnTheScreen();
  });

  it("summarizes the chart in text, with yes and no apart", async () => {
    await renderInsights({
      trackers: [buildTracker({ kind: "yesno" })],
      entries: buildEntries([
        { valueBool: true },
        { valueBool: false, ageMs: DAY_MS },
      ]),
    });

    expect(screen.getByRole("adjustable")).toHaveAccessibleName(
      "Times per day over the last 7 days: 1 yes · 1 no. Highest day: Fri, Mar 20: 1 yes · 0 no.",
    );
  });

  it("groups the smallest of five authors' shares as Others", async () => {
    const authors = ["A", "B", "C", "D", "E"].map((name, index) => ({
      authorUserId: name,
      authorName: name,
      ageMs: index * HOUR_MS,
    }));
    await renderInsights({ entries: buildEntries(authors) });

    expect(
      screen.getByLabelText("Who logged it: A 20%, B 20%, C 20%, Others 40%"),
    ).toBeOnTheScreen();
  });

  it("expands to the calendar and the time of day", async () => {
    await renderInsights({ entries: buildEntries([{}]) });

    await pressControl("Calendar and time of day");

    expect(
      screen.getByLabelText("Calendar of the last 13 weeks: logged on 1 day."),
    ).toBeOnTheScreen();
    expect(
      screen.getByText("Most often between 11:00 AM and 12:00 PM"),
    ).toBeOnTheScreen();
  });

  it("names no busiest hour when every entry has its own", async () => {
    await renderInsights({ entries: buildEntriesHoursAgo([1, 2, 3]) });

    await pressControl("Calendar and time of day");

    expect(screen.getByText("No hour stands out yet")).toBeOnTheScreen();
  });

  it("filters by subject", async () => {
    await renderInsights({
      subjects: [buildSubject(), buildSubject({ id: "ivy", name: "Ivy" })],
      trackers: [
        buildTracker({ subjectId: "subject-1" }),
        buildTracker({ id: "bottle", name: "Bottle", subjectId: "ivy" }),
      ],
    });

    await pressControl("Ivy", "radio");

    expect(
      screen.getAllByRole("button", { name: /Nothing logged in the last/ }),
    ).toHaveLength(1);
    expect(
      screen.getByRole("button", { name: /^Bottle · Ivy, Nothing logged/ }),
    ).toBeOnTheScreen();
  });
});

describe("forecast", () => {
  it("opens the Paywall for the owner of a free nest", async () => {
    const { navigation } = await renderInsights({
      entries: buildEntriesHoursAgo([1, 2, 3, 4, 5]),
    });

    await pressControl(/See what’s likely next/);

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: "Paywall",
      params: { feature: "forecasts" },
    });
  });

  it("shows the estimate after a purchase that started from it", async () => {
    await renderInsights({ entries: buildEntriesHoursAgo([1, 2, 3, 4, 5]) });

    await pressControl(/See what’s likely next/);
    await pressControl("Purchase");

    expect(await screen.findByText("Estimate")).toBeOnTheScreen();
  });

  it("tells a member of a free nest that the owner needs Pro", async () => {
    await renderInsights({ nest: buildNest({ ownerId: "user-2" }) });

    expect(
      screen.getByText("Estimates appear once the nest’s owner has Pro."),
    ).toBeOnTheScreen();
  });

  it("says how many entries are missing", async () => {
    await renderInsights({
      nest: PRO_NEST,
      entries: buildEntriesHoursAgo([1, 2, 3]),
    });

    expect(
      screen.getByText("Log it 2 more times to see when it’s likely next."),
    ).toBeOnTheScreen();
  });

  it("shows the estimate with its standard deviation", async () => {
    await renderInsights({
      nest: PRO_NEST,
      entries: buildEntriesHoursAgo([1, 25, 29, 32, 34]),
    });

    expect(screen.getByText("Expected around 2:00 PM")).toBeOnTheScreen();
    expect(screen.getByText("± 1 h")).toBeOnTheScreen();
  });

  it("words a past estimate in the past tense", async () => {
    await renderInsights({
      nest: PRO_NEST,
      entries: buildEntriesHoursAgo([24, 25, 26, 27, 28]),
    });

    expect(
      screen.getByText("Was expected around 1:00 PM yesterday"),
    ).toBeOnTheScreen();
  });

  it("shows no NaN for five entries at one instant", async () => {
    await renderInsights({
      nest: PRO_NEST,
      entries: buildEntriesHoursAgo([0, 0, 0, 0, 0]),
    });

    expect(screen.getByText("± 0 min")).toBeOnTheScreen();
    expect(
      screen.getByTestId("estimate-marker", { includeHiddenElements: true }),
    ).toHaveProp("x1", expect.stringMatching(/^\d+%$/));
  });
});
