import { captureScreen } from "../support/captureScreen";
import { openFromNestTab, pressButton } from "../support/controls";
import { expect, test } from "../support/test";
import { createDemoHousehold } from "../support/users";

test("reminders", async ({ openDevice }) => {
  const { owner } = await createDemoHousehold();
  const page = await openDevice({ user: owner });
  await openFromNestTab(page, "Reminders");
  await expect(page.getByText("No reminders yet")).toBeVisible();
  await captureScreen(page, "reminders-empty");
  await pressButton(page, "Add a reminder");
  await page.getByRole("radio", { name: "Some days" }).click();
  await captureScreen(page, "reminder-editor-weekdays");
  await pressButton(page, "Save");

  await pressButton(page, "Add a reminder");
  await pressButton(page, /^Feed · Biscuit$/);
  await page.getByRole("radio", { name: "Bottle · Ivy" }).click();
  await page.getByRole("radio", { name: "If missed" }).click();
  await captureScreen(page, "reminder-editor-overdue");
  await pressButton(page, "Save");
  await expect(page.getByText("If not logged in 8 h")).toBeVisible();
  await captureScreen(page, "reminders-list");

  const deniedPage = await openDevice({
    user: owner,
    devSettings: { notificationPermission: "denied" },
  });
  await openFromNestTab(deniedPage, "Reminders");
  await expect(deniedPage.getByText("Notifications are off")).toBeVisible();
  await captureScreen(deniedPage, "reminders-permission-denied");
});
