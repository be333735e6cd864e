import { screen } from "@testing-library/react-native";

import { buildNest, buildTracker } from "@/testing/factories";
import { FakeServer } from "@/testing/FakeServer";
import { buildProNest, PAST_EXPIRY } from "@/testing/proHelpers";
import { renderApp } from "@/testing/renderApp";
import { fillField, pressControl } from "@/testing/userActions";

const feed = buildTracker({ id: "feed", name: "Feed" });
const walk = buildTracker({ id: "walk", name: "Walk" });
const morning = {
  id: "routine-1",
  nestId: "nest-1",
  name: "Morning",
  trackerIds: ["feed", "walk"],
  createdBy: "user-1",
};

function renderRoutines(snapshot = {}) {
  const server = new FakeServer({
    nest: buildProNest(),
    trackers: [feed, walk],
    routines: [morning],
    ...snapshot,
  });
  server.handle("POST /routines", ({ body }) =>
    server.updateSnapshot({ routines: [body] }),
  );
  server.handle("PATCH /routines/{routineId}", ({ body }) =>
    server.updateSnapshot({ routines: [{ ...morning, ...body }] }),
  );
  server.handle("DELETE /routines/{routineId}", () =>
    server.updateSnapshot({ routines: [] }),
  );
  return renderApp({ server, route: ["Routines"] });
}

describe("list", () => {
  it("opens a routine's form from its round action", async () => {
    await renderRoutines();

    await pressControl("Log Morning");

    expect(await screen.findByText("Logs 2 entries")).toBeOnTheScreen();
  });

  it("keeps a routine visible but disabled after a lapse", async () => {
    await renderRoutines({ nest: buildNest({ proExpiresAt: PAST_EXPIRY }) });

    expect(screen.getByText("Routines are paused")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Log Morning" })).toBeDisabled();
  });

  it("counts the archived trackers", async () => {
    await renderRoutines({ trackers: [feed, { ...walk, archived: true }] });

    expect(
      screen.getByText("1 archived tracker is left out"),
    ).toBeOnTheScreen();
  });

  it("disables a routine whose trackers are all archived", async () => {
    await renderRoutines({
      trackers: [
        { ...feed, archived: true },
        { ...walk, archived: true },
      ],
    });

    expect(screen.getByRole("button", { name: "Log Morning" })).toBeDisabled();
  });
});

describe("editor", () => {
  it("creates a routine with its trackers in the order chosen", async () => {
    await renderRoutines({ routines: [] });

    await pressControl("Create a routine");
    await fillField("Name", "Evening");
    await pressControl("Add trackers");
    await pressControl("Walk", "checkbox");
    await pressControl("Feed", "checkbox");
    await pressControl("Done");
    await pressControl("Save");

    expect(await screen.findByText("Walk, Feed")).toBeOnTheScreen();
  });

  it("saves a new order", async () => {
    await renderRoutines();

    await pressControl("Edit Morning");
    await pressControl("Move Walk up");
    await pressControl("Save");

    expect(await screen.findByText("Walk, Feed")).toBeOnTheScreen();
  });

  it("requires a tracker", async () => {
    await renderRoutines();

    await pressControl("Edit Morning");
    await pressControl("Remove Feed");
    await pressControl("Remove Walk");
    await pressControl("Save");

    expect(
      await screen.findByText("Add at least one tracker."),
    ).toBeOnTheScreen();
  });

  it("keeps the input when the save fails", async () => {
    const { server } = await renderRoutines();
    await pressControl("Edit Morning");
    await fillField("Name", "Sunrise");
    server.refuse("PATCH /routines/{routineId}", 503, "service_unavailable");

    await pressControl("Save");

    expect(await screen.findByText(/unavailable right now/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Sunrise");
  });

  it("deletes a routine after a confirmation", async () => {
    await renderRoutines();

    await pressControl("Edit Morning");
    await pressControl("Delete routine");
    await pressControl("Delete");

    expect(await screen.findByText("No routines yet")).toBeOnTheScreen();
  });

  it("offers no deletion to a member who did not create it", async () => {
    await renderRoutines({
      nest: buildProNest({ ownerId: "user-2" }),
      routines: [{ ...morning, createdBy: "user-2" }],
    });

    await pressControl("Edit Morning");

    await screen.findByText("Edit routine");
    expect(screen.queryByText("Delete routine")).toBeNull();
  });
});
