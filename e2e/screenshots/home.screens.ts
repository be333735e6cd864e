import { HOUR_MS } from "@/lib/time/durations";

import { captureScreen } from "../support/captureScreen";
import { pressButton } from "../support/controls";
import { goOffline } from "../support/device";
import { createEntry, getPastTimestamp } from "../support/entries";
import {
  addMember,
  createNest,
  createOwner,
  createSubject,
  createTracker,
} from "../support/nests";
import { createRoutine } from "../support/pro";
import { expect, test } from "../support/test";
import { setProDays } from "../support/users";

test("loading, failed and empty home", async ({ openDevice }) => {
  const { owner: alex } = await createOwner();
  const page = await openDevice({ user: alex });
  await expect(page.getByText("No activity yet")).toBeVisible();
  await captureScreen(page, "home-empty");

  await setProDays(alex, 30);
  const cabin = await createNest(
    alex,
    "The cabin by the lake at Aunt Ingrid’s",
  );
  await page.route(`**/nests/${cabin.id}`, () => {});
  await page.reload();
  await pressButton(page, "Home, switch nest");
  await page.getByRole("radio", { name: /The cabin/ }).click();
  await captureScreen(page, "home-loading");
  await goOffline(page);
  await page.reload();
  await expect(page.getByText("Your nest didn’t load")).toBeVisible();
  await captureScreen(page, "home-load-failed");
});

test("failed entries, read-only and lost nest", async ({ openDevice }) => {
  const { owner: alex } = await createOwner({ isPro: true });
  const { id: nestId } = await createNest(alex, "Cabin");
  await createTracker(alex, {
    nestId,
    name: "Water the tomatoes in the greenhouse",
    icon: "sprout",
    color: "#1E7A43",
  });
  await createTracker(alex, { nestId, name: "Feed" });
  const sam = await addMember(alex, nestId, "Sam");
  const page = await openDevice({ user: sam });
  await expect(page.getByText("No activity yet")).toBeVisible();
  await captureScreen(page, "home-no-entries");

  await goOffline(page);
  await pressButton(page, "Log Feed");
  await pressButton(page, /^Log Water/);
  await setProDays(alex, -1);
  await page.unrouteAll();
  await expect(page.getByText("2 entries didn’t sync")).toBeVisible({
    timeout: 15_000,
  });
  await expect(page.getByText(/read-only/).first()).toBeVisible();
  await expect(page.getByText("greenhouse logged")).toBeHidden();
  await captureScreen(page, "home-read-only-failed");
  await pressButton(page, "Review");
  await captureScreen(page, "failed-entries");
  await pressButton(page, /^Feed, Sam/);
  await captureScreen(page, "entry-detail-failed");

  await alex.api.delete("/nests/{nestId}/members/{userId}", {
    path: { nestId, userId: sam.session.user.id },
  });
  await expect(page.getByText("no longer in this nest")).toBeVisible();
  await captureScreen(page, "nest-lost");
});

test("interval notices, lapsed routines and stale data", async ({
  openDevice,
}) => {
  const { owner: alex, nestId } = await createOwner({ isPro: true });
  const minIntervalMinutes = 360;
  const feed = await createTracker(alex, {
    nestId,
    name: "Feed",
    minIntervalMinutes,
  });
  const syrup = await createTracker(alex, {
    nestId,
    name: "Fever syrup",
    kind: "number",
    unit: "ml",
    icon: "pill",
    color: "#8B3FC0",
    minIntervalMinutes,
  });
  await createRoutine(alex, {
    nestId,
    name: "Bedtime",
    trackerIds: [feed.id, syrup.id],
  });
  await createEntry(alex, {
    trackerId: feed.id,
    occurredAt: getPastTimestamp(40),
  });
  await createEntry(await addMember(alex, nestId, "Sam"), {
    trackerId: syrup.id,
    valueNumber: 2.5,
    occurredAt: getPastTimestamp(130),
  });
  const page = await openDevice({ user: alex });

  await pressButton(page, "Log Fever syrup");
  await captureScreen(page, "entry-form-interval");
  await pressButton(page, "Close");

  await pressButton(page, "Quick log");
  await pressButton(page, /^Log Bedtime/);
  await pressButton(page, "2.5 ml");
  await pressButton(page, "Save");
  await captureScreen(page, "duplicate-warning-routine");
  await pressButton(page, "Don’t log");
  await pressButton(page, "Close");
  await pressButton(page, "Discard");

  await setProDays(alex, -1);
  await pressButton(page, "Quick log");
  await expect(page.getByText("Routines need Pro")).toBeVisible();
  await captureScreen(page, "quick-log-lapsed");

  await goOffline(page);
  await page.clock.setSystemTime(Date.now() + 3 * HOUR_MS);
  await page.reload();
  await expect(page.getByText("last updated")).toBeVisible();
  await captureScreen(page, "home-stale");
});

test("long names and old entries", async ({ openDevice }) => {
  const { owner, nestId } = await createOwner({
    nestName: "Grandma and Grandpa’s cabin by the lake",
  });
  const josephine = await addMember(
    owner,
    nestId,
    "Josephine Okonkwo-Montgomery",
  );
  const dog = await createSubject(owner, {
    nestId,
    type: "pet",
    name: "Sir Bartholomew Wigglesworth the Younger",
  });
  const medicine = await createTracker(owner, {
    nestId,
    subjectId: dog.id,
    name: "Evening anti-inflammatory with wet food",
    kind: "number",
    unit: "tablets",
    icon: "pill",
    color: "#8B3FC0",
  });
  const checkup = await createTracker(owner, {
    nestId,
    name: "Vet visit",
    kind: "text",
  });
  await createEntry(josephine, {
    trackerId: medicine.id,
    valueNumber: 1.25,
    occurredAt: getPastTimestamp(55),
  });
  await createEntry(owner, {
    trackerId: checkup.id,
    valueText:
      "Teeth are fine, but the left hip is getting stiff, so shorter walks for now",
    occurredAt: getPastTimestamp(340 * 24 * 60),
  });
  const page = await openDevice({ user: josephine });
  await expect(page.getByText("11 months ago")).toBeVisible();
  await captureScreen(page, "home-long-names");

  await pressButton(page, "Quick log");
  await captureScreen(page, "quick-log-long-names");
  await pressButton(page, /^Log Evening.*Younger$/);
  await captureScreen(page, "entry-form-long-names");
  await pressButton(page, "Close");

  await pressButton(page, /^Vet visit, Teeth/);
  await captureScreen(page, "entry-detail-as-other-member");
  await pressButton(page, "Back");

  await pressButton(page, "Subject");
  await page.getByRole("checkbox", { name: /^Sir/ }).click();
  await pressButton(page, "Done");
  await pressButton(page, "Member");
  await page.getByRole("checkbox", { name: "Alex" }).click();
  await pressButton(page, "Done");
  await expect(page.getByText("No entries match")).toBeVisible();
  await captureScreen(page, "home-filter-empty");
});
