import { captureScreen } from "../support/captureScreen";
import { goOffline } from "../support/device";
import { createOwner } from "../support/nests";
import { openReports } from "../support/reports";
import { expect, test } from "../support/test";
import { createDemoHousehold } from "../support/users";

test("reports", async ({ openDevice }) => {
  const { owner } = await createDemoHousehold();
  const page = await openDevice({ user: owner });
  await openReports(page);
  await expect(page.getByText(/^Preview/)).toBeVisible();
  await captureScreen(page, "reports");

  await page.getByRole("button", { name: /^Trackers/ }).click();
  await page.getByRole("checkbox").first().click();
  await captureScreen(page, "reports-trackers");
  await page.getByRole("button", { name: "Done" }).click();

  await page.route("**/history*", () => {});
  await page.getByRole("radio", { name: "Past year" }).click();
  await expect(page.getByRole("progressbar")).toBeVisible();
  await captureScreen(page, "reports-loading");

  await page.getByRole("button", { name: "Cancel" }).click();
  await captureScreen(page, "reports-cancelled");

  await page.unroute("**/history*");
  await goOffline(page);
  await page.getByRole("button", { name: "Try again" }).click();
  await expect(page.getByText("These dates need a connection")).toBeVisible();
  await captureScreen(page, "reports-offline");

  await page.getByRole("radio", { name: "7 days" }).click();
  await expect(page.getByText(/others logged since/)).toBeVisible();
  await captureScreen(page, "reports-stale");
});

test("reports without entries", async ({ openDevice }) => {
  const { owner: alex } = await createOwner();
  const page = await openDevice({ user: alex });
  await openReports(page);
  await expect(page.getByText("Nothing to report")).toBeVisible();
  await captureScreen(page, "reports-empty");
});
