import { screen } from "@testing-library/react-native";
import { useCalendars } from "expo-localization";

import { buildEntry, buildNest } from "@/testing/factories";
import { advanceTime, fixStartTime } from "@/testing/fakeClock";
import { getRowLabels } from "@/testing/feedHelpers";
import { buildPastEntry, renderNest } from "@/testing/loggingHelpers";

fixStartTime();

it("advances relative times", async () => {
  await renderNest({ entries: [buildPastEntry(0)] });

  await advanceTime(61_000);

  expect(getRowLabels()).toEqual(["Feed, Alex · 1\u00a0min ago"]);
});

it("reads 1:30 for both entries of the repeated hour in Chicago", async () => {
  jest.setSystemTime(new Date("2026-11-03T18:00:00.000Z"));
  await renderNest({
    nest: buildNest({ timezone: "America/Chicago" }),
    entries: [
      buildEntry({ id: "first", occurredAt: "2026-11-01T06:30:00.000Z" }),
      buildEntry({ id: "second", occurredAt: "2026-11-01T07:30:00.000Z" }),
    ],
  });

  expect(screen.getAllByText("Alex · 1:30 AM")).toHaveLength(2);
});

it("follows a 24-hour device in English", async () => {
  const calendars = useCalendars();
  useCalendars.mockReturnValue([{ ...calendars[0], uses24hourClock: true }]);

  await renderNest({
    entries: [buildEntry({ occurredAt: "2026-03-05T23:05:00.000Z" })],
  });

  expect(screen.getByText("Alex · 18:05")).toBeVisible();
  useCalendars.mockReturnValue(calendars);
});
