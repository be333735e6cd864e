import { screen } from "@testing-library/react-native";

import { selectEntryView } from "@/stores/nestView";
import { buildNest, buildTracker } from "@/testing/factories";
import { fixStartTime } from "@/testing/fakeClock";
import { listStoredEntries, renderNest } from "@/testing/loggingHelpers";
import { fillField, pressControl } from "@/testing/userActions";

const BOTTLE = buildTracker({
  id: "bottle",
  name: "Bottle",
  kind: "number",
  unit: "ml",
});

fixStartTime();

const contents = {
  nest: buildNest({ proExpiresAt: "2027-01-01T00:00:00.000Z" }),
  trackers: [
    buildTracker(),
    BOTTLE,
    buildTracker({ id: "bath", name: "Bath", archived: true }),
  ],
  routines: [
    {
      id: "routine-1",
      name: "Morning",
      trackerIds: ["tracker-1", "bath", "bottle"],
    },
  ],
};

async function openRoutineForm() {
  const app = await renderNest(contents);
  await pressControl("Quick log");
  await pressControl("Log Morning, 2 trackers");
  return app;
}

it("logs the trackers that are not archived as one run", async () => {
  const { server } = await openRoutineForm();

  await fillField("Bottle, ml", "120");
  await pressControl("Save");

  const [first, second] = listStoredEntries(server);
  expect(first).toMatchObject({
    trackerId: "tracker-1",
    routineRunId: expect.any(String),
  });
  expect(second).toMatchObject({
    trackerId: "bottle",
    valueNumber: 120,
    routineRunId: first.routineRunId,
  });
});

it("removes the whole run with one undo", async () => {
  const { server } = await openRoutineForm();
  await fillField("Bottle, ml", "120");
  await pressControl("Save");

  await pressControl("Undo");

  expect(server.entries.size).toBe(2);
  expect(listStoredEntries(server)).toEqual([]);
});

it("needs no value for a tracker that is left out", async () => {
  const { server } = await openRoutineForm();
  expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();

  await pressControl(/^Bottle/, "checkbox");
  await pressControl("Save");

  expect(listStoredEntries(server)).toMatchObject([{ trackerId: "tracker-1" }]);
});

it("saves the note with the first entry", async () => {
  const { server } = await openRoutineForm();
  await fillField("Bottle, ml", "120");
  await fillField("Note", "Early start");

  await pressControl("Save");

  expect(listStoredEntries(server)).toMatchObject([
    { trackerId: "tracker-1", note: "Early start" },
    { trackerId: "bottle", note: null },
  ]);
});

it("saves the note with an included entry when the chosen one is left out", async () => {
  const { server } = await openRoutineForm();
  await fillField("Note", "Early start");
  await pressControl("Bottle", "radio");
  await pressControl(/^Bottle/, "checkbox");

  await pressControl("Save");

  expect(listStoredEntries(server)).toMatchObject([
    { trackerId: "tracker-1", note: "Early start" },
  ]);
});

it("attaches a photo to the chosen entry", async () => {
  const { server, engine } = await openRoutineForm();
  server.isOnline = false;
  await fillField("Bottle, ml", "120");
  await pressControl("Library");
  await pressControl("Bottle", "radio");

  await pressControl("Save");

  const { entriesByTrackerId } = selectEntryView(
    engine.store.getState(),
    "nest-1",
  );
  expect(entriesByTrackerId.get("bottle")[0].unsentPhotos).toHaveLength(1);
  expect(entriesByTrackerId.get("tracker-1")[0].unsentPhotos).toBeUndefined();
});

it("disables a routine without Pro", async () => {
  await renderNest({ ...contents, nest: buildNest() });

  await pressControl("Quick log");

  expect(
    screen.getByRole("button", { name: "Log Morning, 2 trackers" }),
  ).toBeDisabled();
});
