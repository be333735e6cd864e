import { captureScreen } from "../support/captureScreen";
import { openFromNestTab, pressButton } from "../support/controls";
import { createOwner } from "../support/nests";
import { delayRequests } from "../support/requests";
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
  await page.getByRole("textbox").fill("0");
  await pressButton(page, "Save");
  await captureScreen(page, "reminder-editor-invalid");
  await page.getByRole("textbox").fill("8");
  await captureScreen(page, "reminder-editor-overdue");
  await pressButton(page, "Save");
  await expect(
    page.getByRole("switch", { name: /If not logged/ }),
  ).toBeVisible();
  await captureScreen(page, "reminders-list");

  const deniedPage = await openDevice({
    user: owner,
    devSettings: { notificationPermission: "denied" },
  });
  await openFromNestTab(deniedPage, "Reminders");
  await expect(deniedPage.getByText("Notifications are off")).toBeVisible();
  await captureScreen(deniedPage, "reminders-permission-denied");
});

test("reminders that are not on the phone yet", async ({ openDevice }) => {
  const page = await openDevice({ user: (await createOwner()).owner });
  await page.route("**/reminders", (route) => route.abort());
  const resumeRequests = await delayRequests(page, "**/reminders");
  await page.evaluate(() =>
    Object.keys(localStorage)
      .filter((key) => key.includes("reminders"))
      .forEach((key) => localStorage.removeItem(key)),
  );
  await page.reload();
  await openFromNestTab(page, "Reminders");
  await captureScreen(page, "reminders-loading");
  resumeRequests();
  await expect(page.getByRole("button", { name: "Try again" })).toBeVisible();
  await captureScreen(page, "reminders-offline");
});
