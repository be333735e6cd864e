import { readFile } from "node:fs/promises";

import type { Page } from "@playwright/test";

import { openTab, pressButton } from "./controls";

export async function openReports(page: Page): Promise<void> {
  await openTab(page, "Insights");
  await pressButton(page, "Reports");
}

/** Returns the content of the shared file. The preview shares a PDF as its HTML source. */
export async function exportReport(
  page: Page,
  format: "CSV" | "PDF",
): Promise<string> {
  const download = page.waitForEvent("download");
  await pressButton(page, `Share ${format}`);
  return readFile(await (await download).path(), "utf8");
}
