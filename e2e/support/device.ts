import type { Page } from "@playwright/test";

import type { DevSettings } from "../../dev/devSettings";
import { getEnvironment } from "../harness/environment";

/** Blocks only the API, so that `page.reload()` still restarts the app, as on a phone. */
export async function goOffline(page: Page): Promise<void> {
  await page.route(`${getEnvironment().apiUrl}/**`, (route) =>
    route.abort("internetdisconnected"),
  );
}

export async function goOnline(page: Page): Promise<void> {
  await page.unroute(`${getEnvironment().apiUrl}/**`);
  await page.evaluate(() => dispatchEvent(new Event("online")));
}

/** Changes how the fakes respond, until the next reload. */
export function setDevSettings(
  page: Page,
  settings: Partial<DevSettings>,
): Promise<void> {
  return page.evaluate(
    (values) => testControls.setDevSettings(values),
    settings,
  );
}

/** The text that the app last shared or copied. */
export function readSharedText(page: Page): Promise<string> {
  return page.evaluate(() => navigator.clipboard.readText());
}

/** Changes the device's preferred languages while the app runs. */
export function setDeviceLanguages(
  page: Page,
  languageTags: string[],
): Promise<void> {
  return page.evaluate(async (value) => {
    Object.defineProperty(navigator, "languages", {
      value,
      configurable: true,
    });
    dispatchEvent(new Event("languagechange"));
    // The page is idle once React has rendered the new language.
    await new Promise((resolve) =>
      requestIdleCallback(resolve, { timeout: 2000 }),
    );
  }, languageTags);
}
