import { randomUUID } from "node:crypto";

import { createNest, createTracker } from "./support/nests";
import { expect, test } from "./support/test";
import { createUser } from "./support/users";

test("publishes a tracker to the widgets once it is pinned", async ({
  openDevice,
}) => {
  const alex = await createUser("Alex");
  const { id: nestId } = await createNest(alex);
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
  const alex = await createUser("Alex");
  const { id: nestId } = await createNest(alex);
  const tracker = await createTracker(alex, { nestId, name: "Feed dog" });
  const page = await openDevice({ user: alex });
  const tap = {
    id: randomUUID(),
    userId: alex.session.user.id,
    nestId,
    trackerId: tracker.id,
    occurredAt: new Date(Date.now() - 3_600_000).toISOString(),
  };
  await page.evaluate(
    (json) => localStorage.setItem("dev-widget-taps", json),
    JSON.stringify([tap]),
  );

  await page.reload();

  await expect
    .poll(() => alex.api.get("/nests/{nestId}/history", { path: { nestId } }))
    .toMatchObject({ entries: [{ id: tap.id, occurredAt: tap.occurredAt }] });
});
