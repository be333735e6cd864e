import codePoints from "lucide-static/font/codepoints.json";

import { TRACKER_ICON_NAMES } from "@/constants/icons";
import { listClickTargets, listTexts, resolveTree } from "@/testing/widgetTree";
import { renderWidget } from "@/widgets/renderWidget";

import readyState from "../../targets/tests/fixtures/state.json";

const [feed, walk] = readyState.snapshot.pinnedTrackers;

function drawWidget(
  widgetName,
  changes = {},
  now = "2026-03-10T14:05:00.000Z",
  scheme = "light",
) {
  const state = {
    status: "ready",
    snapshot: { ...readyState.snapshot, ...changes },
  };
  const info = { widgetName, height: 200 };
  return renderWidget(info, state, Date.parse(now), () => "new-id")[scheme];
}

it("has a glyph for every tracker icon", () => {
  expect(Object.keys(codePoints)).toEqual(
    expect.arrayContaining(TRACKER_ICON_NAMES),
  );
});

describe.each(["QuickLog", "RecentActivity"])("%s", (widgetName) => {
  it.each([
    ["signedOut", ["You’re signed out", "Open Tended to sign in."]],
    ["sessionExpired", ["Your session expired", "Open Tended to sign in."]],
    ["notSetUp", ["Not set up yet", "Open Tended and choose a nest."]],
  ])("explains the status %s", (status, expected) => {
    const { light } = renderWidget({ widgetName, height: 200 }, { status }, 0);

    expect(listTexts(light)).toEqual(expected);
  });

  it("names a read-only nest", () => {
    const nest = { ...readyState.snapshot.nest, isPrimary: false };

    expect(listTexts(drawWidget(widgetName, { nest }))).toContain(
      "Read-only nest",
    );
  });

  it("has a dark variant", () => {
    const tree = resolveTree(drawWidget(widgetName, {}, undefined, "dark"));

    expect(tree.props.style.backgroundColor).toBe("#0C1511");
  });
});

describe("RecentActivity", () => {
  it("shows the last three entries and the time of the update", () => {
    expect(listTexts(drawWidget("RecentActivity"))).toEqual([
      "Bottle · Ivy",
      "Sam · Tue 9:30\u00a0AM",
      "37.85\u00a0ml",
      "Diary",
      "Alex · Tue 9:00\u00a0AM",
      "🌱 The fern has a new frond, and Ivy slept through the whole ",
      "Vitamin D · Ivy",
      "Alex · Tue 8:30\u00a0AM",
      "No",
      "Maple Street",
      "Updated Tue 10:00\u00a0AM",
    ]);
  });

  it("says when there is no activity, and since when", () => {
    const widget = drawWidget("RecentActivity", { recentEntries: [] });

    expect(listTexts(widget)).toEqual([
      "No activity yet",
      "What your nest logs shows up here.",
      "Updated Tue 10:00\u00a0AM",
    ]);
  });
});

describe("QuickLog", () => {
  function drawLastEntry(changes, now) {
    const lastEntry = { ...feed.lastEntry, ...changes };
    const pinnedTrackers = [{ ...walk, lastEntry }];
    return listTexts(drawWidget("QuickLog", { pinnedTrackers }, now));
  }

  it("shows each pinned completion tracker with its last time and author", () => {
    expect(listTexts(drawWidget("QuickLog"))).toEqual([
      "Feed · Biscuit",
      "Tue 7:02\u00a0AM",
      "Sam",
      "Walk · Biscuit",
      "Not logged yet",
      "Maple Street",
      "Updated Tue 10:00\u00a0AM",
    ]);
  });

  it("shows at most four trackers", () => {
    const pinnedTrackers = [walk, walk, walk, walk, walk];

    const texts = listTexts(drawWidget("QuickLog", { pinnedTrackers }));

    expect(texts.filter((text) => text === "Walk · Biscuit")).toHaveLength(4);
  });

  it.each([
    ["at 23:50", "2026-03-10T03:50:00.000Z", "Mon 11:50\u00a0PM"],
    ["at 07:00", "2026-03-10T11:00:00.000Z", "Mon 11:50\u00a0PM"],
    ["after five days", "2026-03-15T03:50:00.000Z", "Mar 9"],
    ["after a year", "2027-03-10T03:50:00.000Z", "Mar 9, 2026"],
  ])("gives an entry of 23:50 an absolute time %s", (_, now, expected) => {
    const occurredAt = "2026-03-10T03:50:00.000Z";

    expect(drawLastEntry({ occurredAt }, now)[1]).toBe(expected);
  });

  it.each([
    ["pending", "Waiting to sync"],
    ["failed", "Not saved"],
  ])("marks a %s entry", (syncState, expected) => {
    expect(drawLastEntry({ syncState })).toContain(expected);
  });

  it("opens the app inside the minimum interval", () => {
    const widget = drawWidget("QuickLog", {}, "2026-03-10T15:01:59.999Z");

    expect(listClickTargets(widget)[0]).toEqual([
      "OPEN_URI",
      { uri: "tended://log/feed" },
    ]);
  });

  it("logs once the minimum interval has ended", () => {
    const widget = drawWidget("QuickLog", {}, "2026-03-10T15:02:00.000Z");

    expect(listClickTargets(widget)[0]).toEqual([
      "LOG_TRACKER",
      { trackerId: "feed", entryId: "new-id" },
    ]);
  });

  describe("with two entries inside the minimum interval", () => {
    const entry = {
      ...feed.lastEntry,
      id: "entry-6",
      occurredAt: "2026-03-10T14:00:00.000Z",
      authorName: "Alex",
    };
    const pinnedTrackers = [
      {
        ...feed,
        lastEntry: entry,
        lastDoneEntry: entry,
        conflictingEntry: feed.lastEntry,
      },
    ];

    it("links to the later one", () => {
      const widget = drawWidget("QuickLog", { pinnedTrackers });

      expect(listClickTargets(widget)[0]).toEqual([
        "OPEN_URI",
        { uri: "tended://entries/entry-6" },
      ]);
    });

    it.each([
      ["2026-03-10T17:59:59.999Z", "Twice: Sam, Alex"],
      ["2026-03-10T18:00:00.000Z", "Alex"],
    ])("has at %s the caption %s", (now, expected) => {
      const widget = drawWidget("QuickLog", { pinnedTrackers }, now);

      expect(listTexts(widget)[2]).toBe(expected);
    });
  });

  it("offers no logging in a read-only nest", () => {
    const nest = { ...readyState.snapshot.nest, isPrimary: false };

    const targets = listClickTargets(drawWidget("QuickLog", { nest }));

    expect(targets).toEqual([["OPEN_APP"], ["OPEN_APP"], ["OPEN_APP"]]);
  });

  it("links to the pins when nothing is pinned", () => {
    const widget = drawWidget("QuickLog", { pinnedTrackers: [] });

    expect(listClickTargets(widget)).toEqual([
      ["OPEN_URI", { uri: "tended://widgets" }],
    ]);
  });
});
