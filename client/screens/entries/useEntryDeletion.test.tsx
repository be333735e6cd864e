import { AccessibilityInfo } from "react-native";

import { advanceTime, fixStartTime } from "@/testing/fakeClock";
import {
  buildPastEntry,
  listStoredEntries,
  renderNest,
} from "@/testing/loggingHelpers";
import { pressControl } from "@/testing/userActions";

fixStartTime();

it("holds a delete for as long as a screen reader's toast offers the undo", async () => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(true);
  const { server } = await renderNest(
    { entries: [buildPastEntry(60)] },
    { route: ["EntryDetail", { entryId: "entry-60" }] },
  );
  await pressControl(/^Delete/);
  await advanceTime(19_000);

  await pressControl("Undo");
  await advanceTime(30_000);

  expect(listStoredEntries(server)).toHaveLength(1);
});
