import { screen } from "@testing-library/react-native";

import { buildNest } from "@/testing/factories";
import { fixStartTime } from "@/testing/fakeClock";
import { FakeServer } from "@/testing/FakeServer";
import { buildPastEntry, renderNest } from "@/testing/loggingHelpers";
import { startDevice } from "@/testing/startDevice";

const MINUTES_PER_DAY = 1440;
const HINT = "Older entries load when you’re back online.";

fixStartTime();

async function renderOffline({ createdAt, oldestAgeDays }) {
  const server = new FakeServer({
    nest: buildNest({ createdAt }),
    entries: [
      buildPastEntry(5),
      buildPastEntry(oldestAgeDays * MINUTES_PER_DAY),
    ],
  });
  const { services } = await startDevice(server);
  server.isOnline = false;
  await renderNest({}, { server, services });
}

it("mentions older entries offline after an import of old history", async () => {
  await renderOffline({
    createdAt: "2026-03-09T00:00:00.000Z",
    oldestAgeDays: 200,
  });

  expect(screen.getByText(HINT)).toBeVisible();
});

it.each([
  ["an import of recent history", "2026-03-09T00:00:00.000Z"],
  ["an old nest with only recent entries", "2025-01-01T00:00:00.000Z"],
])("mentions no older entries offline for %s", async (_name, createdAt) => {
  await renderOffline({ createdAt, oldestAgeDays: 30 });

  expect(screen.queryByText(HINT)).toBeNull();
});
