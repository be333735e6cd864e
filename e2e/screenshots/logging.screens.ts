import { HOUR_MS } from "@/lib/time/durations";

import { captureScreen } from "../support/captureScreen";
import { pressButton } from "../support/controls";
import { goOffline, goOnline } from "../support/device";
import {
  createEntry,
  fetchHistory,
  getPastTimestamp,
} from "../support/entries";
import { pressInQuickLog } from "../support/logging";
import {
  addMember,
  createNest,
  createOwner,
  createSubject,
  createTracker,
} from "../support/nests";
import { addCameraPhoto } from "../support/photos";
import { createRoutine } from "../support/pro";
import { expect, test } from "../support/test";
import { createDemoHousehold, setProDays } from "../support/users";

async function createHouseholdWithRoutines() {
  const { owner, member, nestId } = await createDemoHousehold();
  await setProDays(owner, 30);
  const { trackers } = await owner.api.get("/nests/{nestId}", {
    path: { nestId },
  });
  const getId = (name: string) =>
    trackers.find((tracker) => tracker.name === name)!.id;
  const routines = {
    Morning: ["Feed", "Bottle", "Slept well"],
    Lunch: ["New food", "Water"],
  };
  for (const [name, trackerNames] of Object.entries(routines)) {
    await createRoutine(owner, {
      nestId,
      name,
      trackerIds: trackerNames.map(getId),
    });
  }
  await createEntry(member, {
    trackerId: getId("Feed"),
    occurredAt: getPastTimestamp(12),
  });
  await createEntry(owner, {
    trackerId: getId("Bottle"),
    valueNumber: 120,
    note: "Took it slowly, then fell asleep",
    occurredAt: getPastTimestamp(35),
  });
  return { owner, member };
}

test("home and the entry forms", async ({ openDevice }) => {
  const { owner } = await createHouseholdWithRoutines();
  const page = await openDevice({ user: owner });
  await expect(page.getByText("Took it slowly")).toBeVisible();
  await captureScreen(page, "home");

  await pressButton(page, "Quick log");
  await captureScreen(page, "quick-log");
  await page
    .getByRole("dialog")
    .getByRole("button", { name: "Log Feed · Biscuit", exact: true })
    .click();
  await captureScreen(page, "duplicate-warning");
  await pressButton(page, "Don’t log");

  await pressInQuickLog(page, "Bottle · Ivy");
  await page.getByRole("textbox", { name: "Bottle, ml" }).fill("150");
  await captureScreen(page, "entry-form-number");
  await page.getByRole("textbox", { name: "Bottle, ml" }).fill("1250.125");
  await captureScreen(page, "entry-form-error");
  await pressButton(page, "Close");
  await pressButton(page, "Discard");

  await pressInQuickLog(page, "New food · Ivy");
  await captureScreen(page, "entry-form-text");
  await pressButton(page, "Close");

  await pressInQuickLog(page, "Slept well · Ivy");
  await page.getByRole("radio", { name: "Yes" }).click();
  await captureScreen(page, "entry-form-yesno");
  await pressButton(page, "Save");
  await expect(page.getByText("Slept well logged")).toBeVisible();
  await captureScreen(page, "home-undo");
});

test("routine run and entry details", async ({ openDevice }) => {
  const { owner } = await createHouseholdWithRoutines();
  const page = await openDevice({ user: owner });
  await pressButton(page, /Took it slowly/);
  await captureScreen(page, "entry-detail");
  await pressButton(page, "Edit entry");
  await captureScreen(page, "entry-edit");
  await pressButton(page, "Close");
  await pressButton(page, "Back");

  await pressButton(page, "Quick log");
  await pressButton(page, /^Log Morning/);
  await pressButton(page, "120 ml");
  await page.getByRole("radio", { name: "Yes" }).click();
  await page.getByRole("checkbox", { name: /^Feed/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, "routine-form");
  await page.getByRole("textbox", { name: "Note" }).fill("Drank it all");
  await addCameraPhoto(page);
  await page.getByRole("radio", { name: "Bottle · Ivy" }).click();
  await page.getByRole("button", { name: "Library" }).scrollIntoViewIfNeeded();
  await captureScreen(page, "routine-form-attachments");
  await goOffline(page);
  await pressButton(page, "Save");
  await pressButton(page, "Log anyway");
  await expect(page.getByText("You’re offline")).toBeVisible();
  await captureScreen(page, "home-offline-run");

  await pressButton(page, /^Feed · Biscuit, Sam · 1\d min ago/);
  await expect(page.getByText("Morning logged")).toBeHidden();
  await captureScreen(page, "entry-detail-duplicate");
});

test("filters and search", async ({ openDevice }) => {
  const { owner } = await createDemoHousehold();
  const page = await openDevice({ user: owner });
  await pressButton(page, "Subject");
  await page.getByRole("checkbox", { name: "Biscuit" }).click();
  await captureScreen(page, "home-filter");
  await pressButton(page, "Done");

  await pressButton(page, "Search");
  await captureScreen(page, "search-prompt");
  await page.getByRole("searchbox").fill("luna");
  await expect(
    page.getByRole("button", { name: /Met Luna/ }).first(),
  ).toBeVisible();
  await captureScreen(page, "search-results");
  await goOffline(page);
  await page.getByRole("searchbox").fill("vet");
  await expect(page.getByText("searches only")).toBeVisible();
  await captureScreen(page, "search-offline-empty");
});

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

test("pending and deleted entry", async ({ openDevice }) => {
  const { owner, nestId } = await createOwner();
  await createTracker(owner, { nestId, name: "Feed" });
  const page = await openDevice({ user: owner });
  await expect(page.getByText("No activity yet")).toBeVisible();
  await goOffline(page);
  await pressButton(page, "Log Feed");
  await pressButton(page, /^Feed, Alex/);
  await expect(page.getByText("Feed logged")).toBeHidden();
  await captureScreen(page, "entry-detail-pending");

  await goOnline(page);
  await expect(page.getByText("Saved on this phone")).toBeHidden();
  const [entry] = await fetchHistory(owner, nestId);
  await owner.api.delete("/entries/{entryId}", {
    path: { entryId: entry!.id },
  });
  await expect(page.getByText("This entry is gone")).toBeVisible();
  await captureScreen(page, "entry-detail-missing");
});
