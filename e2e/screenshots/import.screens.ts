import type { Page } from "@playwright/test";

import { LIMITS } from "@/constants/limits";

import { captureScreen } from "../support/captureScreen";
import { openFromNestTab, openTab } from "../support/controls";
import { goOffline, goOnline } from "../support/device";
import { chooseCsv, confirmImport, continueToReview } from "../support/imports";
import { addMember, createOwner } from "../support/nests";
import { delayRequests } from "../support/requests";
import { expect, test } from "../support/test";

const IMPORT_URL = /\/imports\/[^/]+$/;
const SPREADSHEET = [
  "Our family log",
  "Date,Activity,Subject,Amount,Unit,Notes,Caregiver,Weather",
  "03/04/2024 07:10,Walk,Biscuit,,,Met the neighbor’s dog,Sam,Rain",
  "03/04/2024 08:00,Bottle,Ivy,120,ml,,Alex,Rain",
  "04/04/2024 12:30,Bottle,Ivy,90,ml,Took it slowly,Noor,Sun",
  "05/04/2024 18:00,Water,Fern,,,,Sam,Sun",
  "last Tuesday,Walk,Biscuit,,,,Sam,",
  "06/04/2024 08:00,Bottle,Ivy,110.1255,ml,,Alex,",
].join("\n");

/** Makes the server's answers about the import show `fields`. */
async function overrideImport(page: Page, fields: object): Promise<void> {
  await page.route(IMPORT_URL, async (route) => {
    const response = await route.fetch();
    await route.fulfill({
      response,
      json: { ...(await response.json()), ...fields },
    });
  });
}

test("import steps", async ({ openDevice }) => {
  const page = await openDevice({ user: (await createOwner()).owner });
  await openFromNestTab(page, "Import history");
  await expect(page.getByText("Bring your history along")).toBeVisible();
  await captureScreen(page, "import-file");

  const resumeUpload = await delayRequests(page, "**/nests/*/imports");
  await chooseCsv(page, SPREADSHEET, "Family log 2024.csv");
  await expect(page.getByText(/^(Sending|Reading) Family/)).toBeVisible();
  await captureScreen(page, "import-sending");
  resumeUpload();
  await expect(
    page.getByText("Choose how the dates are written"),
  ).toBeVisible();
  await captureScreen(page, "import-columns-ambiguous");
  await page.getByRole("radio", { name: /^Day, month, year/ }).click();
  await page.getByRole("button", { name: /^Row 2/ }).click();
  await captureScreen(page, "import-header-row");
  await page.getByRole("button", { name: "Close" }).click();
  await page.getByRole("button", { name: /^Weather/ }).click();
  await captureScreen(page, "import-column-role");
  await page.getByRole("radio", { name: /^Leave out/ }).click();
  await expect(page.getByRole("button", { name: "Continue" })).toBeEnabled();
  await captureScreen(page, "import-columns");

  await continueToReview(page);
  await captureScreen(page, "import-review");
  await page.getByRole("button", { name: "See why" }).click();
  await captureScreen(page, "import-problems");
  await page.getByRole("button", { name: "Close" }).click();

  await overrideImport(page, { state: "running", writtenCount: 3 });
  await confirmImport(page);
  await expect(page.getByText("3 of 4")).toBeVisible();
  await captureScreen(page, "import-running");
  await overrideImport(page, { state: "failed" });
  await expect(page.getByText("The import didn’t finish")).toBeVisible();
  await captureScreen(page, "import-failed");

  await page.unroute(IMPORT_URL);
  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("button", { name: /^Family log/ }).click();
  await expect(page.getByText("4 entries imported")).toBeVisible();
  await captureScreen(page, "import-result");
  await page.getByRole("button", { name: "Undo this import" }).click();
  await captureScreen(page, "import-undo");
  await page.getByRole("button", { name: "Undo import" }).click();
  await expect(page.getByText("Import undone")).toBeVisible();
  await captureScreen(page, "import-undone");
  await page.getByRole("button", { name: "Import a file" }).click();
  await expect(page.getByText("Earlier imports")).toBeVisible();
  await captureScreen(page, "import-past");
});

test("import refusals and questions", async ({ openDevice }) => {
  const page = await openDevice({ user: (await createOwner()).owner });
  await openTab(page, "Nest");
  await goOffline(page);
  await openFromNestTab(page, "Import history");
  await chooseCsv(page, SPREADSHEET);
  await expect(page.getByRole("alert")).toBeVisible();
  await captureScreen(page, "import-offline");

  await goOnline(page);
  await page.getByRole("button", { name: "Try again" }).click();
  await chooseCsv(page, Buffer.alloc(LIMITS.importMaxBytes + 1));
  await expect(page.getByText(/too large/)).toBeVisible();
  await captureScreen(page, "import-too-large");

  await chooseCsv(page, "Day;Steps\n2024-03-01;1.500\n2024-03-02;2.250");
  await expect(page.getByText("Choose how the numbers")).toBeVisible();
  await captureScreen(page, "import-numbers");

  await page.getByRole("button", { name: "Back" }).click();
  await chooseCsv(page, "Date,Tracker\n2024-03-01,\n2999-03-02,Walk");
  await continueToReview(page);
  await captureScreen(page, "import-nothing");
});

test("import after a transfer of ownership", async ({ openDevice }) => {
  const { owner: alex, nestId } = await createOwner();
  const sam = await addMember(alex, nestId, "Sam");
  const page = await openDevice({ user: alex });
  await openFromNestTab(page, "Import history");
  await alex.api.post("/nests/{nestId}/transfer", {
    path: { nestId },
    body: { userId: sam.session.user.id },
  });
  await expect(page.getByText(/Only the nest’s owner/)).toBeVisible();
  await captureScreen(page, "import-not-owner");
});
