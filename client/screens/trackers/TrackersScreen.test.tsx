import { screen, waitFor } from "@testing-library/react-native";

import { buildEntry, buildSubject, buildTracker } from "@/testing/factories";
import { FakeServer } from "@/testing/FakeServer";
import { renderApp } from "@/testing/renderApp";
import { pressControl } from "@/testing/userActions";

async function renderNest(route, nest) {
  const server = new FakeServer({ subjects: [buildSubject()], ...nest });
  [
    "POST /trackers",
    "PATCH /trackers/{id}",
    "PUT /nests/{id}/tracker-order",
  ].forEach((pattern) => server.handle(pattern, () => ({})));
  await renderApp({ server, route });
  return server;
}

describe("the Trackers tab", () => {
  const route = ["Main", { screen: "Trackers" }];
  const trackers = [
    buildTracker({ id: "feed", subjectId: "subject-1" }),
    buildTracker({ id: "dishes", name: "Dishes", sortOrder: 1 }),
    buildTracker({ id: "bath", name: "Bath", archived: true }),
  ];

  it("groups trackers by subject", async () => {
    await renderNest(route, { trackers });

    const headings = screen.getAllByRole("heading", {
      name: /Biscuit|Household/,
    });

    expect(headings.map(({ props }) => props.children)).toEqual([
      "Biscuit",
      "Household",
    ]);
  });

  it("saves a new order", async () => {
    const server = await renderNest(route, { trackers });
    await pressControl("Reorder trackers");
    await pressControl("Move Dishes up");

    await pressControl("Save");

    await waitFor(() =>
      expect(server.getBodies("PUT /nests/nest-1/tracker-order")).toEqual([
        { trackerIds: ["dishes", "feed"] },
      ]),
    );
  });

  it("restores an archived tracker", async () => {
    await renderNest(route, { trackers });
    await pressControl(/Archived trackers/);

    await pressControl("Restore Bath");

    expect(await screen.findByText("Bath restored")).toBeOnTheScreen();
  });
});

describe("suggestions", () => {
  const route = ["AddTrackers", { subjectId: "subject-1" }];

  it("create a tracker for the subject in one tap", async () => {
    const server = await renderNest(route);

    await pressControl("Add Walk");

    await waitFor(() =>
      expect(server.getBodies("POST /trackers")).toMatchObject([
        { name: "Walk", subjectId: "subject-1" },
      ]),
    );
  });

  it("ask for a medicine's minimum interval", async () => {
    const server = await renderNest(route);
    await pressControl("Add Medicine");

    await pressControl("6 h", "radio");

    await waitFor(() =>
      expect(server.getBodies("POST /trackers")).toMatchObject([
        { minIntervalMinutes: 360 },
      ]),
    );
  });
});

describe("Tracker Detail", () => {
  it("leads with the time since the last entry", async () => {
    const occurredAt = new Date(Date.now() - 100.5 * 86_400_000).toISOString();

    await renderNest(["TrackerDetail", { trackerId: "tracker-1" }], {
      entries: [buildEntry({ occurredAt })],
    });

    expect(await screen.findByText("100 days ago")).toBeOnTheScreen();
  });

  it("explains a link to an unknown tracker", async () => {
    await renderNest(["TrackerDetail", { trackerId: "unknown" }]);

    expect(await screen.findByText("Tracker not found")).toBeOnTheScreen();
  });
});

it("opens a report for one tracker from its history", async () => {
  await renderNest(["TrackerDetail", { trackerId: "tracker-1" }], {
    trackers: [buildTracker(), buildTracker({ id: "walk", name: "Walk" })],
    entries: ["tracker-1", "walk"].map((trackerId) =>
      buildEntry({
        id: trackerId,
        trackerId,
        occurredAt: new Date().toISOString(),
      }),
    ),
  });

  await pressControl("Report");

  expect(await screen.findByText("Preview · 1 entry")).toBeOnTheScreen();
});
