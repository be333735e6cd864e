import { screen, waitFor } from "@testing-library/react-native";

import { buildNest } from "@/testing/factories";
import { advanceTime, fixStartTime } from "@/testing/fakeClock";
import { FakeServer } from "@/testing/FakeServer";
import { BY_SAM, getRowLabels, MINUTES_PER_DAY } from "@/testing/feedHelpers";
import { buildPastEntry, renderNest } from "@/testing/loggingHelpers";
import { startDevice } from "@/testing/startDevice";
import { pressControl } from "@/testing/userActions";

fixStartTime();

it("loads entries that are older than the cache", async () => {
  await renderNest({
    entries: [buildPastEntry(5), buildPastEntry(200 * MINUTES_PER_DAY, BY_SAM)],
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

it("reports no failure below the first entry of a nest when the connection drops", async () => {
  const { server } = await renderNest();
  server.isOnline = false;

  await pressControl("Log Feed");
  await advanceTime(100);

  expect(screen.queryByText(/^Older entries/)).toBeNull();
});
