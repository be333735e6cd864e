import { randomUUID } from "node:crypto";

import { captureScreen } from "../support/captureScreen";
import { openFromNestTab, pressButton } from "../support/controls";
import { goOffline } from "../support/device";
import { createEntry } from "../support/entries";
import { createOwner, createTracker } from "../support/nests";
import { expect, test } from "../support/test";

async function createBottleTracker() {
  const { owner: user, nestId } = await createOwner();
  const tracker = await createTracker(user, {
    nestId,
    name: "Bottle",
    kind: "number",
    unit: "ml",
    icon: "milk",
  });
  await createEntry(user, { trackerId: tracker.id, valueNumber: 120 });
  return { user, trackerId: tracker.id };
}

test("unsent entry", async ({ openDevice }) => {
  const { user } = await createBottleTracker();
  const page = await openDevice({ user });
  await expect(page.getByText("So far, only you")).toBeVisible();
  await captureScreen(page, "home-invite-prompt");

  await goOffline(page);
  await pressButton(page, "Log Bottle");
  await page.getByRole("textbox", { name: "Bottle" }).fill("90");
  await pressButton(page, "Close");
  await captureScreen(page, "entry-form-discard");
  await pressButton(page, "Keep editing");
  await pressButton(page, "Save");
  await expect(page.getByText("Bottle logged")).toBeVisible();
  await expect(page.getByText("Bottle logged")).toBeHidden();

  await openFromNestTab(page, "Account");
  await pressButton(page, "Sign out");
  await captureScreen(page, "account-sign-out-unsent");
});

test("unit change and reminder deletion", async ({ openDevice }) => {
  const { user, trackerId } = await createBottleTracker();
  const page = await openDevice({ user, path: `/trackers/${trackerId}` });
  await pressButton(page, "Add a reminder");
  await pressButton(page, "Save");
  await pressButton(page, /^Every day/);
  await pressButton(page, "Delete reminder");
  await captureScreen(page, "reminder-delete-confirmation");
  await pressButton(page, "Delete");

  await pressButton(page, "Edit tracker");
  await page.getByRole("textbox", { name: "Unit" }).fill("oz");
  await pressButton(page, "Save");
  await captureScreen(page, "tracker-unit-confirmation");
});

test("links to an unknown tracker", async ({ openDevice }) => {
  const { user } = await createBottleTracker();
  const page = await openDevice({ user, path: `/log/${randomUUID()}` });
  await expect(page.getByText("That tracker isn’t here")).toBeVisible();
  await captureScreen(page, "log-link-unavailable");

  await page.goto(`/trackers/${randomUUID()}`);
  await expect(page.getByText("Tracker not found")).toBeVisible();
  await captureScreen(page, "tracker-detail-missing");
});
