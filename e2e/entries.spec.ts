import type { Page } from "@playwright/test";

import { goOffline, goOnline } from "./support/device";
import {
  createEntries,
  createEntry,
  getPastTimestamp,
} from "./support/entries";
import {
  addMember,
  createOwner,
  createSubject,
  createTracker,
} from "./support/nests";
import { expect, test } from "./support/test";

const MINUTES_PER_DAY = 24 * 60;

async function editBottle(page: Page, value: string): Promise<void> {
  await page.getByRole("button", { name: "Edit entry" }).click();
  await page.getByRole("textbox", { name: "Bottle, ml" }).fill(value);
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByText("Changes saved")).toBeVisible();
}

test("the later of two conflicting edits wins, and the other editor is told", async ({
  openDevice,
}) => {
  const { owner: alex, nestId } = await createOwner();
  const tracker = await createTracker(alex, {
    nestId,
    name: "Bottle",
    kind: "number",
    unit: "ml",
  });
  const sam = await addMember(alex, nestId, "Sam");
  await createEntry(sam, { trackerId: tracker.id, valueNumber: 100 });
  const samPage = await openDevice({ user: sam });
  const alexPage = await openDevice({ user: alex });
  for (const page of [samPage, alexPage])
    await page.getByRole("button", { name: /^Bottle, 100 ml/ }).click();

  await goOffline(samPage);
  await editBottle(samPage, "110");
  await editBottle(alexPage, "120");
  await expect(alexPage.getByText("waiting to sync")).toHaveCount(0);
  await goOnline(samPage);

  await expect(samPage.getByText("Your edit was replaced")).toBeVisible();
  await samPage.getByRole("button", { name: "OK" }).click();
  await expect(
    samPage.getByText("120 ml", { exact: true }).filter({ visible: true }),
  ).toBeVisible();
});

test("search ignores case and accents, and reaches beyond the cache", async ({
  openDevice,
}) => {
  const { owner: alex, nestId } = await createOwner();
  const subject = await createSubject(alex, {
    nestId,
    type: "pet",
    name: "Biscuit",
  });
  const { id: trackerId } = await createTracker(alex, {
    nestId,
    name: "Walk",
    subjectId: subject.id,
  });
  await createEntry(alex, {
    trackerId,
    note: "Stopped at the café",
    occurredAt: getPastTimestamp(90),
  });
  await createEntry(alex, {
    trackerId,
    note: "Rain",
    occurredAt: getPastTimestamp(100 * MINUTES_PER_DAY),
  });
  await createEntry(alex, {
    trackerId,
    note: "New Café",
    occurredAt: getPastTimestamp(200 * MINUTES_PER_DAY),
  });
  const page = await openDevice({ user: alex });

  await page.getByRole("button", { name: "Search" }).click();
  await page.getByRole("searchbox").fill("biscuit CAFE");

  await expect(
    page.getByRole("button", { name: /^Walk · Biscuit, Alex/ }),
  ).toHaveText([/Stopped at the café/, /New Café/]);
});

test("the feed pages through entries that share one time, each once", async ({
  openDevice,
}) => {
  const { owner: alex, nestId } = await createOwner();
  const { id: trackerId } = await createTracker(alex, {
    nestId,
    name: "Weigh",
    kind: "number",
  });
  const occurredAt = getPastTimestamp(200 * MINUTES_PER_DAY);
  await createEntries(
    alex,
    Array.from({ length: 102 }, (_, index) => ({
      trackerId,
      occurredAt,
      valueNumber: index + 1,
    })),
  );
  const page = await openDevice({ user: alex });
  const rows = page.getByRole("button", { name: /^Weigh, \d+, Alex/ });
  const labels = new Set();

  await rows.first().hover();
  await expect(async () => {
    for (const text of await rows.allTextContents()) labels.add(text);
    await page.mouse.wheel(0, 600);
    expect(labels.size).toBe(102);
  }).toPass({ intervals: [250], timeout: 30_000 });
});
