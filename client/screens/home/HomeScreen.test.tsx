import { screen } from "@testing-library/react-native";

import * as entryRowModule from "@/components/EntryRow";
import { buildMember, buildTracker } from "@/testing/factories";
import { advanceTime, fixStartTime } from "@/testing/fakeClock";
import { BY_SAM, getRowLabels, MINUTES_PER_DAY } from "@/testing/feedHelpers";
import { buildPastEntry, renderNest } from "@/testing/loggingHelpers";
import { pressControl } from "@/testing/userActions";

fixStartTime();
afterEach(() => jest.restoreAllMocks());

it("offers to create a tracker in an empty nest", async () => {
  const { navigation } = await renderNest({ trackers: [] });
  expect(screen.getByText("No activity yet")).toBeVisible();

  await pressControl("Create a tracker");

  expect(navigation.getCurrentRoute().name).toBe("AddTrackers");
});

it("lists entries under their days", async () => {
  await renderNest({
    entries: [buildPastEntry(35), buildPastEntry(MINUTES_PER_DAY + 60, BY_SAM)],
  });

  expect(screen.getByRole("heading", { name: "Today" })).toBeVisible();
  expect(screen.getByRole("heading", { name: "Yesterday" })).toBeVisible();
  expect(getRowLabels()).toEqual([
    "Feed, Alex · 35\u00a0min ago",
    "Feed, Sam · 2:00\u00a0PM",
  ]);
});

it("marks a guest's name", async () => {
  await renderNest({
    entries: [
      buildPastEntry(5, {
        authorUserId: null,
        guestLinkId: "link-1",
        authorName: "Noor",
      }),
    ],
  });

  expect(getRowLabels()).toEqual(["Feed, Noor (guest) · 5\u00a0min ago"]);
});

it("renders no row after an idle poll", async () => {
  const renderRow = jest.spyOn(entryRowModule, "EntryRow");
  const { server } = await renderNest({ entries: [buildPastEntry(5)] });
  expect(renderRow).toHaveBeenCalled();
  renderRow.mockClear();
  server.requests = [];

  await advanceTime(5_000);

  expect(server.getRequests("GET /nests/{nestId}/entries")).toHaveLength(1);
  expect(renderRow).not.toHaveBeenCalled();
});

it("filters by member", async () => {
  await renderNest({
    members: [
      buildMember(),
      buildMember({ userId: "user-2", displayName: "Sam", role: "member" }),
    ],
    entries: [buildPastEntry(5), buildPastEntry(10, BY_SAM)],
  });

  await pressControl("Member");
  await pressControl("Sam", "checkbox");
  await pressControl("Done");

  expect(getRowLabels()).toEqual(["Feed, Sam · 10\u00a0min ago"]);
});

it("marks both entries that are within the minimum interval", async () => {
  await renderNest({
    trackers: [buildTracker({ minIntervalMinutes: 60 })],
    entries: [
      buildPastEntry(5),
      buildPastEntry(10, BY_SAM),
      buildPastEntry(300),
    ],
  });

  expect(getRowLabels()).toEqual([
    "Feed, Alex · 5\u00a0min ago, possible duplicate",
    "Feed, Sam · 10\u00a0min ago, possible duplicate",
    "Feed, Alex · 5\u00a0h ago",
  ]);
});
