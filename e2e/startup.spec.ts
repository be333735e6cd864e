import { goOffline } from "./support/device";
import { createOwner } from "./support/nests";
import { expect, test } from "./support/test";

test("opens signed in with no network", async ({ openDevice }) => {
  const { owner: alex } = await createOwner();
  const page = await openDevice({ user: alex });
  await page.getByRole("tab", { name: "Trackers" }).waitFor();

  await goOffline(page);
  await page.reload();

  await expect(page.getByRole("tab", { name: "Trackers" })).toBeVisible();
});
