import { readFile } from "node:fs/promises";

import type { Page } from "@playwright/test";

import { chooseCsv, confirmImport, continueToReview } from "./support/imports";
import { getPastTimestamp } from "./support/logging";
import {
  createEntry,
  createNest,
  createSubject,
  createTracker,
} from "./support/nests";
import { openFromNestTab } from "./support/nestTab";
import { expect, test } from "./support/test";
import { createUser } from "./support/users";

const SPREADSHEET = [
  "Ivy’s bottles",
  "Datum;Tracker;Wert;Wer",
  "03.04.2024 08:00;Flasche;120,5;Oma",
  "04.04.2024 08:00;Flasche;90;Oma",
  "gestern;Flasche;60;Oma",
].join("\r\n");

async function createOwner(name: string) {
  const owner = await createUser(name);
  return { owner, nestId: (await createNest(owner)).id };
}

async function reviewSpreadsheet(page: Page): Promise<void> {
  await openFromNestTab(page, "Import history");
  await chooseCsv(page, SPREADSHEET);
  await page.getByRole("radio", { name: /^Day, month, year/ }).click();
  await continueToReview(page);
}

async function exportCsv(page: Page): Promise<string> {
  await page.getByRole("tab", { name: "Insights" }).click();
  await page.getByRole("button", { name: "Reports" }).click();
  const download = page.waitForEvent("download");
  await page.getByRole("button", { name: "Share CSV" }).click();
  return readFile(await (await download).path(), "utf8");
}

test("imports a spreadsheet once, and undoes the import later", async ({
  openDevice,
}) => {
  const { owner } = await createOwner("Alex");
  const page = await openDevice({ user: owner });
  const importedRow = page.getByRole("button", {
    name: /^Flasche, 120.5, Oma/,
  });

  await reviewSpreadsheet(page);
  await expect(page.getByText("1 row can’t be read")).toBeVisible();
  await confirmImport(page);
  await expect(page.getByText("2 entries imported")).toBeVisible();
  await page.getByRole("button", { name: "Done" }).click();
  await page.getByRole("tab", { name: "Home" }).click();
  await expect(importedRow).toBeVisible();

  await reviewSpreadsheet(page);
  await expect(page.getByText("Nothing to add")).toBeVisible();

  await page.goto("/");
  await openFromNestTab(page, "Import history");
  await page.getByRole("button", { name: /^history.csv/ }).click();
  await page.getByRole("button", { name: "Undo this import" }).click();
  await page.getByRole("button", { name: "Undo import" }).click();
  await page.getByRole("button", { name: "Done" }).click();
  await page.getByRole("tab", { name: "Home" }).click();
  await expect(page.getByText("No activity yet")).toBeVisible();
});

test("an export that is imported into a new nest exports as the same CSV", async ({
  openDevice,
}) => {
  const { owner: alex, nestId } = await createOwner("Alex");
  const { id: subjectId } = await createSubject(alex, {
    nestId,
    type: "person",
    name: "Ivy",
  });
  const samples = [
    [{ name: "Gießen 🌱" }, { note: 'a comma, a "quote"\nand a newline' }],
    [
      { name: "Bottle", subjectId, kind: "number", unit: "ml" },
      { valueNumber: -5.25, note: "=1+1" },
    ],
    [{ name: "Vitamin D", subjectId, kind: "yesno" }, { valueBool: false }],
    [{ name: "Mood", kind: "text" }, { valueText: "+calm" }],
  ] as const;
  for (const [index, [tracker, content]] of samples.entries()) {
    const { id: trackerId } = await createTracker(alex, { nestId, ...tracker });
    await createEntry(alex, {
      trackerId,
      occurredAt: getPastTimestamp(100 * (index + 1)),
      ...content,
    });
  }
  const original = await exportCsv(await openDevice({ user: alex }));

  const page = await openDevice({ user: (await createOwner("Sam")).owner });
  await openFromNestTab(page, "Import history");
  await chooseCsv(page, original);
  await continueToReview(page);
  await confirmImport(page);
  await expect(page.getByText("4 entries imported")).toBeVisible();
  await page.getByRole("button", { name: "Done" }).click();

  expect(await exportCsv(page)).toBe(original);
});
