import { screen, waitFor } from "@testing-library/react-native";

import { buildEntry, buildSession, buildTracker } from "@/testing/factories";
import { FakeServer } from "@/testing/FakeServer";
import { renderApp } from "@/testing/renderApp";
import { fillField, pressControl } from "@/testing/userActions";

async function renderEditor({
  params,
  session = buildSession(),
  ...nest
} = {}) {
  const server = new FakeServer(nest);
  server.handle("POST /trackers", () => ({}));
  server.handle("PATCH /trackers/{trackerId}", () => ({}));
  await renderApp({ server, session, route: ["TrackerEditor", params] });
  return server;
}

const EXISTING = { trackerId: "tracker-1" };

it("creates a number tracker with its unit", async () => {
  const server = await renderEditor();
  await fillField("Name", " Bottle ");
  await pressControl("Number", "radio");
  await fillField("Unit", "ml");

  await pressControl("Save");

  await waitFor(() =>
    expect(server.getBodies("POST /trackers")).toMatchObject([
      { name: "Bottle", kind: "number", unit: "ml" },
    ]),
  );
});

it("explains an empty name", async () => {
  await renderEditor();

  await pressControl("Save");

  expect(await screen.findByText("This can’t be empty.")).toBeOnTheScreen();
});

it("keeps the input when saving offline", async () => {
  const server = await renderEditor();
  await fillField("Name", "Walk");
  server.isOnline = false;

  await pressControl("Save");
  await screen.findByText(/can’t be reached/);

  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Walk");
});

it("asks before discarding typed input", async () => {
  await renderEditor();
  await fillField("Name", "Walk");

  await pressControl("Close");

  expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
});

it("sends only the changed fields of an edit", async () => {
  const server = await renderEditor({ params: EXISTING });
  await pressControl("Pin to Home", "switch");

  await pressControl("Save");

  await waitFor(() =>
    expect(server.getBodies("PATCH /trackers/tracker-1")).toEqual([
      { pinned: true },
    ]),
  );
});

it("locks the kind once the tracker has an entry", async () => {
  await renderEditor({ params: EXISTING, entries: [buildEntry()] });

  expect(screen.getByRole("radio", { name: "Number" })).toBeDisabled();
});

it("asks before changing the unit of a tracker with entries", async () => {
  await renderEditor({
    params: EXISTING,
    trackers: [buildTracker({ kind: "number", unit: "ml" })],
    entries: [buildEntry({ valueNumber: 120 })],
  });
  await fillField("Unit", "oz");

  await pressControl("Save");

  expect(await screen.findByText("Change the unit?")).toBeOnTheScreen();
});

it("archives after a confirmation", async () => {
  const server = await renderEditor({ params: EXISTING });
  await pressControl("Archive tracker");

  await pressControl("Archive");

  await waitFor(() =>
    expect(server.getBodies("PATCH /trackers/tracker-1")).toEqual([
      { archived: true },
    ]),
  );
});

it("offers no archiving to a member who did not create the tracker", async () => {
  await renderEditor({
    params: EXISTING,
    session: buildSession({ id: "user-2" }),
  });

  expect(screen.queryByRole("button", { name: "Archive tracker" })).toBeNull();
});

it("saves a name that was changed after a lost response", async () => {
  const server = await renderEditor();
  await fillField("Name", "Wakl");
  server.refuse("POST /trackers", 503, "service_unavailable");
  await pressControl("Save");
  await screen.findByText(/unavailable right now/);
  server.removeLastHandler();

  await fillField("Name", "Walk");
  await pressControl("Save");

  await waitFor(() =>
    expect(server.getBodies("PATCH /trackers/{trackerId}")).toMatchObject([
      { name: "Walk" },
    ]),
  );
});
