import { goOffline } from "./support/device";
import { createNest } from "./support/nests";
import { expect, test } from "./support/test";
import { createUser } from "./support/users";

test("opens signed in with no network", async ({ openDevice }) => {
  const alex = await createUser("Alex");
  await createNest(alex);
  const page = await openDevice({ user: alex });
  await page.getByRole("tab", { name: "Trackers" }).waitFor();

  await goOffline(page);
  await page.reload();

  await expect(page.getByRole("tab", { name: "Trackers" })).toBeVisible();
});
