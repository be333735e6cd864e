import { runSql } from "./support/database";
import { createEntry } from "./support/entries";
import { createOwner, createSubject, createTracker } from "./support/nests";
import { exportReport, openReports } from "./support/reports";
import { expect, test } from "./support/test";

/** The API refuses entries over a year old, so the fixed dates are set in the database. */
async function createEntryAt(author, occurredAt, fields) {
  const entry = await createEntry(author, fields);
  runSql(
    "UPDATE entries SET occurred_at = %s WHERE id = %s",
    occurredAt,
    entry.id,
  );
  return entry;
}

async function openMarchReport(openDevice) {
  const { owner: alex, nestId } = await createOwner();
  const { id: subjectId } = await createSubject(alex, {
    nestId,
    type: "person",
    name: "Ivy",
  });
  const { id: trackerId } = await createTracker(alex, {
    nestId,
    subjectId,
    name: "Bottle",
    kind: "number",
    unit: "ml",
  });
  await createEntryAt(alex, "2026-03-01T04:30Z", {
    trackerId,
    valueNumber: 28,
  });
  await createEntryAt(alex, "2026-03-01T05:00Z", {
    trackerId,
    valueNumber: 120,
    note: "<b>hi</b>",
  });
  await createEntryAt(alex, "2026-04-01T03:30Z", {
    trackerId,
    valueNumber: 90.5,
  });
  const { id: entryId } = await createEntryAt(alex, "2026-03-15T12:00Z", {
    trackerId,
    valueNumber: 15,
  });
  await alex.api.delete("/entries/{entryId}", { path: { entryId } });

  const page = await openDevice({ user: alex });
  await openReports(page);
  await page.getByRole("button", { name: /^From,/ }).click();
  await page.getByLabel("Date picker").fill("2026-03-01");
  await page.getByRole("button", { name: /^To,/ }).click();
  await page.getByLabel("Date picker").fill("2026-03-31");
  return page;
}

test("acceptance 11: the CSV for March has the six columns and no deleted entry", async ({
  openDevice,
}) => {
  const page = await openMarchReport(openDevice);

  const csv = await exportReport(page, "CSV");

  expect(csv.split("\r\n")).toEqual([
    "\uFEFFdate,tracker,subject,value,note,author",
    "2026-03-01T00:00:00-05:00,Bottle (ml),Ivy,120,<b>hi</b>,Alex",
    "2026-03-31T23:30:00-04:00,Bottle (ml),Ivy,90.5,,Alex",
    "",
  ]);
});

test("the PDF's document has the range, zone, summary and entries", async ({
  openDevice,
}) => {
  const page = await openMarchReport(openDevice);

  const html = await exportReport(page, "PDF");

  const preview = await page.context().newPage();
  await preview.setContent(html);
  await expect(
    preview.getByText("Activity from Mar 1, 2026 to Mar 31, 2026"),
  ).toBeVisible();
  await expect(preview.getByText("America/New York")).toBeVisible();
  await expect(
    preview.getByRole("row", { name: "Bottle · Ivy 2 Total 210.5 ml" }),
  ).toBeVisible();
  await expect(preview.getByRole("cell", { name: "<b>hi</b>" })).toBeVisible();
});
