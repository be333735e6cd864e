import type { Tracker } from "@/api/types";

import { createEntry, fetchHistory } from "./support/entries";
import { createGuestLink, expireGuestLink } from "./support/guestLinks";
import { createOwner, createTracker } from "./support/nests";
import { expect, test } from "./support/test";

async function createVisit(trackerFields: Partial<Tracker> = {}) {
  const { owner: alex, nestId } = await createOwner({ isPro: true });
  const tracker = await createTracker(alex, {
    nestId,
    name: "Feed",
    ...trackerFields,
  });
  const link = await createGuestLink(alex, nestId, [tracker.id]);
  const fetchEntries = () => fetchHistory(alex, nestId);
  return { alex, tracker, link, fetchEntries };
}

test("acceptance 9: an expired guest link says so and blocks logging", async ({
  page,
}) => {
  const { link, fetchEntries } = await createVisit();
  const inactiveHeading = page.getByRole("heading", {
    name: "This link is no longer active",
  });
  await page.goto(link.url);
  await page.getByRole("link", { name: /Feed/ }).click();

  expireGuestLink(link);

  await page.getByRole("button", { name: "Save" }).click();
  await expect(inactiveHeading).toBeVisible();
  const response = await page.goto(link.url);
  expect(response?.status()).toBe(410);
  await expect(inactiveHeading).toBeVisible();
  expect(await fetchEntries()).toEqual([]);
});

for (const javaScriptEnabled of [true, false]) {
  test.describe(`with javaScriptEnabled=${javaScriptEnabled}`, () => {
    test.use({ javaScriptEnabled });

    test("the guest page logs once, also after a reload", async ({ page }) => {
      const { link, fetchEntries } = await createVisit({
        kind: "number",
        unit: "g",
      });
      await page.goto(link.url);
      await page.getByRole("link", { name: /Feed/ }).click();
      await page.getByLabel("Amount").fill("2,5");

      await page.getByRole("button", { name: "Save" }).click();
      await expect(page.getByRole("status")).toHaveText(
        "Logged just now: Feed",
      );
      await page.reload();

      expect(await fetchEntries()).toMatchObject([
        { valueNumber: 2.5, authorName: "Maria" },
      ]);
    });
  });
}

test("the guest page keeps the input while offline", async ({
  page,
  context,
}) => {
  const { link, fetchEntries } = await createVisit();
  await page.goto(link.url);
  await page.getByRole("link", { name: /Feed/ }).click();
  await page.getByLabel("Note").fill("Ate half");

  await context.setOffline(true);
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByRole("alert")).toContainText("Tended didn’t answer");
  await context.setOffline(false);
  await page.getByRole("button", { name: "Save" }).click();

  await expect(page.getByRole("status")).toHaveText("Logged just now: Feed");
  expect(await fetchEntries()).toMatchObject([{ note: "Ate half" }]);
});

test("the guest page warns of an entry made while its form was open", async ({
  page,
}) => {
  const { alex, tracker, link, fetchEntries } = await createVisit({
    minIntervalMinutes: 360,
  });
  await page.goto(link.url);
  await page.getByRole("link", { name: /Feed/ }).click();
  await createEntry(alex, { trackerId: tracker.id });

  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByText("Alex logged this just now")).toBeVisible();
  await page.getByRole("button", { name: "Log anyway" }).click();

  await expect(page.getByRole("status")).toHaveText("Logged just now: Feed");
  expect(await fetchEntries()).toHaveLength(2);
});

test("the guest page refreshes when the guest returns to it", async ({
  page,
}) => {
  const { alex, tracker, link } = await createVisit();
  await page.goto(link.url);
  await createEntry(alex, { trackerId: tracker.id });

  await page.evaluate(() =>
    document.dispatchEvent(new Event("visibilitychange")),
  );

  await expect(page.getByRole("link", { name: /Feed/ })).toContainText(
    "just now",
  );
});

test("the guest page requests nothing from another origin", async ({
  page,
}) => {
  const { link } = await createVisit();
  const origins = new Set<string>();
  page.on("request", (request) => origins.add(new URL(request.url()).origin));

  await page.goto(link.url);

  expect([...origins]).toEqual([new URL(link.url).origin]);
});
