import { createOwner, createTracker } from "./support/nests";
import { expect, test } from "./support/test";

async function createOwnerWithTracker() {
  const { owner: alex, nestId } = await createOwner();
  const tracker = await createTracker(alex, { nestId, name: "Feed dog" });
  return { user: alex, path: `/trackers/${tracker.id}` };
}

async function addDailyReminder(page) {
  await page.getByRole("button", { name: "Add a reminder" }).click();
  await page.getByRole("button", { name: "Save" }).click();
  await expect(
    page.getByRole("switch", { name: /Every day at 8:00/ }),
  ).toBeVisible();
}

test("acceptance 10: adding a reminder without permission says that notifications are off", async ({
  openDevice,
}) => {
  const page = await openDevice({
    ...(await createOwnerWithTracker()),
    devSettings: { notificationPermission: "denied" },
  });

  await addDailyReminder(page);

  await expect(page.getByText("Notifications are off")).toBeVisible();
  await expect(
    page.getByRole("button", { name: "Open settings" }),
  ).toBeVisible();
});

test("a reminder follows its user to a new phone", async ({ openDevice }) => {
  const device = await createOwnerWithTracker();
  await addDailyReminder(await openDevice(device));

  const newPhone = await openDevice(device);

  await expect(
    newPhone.getByRole("switch", { name: /Every day at 8:00/ }),
  ).toBeChecked();
});
