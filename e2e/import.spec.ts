import type { Page } from "@playwright/test";

import { openFromNestTab, openTab } from "./support/controls";
import { createEntry, getPastTimestamp } from "./support/entries";
import { chooseCsv, confirmImport, continueToReview } from "./support/imports";
import { createOwner, createSubject, createTracker } from "./support/nests";
import { exportReport, openReports } from "./support/reports";
import { expect, test } from "./support/test";

const SPREADSHEET = [
  "Ivy’s bottles",
  "Datum;Tracker;Wert;Wer",
  "03.04.2024 08:00;Flasche;120,5;Oma",
  "04.04.2024 08:00;Flasche;90;Oma",
  "gestern;Flasche;60;Oma",
].join("\r\n");

async function reviewSpreadsheet(page: Page): Promise<void> {
  await openFromNestTab(page, "Import history");
  await chooseCsv(page, SPREADSHEET);
  await page.getByRole("radio", { name: /^Day, month, year/ }).click();
  await continueToReview(page);
}

async function exportCsv(page: Page): Promise<string> {
  await openReports(page);
  return exportReport(page, "CSV");
}

test("imports a spreadsheet once, and undoes the import later", async ({
  openDevice,
}) => {
  const { owner } = await createOwner();
  const page = await openDevice({ user: owner });
  const importedRow = page.getByRole("button", {
    name: /^Flasche, 120.5, Oma/,
  });

  await reviewSpreadsheet(page);
  await expect(page.getByText("1 row can’t be read")).toBeVisible();
  await confirmImport(page);
  await expect(page.getByText("2 entries imported")).toBeVisible();
  await page.getByRole("button", { name: "Done" }).click();
  await openTab(page, "Home");
  await expect(importedRow).toBeVisible();

  await reviewSpreadsheet(page);
  await expect(page.getByText("Nothing to add")).toBeVisible();

  await page.goto("/");
  await openFromNestTab(page, "Import history");
  await page.getByRole("button", { name: /^history.csv/ }).click();
  await page.getByRole("button", { name: "Undo this import" }).click();
  await page.getByRole("button", { name: "Undo import" }).click();
  await page.getByRole("button", { name: "Done" }).click();
  await openTab(page, "Home");
  await expect(page.getByText("No activity yet")).toBeVisible();
});

test("an export that is imported into a new nest exports as the same CSV", async ({
  openDevice,
}) => {
  const { owner: alex, nestId } = await createOwner();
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

  const page = await openDevice({ user: (await createOwner()).owner });
  await openFromNestTab(page, "Import history");
  await chooseCsv(page, original);
  await continueToReview(page);
  await confirmImport(page);
  await expect(page.getByText("4 entries imported")).toBeVisible();
  await page.getByRole("button", { name: "Done" }).click();

  expect(await exportCsv(page)).toBe(original);
});
