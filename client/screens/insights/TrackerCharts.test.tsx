import { screen } from "@testing-library/react-native";

import { buildEntry } from "@/testing/factories";
import { FakeServer } from "@/testing/FakeServer";
import { renderApp } from "@/testing/renderApp";
import { pressControl } from "@/testing/userActions";

function renderTrackerDetail(entries) {
  return renderApp({
    server: new FakeServer({ entries }),
    route: ["TrackerDetail", { trackerId: "tracker-1" }],
  });
}

describe("TrackerCharts", () => {
  it("adds the time of day and the calendar on request", async () => {
    await renderTrackerDetail([
      buildEntry({ occurredAt: new Date().toISOString() }),
    ]);

    await pressControl("Calendar and time of day");

    expect(screen.getAllByRole("adjustable")).toHaveLength(3);
  });

  it("shows no chart for a tracker without entries", async () => {
    await renderTrackerDetail([]);

    expect(screen.queryByRole("radio", { name: "7 days" })).toBeNull();
  });
});
