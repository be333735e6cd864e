import path from "node:path";

import type { Page } from "@playwright/test";

import { emulateScreen, SMALL_SCREEN, STANDARD_SCREEN } from "./phoneScreens";
import { ROOT_DIRECTORY } from "../../scripts/paths";

export const SCREENSHOT_LANGUAGE = process.env.SCREENSHOT_LANGUAGE ?? "en";
const OUTPUT_DIRECTORY = path.join(
  ROOT_DIRECTORY,
  "screenshots",
  SCREENSHOT_LANGUAGE,
);
// A skeleton or spinner never stops moving, so the number of attempts is bounded.
const MAX_ATTEMPT_COUNT = 6;
const ATTEMPT_INTERVAL_MS = 120;

function changeLanguage(page: Page, language: string): Promise<void> {
  return page.evaluate(async (code) => {
    await testControls.changeLanguage(code);
  }, language);
}

/** Overwrites the file until two consecutive screenshots are equal. */
async function saveStableScreenshot(
  page: Page,
  filePath: string,
): Promise<void> {
  let previousImage: Buffer | undefined;
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt += 1) {
    await page.waitForTimeout(ATTEMPT_INTERVAL_MS);
    const image = await page.screenshot({ path: filePath });
    if (previousImage?.equals(image)) return;
    previousImage = image;
  }
}

/**
 * Saves the current screen in both color schemes and both sizes, and then restores the page.
 * The language changes only for the capture, so that tests find elements by their English text.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  await changeLanguage(page, SCREENSHOT_LANGUAGE);
  for (const screen of [STANDARD_SCREEN, SMALL_SCREEN]) {
    await emulateScreen(page, screen);
    for (const colorScheme of ["light", "dark"] as const) {
      await page.emulateMedia({ colorScheme });
      const fileName = `${name}.${screen.viewport.width}.${colorScheme}.png`;
      await saveStableScreenshot(page, path.join(OUTPUT_DIRECTORY, fileName));
    }
  }
  await page.emulateMedia({ colorScheme: "light" });
  await emulateScreen(page, STANDARD_SCREEN);
  await changeLanguage(page, "en");
}

/** Saves the full height of a page that the server renders, in both color schemes and sizes. */
export async function captureWebPage(page: Page, name: string): Promise<void> {
  await page.evaluate(() => document.fonts.ready);
  for (const { viewport } of [STANDARD_SCREEN, SMALL_SCREEN]) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ["light", "dark"] as const) {
      await page.emulateMedia({ colorScheme });
      const fileName = `${name}.${viewport.width}.${colorScheme}.png`;
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, fileName),
        fullPage: true,
      });
    }
  }
}
