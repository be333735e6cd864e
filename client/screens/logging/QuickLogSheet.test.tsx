import { screen } from "@testing-library/react-native";

import { buildTracker } from "@/testing/factories";
import { fixStartTime } from "@/testing/fakeClock";
import { buildPastEntry, renderNest } from "@/testing/loggingHelpers";
import { pressControl } from "@/testing/userActions";

fixStartTime();

it("says when a tracker's last answer was No", async () => {
  await renderNest({
    trackers: [buildTracker({ kind: "yesno" })],
    entries: [buildPastEntry(5, { valueBool: false })],
  });

  await pressControl("Quick log");

  expect(screen.getByText("You · No · 5 min ago")).toBeVisible();
});
