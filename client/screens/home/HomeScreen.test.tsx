import { act, screen, waitFor } from "@testing-library/react-native";
import { useCalendars } from "expo-localization";

import * as entryRowModule from "@/components/EntryRow";
import {
  buildEntry,
  buildMember,
  buildNest,
  buildTracker,
} from "@/testing/factories";
import { advanceTime, fixStartTime } from "@/testing/fakeClock";
import { FakeServer } from "@/testing/FakeServer";
import {
  buildPastEntry,
  listStoredEntries,
  renderNest,
} from "@/testing/loggingHelpers";
import { startDevice } from "@/testing/startDevice";
import { pressControl } from "@/testing/userActions";

const MINUTES_PER_DAY = 24 * 60;
const BY_SAM = { authorUserId: "user-2", authorName: "Sam" };

fixStartTime();
afterEach(() => jest.restoreAllMocks());

/** FlashList recycles its rows, so their order in the tree can differ from their order in the list. */
function getListIndex(element) {
  return element.props.index ?? getListIndex(element.parent);
}

function getRowLabels() {
  return screen
    .queryAllByLabelText(/^Feed, (Alex|Sam|Noor)/)
    .sort((first, second) => getListIndex(first) - getListIndex(second))
    .map(({ props }) => props.accessibilityLabel);
}

