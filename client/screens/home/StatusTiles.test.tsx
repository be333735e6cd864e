import { screen } from "@testing-library/react-native";

import { buildNest } from "@/testing/factories";
import { fixStartTime } from "@/testing/fakeClock";
import { BY_SAM, MINUTES_PER_DAY } from "@/testing/feedHelpers";
import { buildPastEntry, renderNest } from "@/testing/loggingHelpers";
import { pressControl } from "@/testing/userActions";

fixStartTime();

it("shows who logged last and how often today", async () => {
  await renderNest({
    entries: [buildPastEntry(120, BY_SAM), buildPastEntry(400)],
  });

  expect(
    screen.getByRole("button", { name: "Feed, 2\u00a0h ago, Sam · 2 today" }),
  ).toBeVisible();
});

it("shows 100 days again after a log and its undo", async () => {
  await renderNest({ entries: [buildPastEntry(100 * MINUTES_PER_DAY)] });
  await pressControl("Log Feed");
  expect(screen.queryByText("100 days ago")).toBeNull();

  await pressControl("Undo");

  expect(screen.getByText("100 days ago")).toBeVisible();
});

it("offers no logging in a read-only nest", async () => {
  await renderNest({ nest: buildNest({ isPrimary: false }) });

  expect(
    screen.queryByRole("button", { name: /Log Feed|Quick log/ }),
  ).toBeNull();
});
