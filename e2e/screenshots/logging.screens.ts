import { captureScreen } from "../support/captureScreen";
import { pressButton } from "../support/controls";
import { goOffline, goOnline } from "../support/device";
import {
  createEntry,
  fetchHistory,
  getPastTimestamp,
} from "../support/entries";
import { pressInQuickLog } from "../support/logging";
import { createOwner, createTracker } from "../support/nests";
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
