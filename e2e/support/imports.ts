import type { Page } from "@playwright/test";

import { chooseFile } from "./files";

export async function chooseCsv(
  page: Page,
  content: Buffer | string,
  name = "history.csv",
): Promise<void> {
  const button = page.getByRole("button", { name: "Choose a file" });
  await chooseFile(button, name, content);
}

export async function continueToReview(page: Page): Promise<void> {
  await page.getByRole("button", { name: "Continue" }).click();
}

export async function confirmImport(page: Page): Promise<void> {
  await page.getByRole("button", { name: /^Import \d/ }).click();
}
