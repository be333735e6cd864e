import { act, screen } from "@testing-library/react-native";

import { advanceTime, fixStartTime } from "@/testing/fakeClock";
import { FakeServer } from "@/testing/FakeServer";
import { BY_SAM, getRowLabels } from "@/testing/feedHelpers";
import {
  buildPastEntry,
  listStoredEntries,
  renderNest,
} from "@/testing/loggingHelpers";
import { pressControl } from "@/testing/userActions";

fixStartTime();

it("shows an entry as waiting before the server has it", async () => {
  const { server } = await renderNest();
  server.isOnline = false;

  await pressControl("Log Feed");

  expect(getRowLabels()).toEqual(["Feed, Alex · just now, waiting to sync"]);
});

it("orders an offline entry by its time among those that synced first", async () => {
  const { server, engine } = await renderNest();
  server.isOnline = false;
  await pressControl("Log Feed");
  jest.setSystemTime(Date.now() + 60 * 60_000);
  server.putEntry(buildPastEntry(55, BY_SAM));

  server.isOnline = true;
  await act(() => engine.syncAll());
  await advanceTime(15_000);

  expect(getRowLabels()).toEqual([
    "Feed, Sam · 55\u00a0min ago",
    "Feed, Alex · 1\u00a0h ago",
  ]);
  expect(listStoredEntries(server)).toHaveLength(2);
});

it("says when it last updated after a minute offline", async () => {
  const { server } = await renderNest();
  server.isOnline = false;

  await advanceTime(76_000);

  expect(screen.getByText("Offline · last updated 1 min ago")).toBeVisible();
});

it("reports a lost nest with its unsent entries", async () => {
  const { server } = await renderNest();
  server.refuse("POST /entries", 403, "membership_removed");

  await pressControl("Log Feed");

  expect(
    screen.getByText("1 entry that hadn’t synced went with it."),
  ).toBeVisible();
});

it("loads the nest on retry after a failed first load", async () => {
  const server = new FakeServer();
  server.isOnline = false;
  await renderNest({}, { server });
  expect(screen.getByText("Your nest didn’t load")).toBeVisible();
  server.isOnline = true;

  await pressControl("Try again");

  expect(screen.getByText("Maple Street")).toBeVisible();
});
