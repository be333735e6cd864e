import { pressButton, swipeLeft } from "./support/controls";
import { runSql } from "./support/database";
import { expect, test } from "./support/test";
import { createUser } from "./support/users";

const COUNT_ROWS = `
  SELECT (SELECT count(*) FROM nests WHERE owner_id = %s) AS nests,
         (SELECT count(*) FROM trackers WHERE created_by = %s) AS trackers,
         (SELECT count(*) FROM entries WHERE author_user_id = %s) AS entries`;

test("acceptance 12: the sample tour creates no records", async ({
  openDevice,
}) => {
  const alex = await createUser("Alex");
  const { id } = alex.session.user;
  const page = await openDevice({ user: alex });

  await pressButton(page, /sample tour/);
  await expect(page.getByText("Sample", { exact: true })).toBeVisible();
  for (const name of [
    "See who did what",
    "Spot the patterns",
    "Bring it to the doctor",
    "Get a nudge",
  ]) {
    await pressButton(page, "Next");
    await expect(page.getByRole("heading", { name })).toBeInViewport({
      ratio: 1,
    });
  }
  await pressButton(page, "Get started");

  await expect(page.getByRole("button", { name: /sample tour/ })).toBeVisible();
  expect(runSql(COUNT_ROWS, id, id, id)).toEqual([
    { nests: 0, trackers: 0, entries: 0 },
  ]);
});

test("a swipe turns the tour's page", async ({ openDevice }) => {
  const page = await openDevice();
  await pressButton(page, /sample tour/);
  await expect(
    page.getByRole("heading", { name: "Track what matters" }),
  ).toBeInViewport({ ratio: 1 });

  await swipeLeft(page);

  await expect(page.getByRole("img", { name: "Page 2 of 5" })).toBeVisible();
});
