import path from "node:path";

import { expect, type Page } from "@playwright/test";

import { setDeviceLanguages } from "./device";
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

const VARIANTS = [STANDARD_SCREEN, SMALL_SCREEN]
  .flatMap((screen) =>
    (["light", "dark"] as const).map((colorScheme) => ({
      screen,
      colorScheme,
      suffix: `${screen.viewport.width}.${colorScheme}`,
    })),
  )
  .filter(({ suffix }) =>
    suffix.includes(process.env.SCREENSHOT_VARIANT ?? ""),
  );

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
 * Saves the current screen in each size and color scheme, and then restores the page.
 * The language changes only for the capture, so that tests find elements by their English text.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  await setDeviceLanguages(page, [SCREENSHOT_LANGUAGE]);
  for (const { screen, colorScheme, suffix } of VARIANTS) {
    await emulateScreen(page, screen);
    await page.emulateMedia({ colorScheme });
    await saveStableScreenshot(
      page,
      path.join(OUTPUT_DIRECTORY, `${name}.${suffix}.png`),
    );
  }
  await page.emulateMedia({ colorScheme: "light" });
  await emulateScreen(page, STANDARD_SCREEN);
  await setDeviceLanguages(page, ["en-US"]);
}

/** Saves the full height of a page that the server renders, in each size and color scheme. */
export async function captureWebPage(page: Page, name: string): Promise<void> {
  await page.evaluate(() => document.fonts.ready);
  for (const { screen, colorScheme, suffix } of VARIANTS) {
    await page.setViewportSize(screen.viewport);
    await page.emulateMedia({ colorScheme });
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${name}.${suffix}.png`),
      fullPage: true,
    });
  }
}

/** Waits for `text` before the capture. */
export async function captureWithText(
  page: Page,
  text: string | RegExp,
  name: string,
): Promise<void> {
  await expect(
    page.getByText(text).filter({ visible: true }).first(),
  ).toBeVisible();
  await captureScreen(page, name);
}
