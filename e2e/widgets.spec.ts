import { randomUUID } from "node:crypto";

import { createEntry, fetchHistory, getPastTimestamp } from "./support/entries";
import { createOwner, createTracker } from "./support/nests";
import { expect, test } from "./support/test";

test("publishes a tracker to the widgets once it is pinned", async ({
  openDevice,
}) => {
  const { owner: alex, nestId } = await createOwner();
  await createTracker(alex, { nestId, name: "Feed dog" });
  const page = await openDevice({ user: alex, path: "/widgets" });

  await page.getByRole("switch", { name: "Pin Feed dog" }).click();

  await expect
    .poll(() =>
      page.evaluate(() => JSON.parse(localStorage["dev-widget-state"])),
    )
    .toMatchObject({
      snapshot: { pinnedTrackers: [{ tracker: { name: "Feed dog" } }] },
    });
});

test("sends a tap that a widget queued while offline", async ({
  openDevice,
}) => {
  const { owner: alex, nestId } = await createOwner();
  const tracker = await createTracker(alex, { nestId, name: "Feed dog" });
  const page = await openDevice({ user: alex });
  const tap = {
    id: randomUUID(),
    userId: alex.session.user.id,
    nestId,
    trackerId: tracker.id,
    occurredAt: getPastTimestamp(60),
  };
  await page.evaluate(
    (json) => localStorage.setItem("dev-widget-taps", json),
    JSON.stringify([tap]),
  );

  await page.reload();

  await expect
    .poll(() => fetchHistory(alex, nestId))
    .toMatchObject([{ id: tap.id, occurredAt: tap.occurredAt }]);
});

test("opens a widget's link to a possible duplicate", async ({
  openDevice,
}) => {
  const { owner: alex, nestId } = await createOwner();
  const { id: trackerId } = await createTracker(alex, {
    nestId,
    name: "Medicine",
    minIntervalMinutes: 240,
  });
  await createEntry(alex, { trackerId, occurredAt: getPastTimestamp(5) });
  const entry = await createEntry(alex, { trackerId });

  const page = await openDevice({ user: alex, path: `/entries/${entry.id}` });

  await expect(page.getByText("See the other entry")).toBeVisible();
});