describe("feed", () => {
  it("offers to create a tracker in an empty nest", async () => {
    const { navigation } = await renderNest({ trackers: [] });
    expect(screen.getByText("No activity yet")).toBeVisible();

    await pressControl("Create a tracker");

    expect(navigation.getCurrentRoute().name).toBe("AddTrackers");
  });

  it("lists entries under their days", async () => {
    await renderNest({
      entries: [
        buildPastEntry(35),
        buildPastEntry(MINUTES_PER_DAY + 60, BY_SAM),
      ],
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

  it("advances relative times", async () => {
    await renderNest({ entries: [buildPastEntry(0)] });

    await advanceTime(61_000);

    expect(getRowLabels()).toEqual(["Feed, Alex · 1\u00a0min ago"]);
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

  it("loads entries that are older than the cache", async () => {
    await renderNest({
      entries: [
        buildPastEntry(5),
        buildPastEntry(200 * MINUTES_PER_DAY, BY_SAM),
      ],
    });

    expect(getRowLabels()).toEqual([
      "Feed, Alex · 5\u00a0min ago",
      "Feed, Sam · 3:00\u00a0PM",
    ]);
  });

  it("retries older entries that failed to load", async () => {
    const server = new FakeServer({
      entries: [buildPastEntry(5), buildPastEntry(200 * MINUTES_PER_DAY)],
    });
    server.handle("GET /nests/{nestId}/history", ({ query }) => {
      if (query.before) throw new Error("Connection reset");
      return { entries: [], nextPageToken: null };
    });
    await renderNest({}, { server });
    expect(screen.getByText("Older entries didn’t load.")).toBeVisible();
    server.removeLastHandler();

    await pressControl("Try again");

    expect(getRowLabels()).toHaveLength(2);
  });

  it("mentions no older entries offline in a nest that is younger than the cache", async () => {
    const server = new FakeServer({ entries: [buildPastEntry(5)] });
    const { services } = await startDevice(server);
    server.isOnline = false;

    await renderNest({}, { server, services });

    expect(screen.queryByText(/^Older entries/)).toBeNull();
  });

  it("loads older entries when the connection returns", async () => {
    const server = new FakeServer({
      nest: buildNest({ createdAt: "2025-01-01T00:00:00.000Z" }),
      entries: [buildPastEntry(5), buildPastEntry(200 * MINUTES_PER_DAY)],
    });
    const { services } = await startDevice(server);
    server.isOnline = false;
    await renderNest({}, { server, services });
    expect(
      screen.getByText("Older entries load when you’re back online."),
    ).toBeVisible();

    server.isOnline = true;
    await advanceTime(5_000);

    await waitFor(() => expect(getRowLabels()).toHaveLength(2));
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
});

describe("times", () => {
  it("reads 1:30 for both entries of the repeated hour in Chicago", async () => {
    jest.setSystemTime(new Date("2026-11-03T18:00:00.000Z"));
    await renderNest({
      nest: buildNest({ timezone: "America/Chicago" }),
      entries: [
        buildEntry({ id: "first", occurredAt: "2026-11-01T06:30:00.000Z" }),
        buildEntry({ id: "second", occurredAt: "2026-11-01T07:30:00.000Z" }),
      ],
    });

    expect(screen.getAllByText("Alex · 1:30 AM")).toHaveLength(2);
  });

  it("follows a 24-hour device in English", async () => {
    const calendars = useCalendars();
    useCalendars.mockReturnValue([{ ...calendars[0], uses24hourClock: true }]);

    await renderNest({
      entries: [buildEntry({ occurredAt: "2026-03-05T23:05:00.000Z" })],
    });

    expect(screen.getByText("Alex · 18:05")).toBeVisible();
    useCalendars.mockReturnValue(calendars);
  });
});

describe("tiles", () => {
  it("shows who logged last and how often today", async () => {
    await renderNest({
      entries: [buildPastEntry(120, BY_SAM), buildPastEntry(400)],
    });

    expect(
      screen.getByRole("button", { name: "Feed, 2\u00a0h ago, Sam · 2 today" }),
    ).toBeVisible();
  });

  it("shows 100 days again after a log and its undo", async () => {
    await renderNest({ entries: [buildPastEntry(100 * MINUTES_PER_DAY)] });
    await pressControl("Log Feed");
    expect(screen.queryByText("100 days ago")).toBeNull();

    await pressControl("Undo");

    expect(screen.getByText("100 days ago")).toBeVisible();
  });

  it("offers no logging in a read-only nest", async () => {
    await renderNest({ nest: buildNest({ isPrimary: false }) });

    expect(
      screen.queryByRole("button", { name: /Log Feed|Quick log/ }),
    ).toBeNull();
  });
});

describe("sync", () => {
  it("shows an entry as waiting before the server has it", async () => {
    const { server } = await renderNest();
    server.isOnline = false;

    await pressControl("Log Feed");

    expect(getRowLabels()).toEqual(["Feed, Alex · just now, waiting to sync"]);
  });

  it("orders an offline entry by its time among those that synced first", async () => {
    const { server, engine } = await renderNest();
    server.isOnline = false;
    await pressControl("Log Feed");
    jest.setSystemTime(Date.now() + 60 * 60_000);
    server.putEntry(buildPastEntry(55, BY_SAM));

    server.isOnline = true;
    await act(() => engine.syncAll());
    await advanceTime(15_000);

    expect(getRowLabels()).toEqual([
      "Feed, Sam · 55\u00a0min ago",
      "Feed, Alex · 1\u00a0h ago",
    ]);
    expect(listStoredEntries(server)).toHaveLength(2);
  });

  it("says when it last updated after a minute offline", async () => {
    const { server } = await renderNest();
    server.isOnline = false;

    await advanceTime(76_000);

    expect(screen.getByText("Offline · last updated 1 min ago")).toBeVisible();
  });

  it("reports a lost nest with its unsent entries", async () => {
    const { server } = await renderNest();
    server.refuse("POST /entries", 403, "membership_removed");

    await pressControl("Log Feed");

    expect(
      screen.getByText("1 entry that hadn’t synced went with it."),
    ).toBeVisible();
  });

  it("loads the nest on retry after a failed first load", async () => {
    const server = new FakeServer();
    server.isOnline = false;
    await renderNest({}, { server });
    expect(screen.getByText("Your nest didn’t load")).toBeVisible();
    server.isOnline = true;

    await pressControl("Try again");

    expect(screen.getByText("Maple Street")).toBeVisible();
  });
});
