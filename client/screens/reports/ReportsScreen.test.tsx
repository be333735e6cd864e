import { act, screen, waitFor } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { buildEntry, buildSubject, buildTracker } from "@/testing/factories";
import { FakeServer } from "@/testing/FakeServer";
import { renderApp } from "@/testing/renderApp";
import { pressControl } from "@/testing/userActions";

const HISTORY_ROUTE = "GET /nests/{nestId}/history";
const RECENT_FEED = buildEntry({ id: "recent", note: "Recent meal" });
const OLD_FEED = buildEntry({
  id: "old",
  occurredAt: "2025-06-01T12:00:00.000Z",
  note: "Old meal",
});
const WALK = buildEntry({ id: "walk", trackerId: "walk", note: "Park" });

function renderReports(params) {
  const server = new FakeServer({
    subjects: [buildSubject()],
    trackers: [
      buildTracker(),
      buildTracker({ id: "walk", name: "Walk", subjectId: "subject-1" }),
    ],
    entries: [RECENT_FEED, OLD_FEED, WALK],
  });
  return renderApp({ server, route: ["Reports", params] });
}

function createDeferred() {
  const deferred = {};
  deferred.promise = new Promise((resolve) => (deferred.resolve = resolve));
  return deferred;
}

beforeEach(() => jest.setSystemTime(Date.parse("2026-03-20T16:00:00Z")));
afterEach(() => jest.restoreAllMocks());

describe("selection", () => {
  it("previews the last 30 days", async () => {
    await renderReports();

    expect(screen.getByText("Preview · 2 entries")).toBeOnTheScreen();
  });

  it.each([
    [1, "Walk"],
    [2, "Walk · Biscuit"],
  ])("at fontScale=%d titles a row %s", async (fontScale, title) => {
    jest
      .spyOn(Dimensions, "get")
      .mockReturnValue({ width: 390, height: 844, scale: 3, fontScale });

    await renderReports();

    expect(screen.getByText(title)).toBeOnTheScreen();
  });

  it("starts with the tracker that it was opened for", async () => {
    await renderReports({ trackerId: "walk" });

    expect(screen.getByText("Preview · 1 entry")).toBeOnTheScreen();
  });

  it("deselects a tracker that the chosen subject does not have", async () => {
    await renderReports({ trackerId: "tracker-1" });

    await pressControl(/^Subjects/);
    await pressControl("Biscuit", "checkbox");
    await pressControl("Done");

    expect(screen.getByText("Park")).toBeOnTheScreen();
    expect(screen.queryByText("Recent meal")).toBeNull();
  });

  it("warns offline that recent entries may be missing", async () => {
    const { server, engine } = await renderReports();
    server.isOnline = false;

    await act(() => engine.syncAll());

    expect(
      screen.getByText(/last updated \(Today, 12:00 PM\) are missing/),
    ).toBeOnTheScreen();
  });

  it("offers no export when nothing matches", async () => {
    await renderReports();

    await pressControl("7 days", "radio");

    expect(screen.getByText("Nothing to report")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /^Share/ })).toBeNull();
  });
});

describe("a range beyond the cache", () => {
  it("adds the server's older entries to the cached ones", async () => {
    await renderReports();

    await pressControl("Past year", "radio");

    expect(await screen.findByText("Preview · 3 entries")).toBeOnTheScreen();
  });

  it("drops a fetched entry that is deleted afterwards", async () => {
    const { server, engine } = await renderReports();
    await pressControl("Past year", "radio");
    await screen.findByText("Old meal");

    server.putEntry({ id: "old", deletedAt: "2026-03-20T16:00:00.000Z" });
    await act(() => engine.syncAll());

    expect(screen.queryByText("Old meal")).toBeNull();
  });

  it("exports nothing while offline", async () => {
    const { server } = await renderReports();
    server.isOnline = false;

    await pressControl("Past year", "radio");

    expect(
      await screen.findByText("These dates need a connection"),
    ).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /^Share/ })).toBeNull();
  });

  it("shows progress between pages", async () => {
    const { server } = await renderReports();
    server.handle(HISTORY_ROUTE, ({ query }) =>
      query.pageToken
        ? createDeferred().promise
        : { entries: [OLD_FEED], nextPageToken: "next" },
    );

    await pressControl("Past year", "radio");

    expect(await screen.findByText("1 entry so far")).toBeOnTheScreen();
    expect(screen.getByRole("progressbar")).toHaveAccessibilityValue({
      now: 73,
    });
  });

  it("can be cancelled and fetched again", async () => {
    const { server } = await renderReports();
    server.handle(HISTORY_ROUTE, () => createDeferred().promise);
    await pressControl("Past year", "radio");

    await pressControl("Cancel");
    await screen.findByText("Fetching stopped");
    server.removeLastHandler();
    await pressControl("Try again");

    expect(await screen.findByText("Old meal")).toBeOnTheScreen();
  });
});

describe("export", () => {
  it("shares the selected entries as CSV while offline", async () => {
    const { server, services } = await renderReports({ trackerId: "walk" });
    server.isOnline = false;

    await pressControl("Share CSV");

    await waitFor(() =>
      expect(services.fileSharing.shareFile).toHaveBeenCalled(),
    );
    expect(services.fileSharing.writeCsv).toHaveBeenCalledWith(
      "Tended-Maple-Street_2026-02-19_2026-03-20.csv",
      "\uFEFFdate,tracker,subject,value,note,author\r\n2026-03-10T08:00:00-04:00,Walk,Biscuit,,Park,Alex\r\n",
    );
  });

  it("does not open the share sheet after Cancel", async () => {
    const { services } = await renderReports();
    const printing = createDeferred();
    services.fileSharing.printPdf.mockReturnValue(printing.promise);
    await pressControl("Share PDF");
    await waitFor(() =>
      expect(services.fileSharing.printPdf).toHaveBeenCalled(),
    );

    await pressControl("Cancel");
    await act(async () => printing.resolve({ name: "Report.pdf" }));

    expect(services.fileSharing.shareFile).not.toHaveBeenCalled();
  });

  it("offers only CSV above 10,000 entries", async () => {
    const { server } = await renderReports();
    const entries = Array.from({ length: 10_001 }, (_, index) => ({
      ...OLD_FEED,
      id: `old-${index}`,
    }));
    server.handle(HISTORY_ROUTE, () => ({ entries, nextPageToken: null }));

    await pressControl("Past year", "radio");

    expect(
      await screen.findByText(/A PDF holds up to 10,000 entries/),
    ).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Share PDF" })).toBeDisabled();
    expect(screen.getByRole("button", { name: "Share CSV" })).toBeEnabled();
  });

  it("says when the file could not be created", async () => {
    jest.spyOn(console, "warn").mockImplementation();
    const { services } = await renderReports();
    services.fileSharing.printPdf.mockRejectedValue(
      new Error("No space left on device"),
    );

    await pressControl("Share PDF");

    expect(
      await screen.findByText(/The file couldn’t be created/),
    ).toBeOnTheScreen();
  });
});
