import { screen } from "@testing-library/react-native";

import { buildTracker } from "@/testing/factories";
import { advanceTime, fixStartTime } from "@/testing/fakeClock";
import { buildPastEntry, renderNest } from "@/testing/loggingHelpers";
import { fillField } from "@/testing/userActions";

fixStartTime();

function openSearch(params) {
  return renderNest(
    {
      trackers: [buildTracker(), buildTracker({ id: "walk", name: "Walk" })],
      entries: [
        buildPastEntry(5, { note: "Café crumbs" }),
        buildPastEntry(10, { trackerId: "walk", note: "Past the cafe" }),
        buildPastEntry(15, { note: "New bag" }),
      ],
    },
    { route: ["Search", params] },
  );
}

async function searchEntries(text) {
  await fillField("Search entries", text);
  await advanceTime(200);
  await advanceTime(100);
}

it("lists only the matching entries", async () => {
  await openSearch();

  await searchEntries("CAFE");

  expect(screen.getByText("Café crumbs")).toBeVisible();
  expect(screen.getByText("Past the cafe")).toBeVisible();
  expect(screen.queryByText("New bag")).toBeNull();
});

it("combines the search with the feed's filter, on the server too", async () => {
  const { server } = await openSearch({ filter: { trackerIds: ["walk"] } });

  await searchEntries("cafe");

  expect(screen.queryByText("Café crumbs")).toBeNull();
  expect(
    server.getRequests("GET /nests/{nestId}/history").at(-1).query,
  ).toMatchObject({
    search: "cafe",
    trackerId: ["walk"],
  });
});

it("says when nothing matches", async () => {
  await openSearch();

  await searchEntries("vet");

  expect(screen.getByText("Nothing found")).toBeVisible();
});

it("says when the filters may hide a match", async () => {
  await openSearch({ filter: { trackerIds: ["walk"] } });

  await searchEntries("bag");

  expect(
    screen.getByText("No entry matches “bag” with these filters."),
  ).toBeVisible();
});

it("searches the cache when offline, and says so", async () => {
  const { server } = await openSearch();
  server.isOnline = false;
  await advanceTime(5_000);

  await searchEntries("bag");

  expect(screen.getByText("New bag")).toBeVisible();
  expect(
    screen.getByText(/searches only what’s on this phone, back to Dec 8, 2025/),
  ).toBeVisible();
});
