import type { Page } from "@playwright/test";

import { MINUTE_MS } from "@/lib/time/durations";

/** Opens Quick Log and presses the log button of the tracker titled `title`. */
export async function pressInQuickLog(
  page: Page,
  title: string,
): Promise<void> {
  await page.getByRole("button", { name: "Quick log" }).click();
  await page
    .getByRole("dialog")
    .getByRole("button", { name: `Log ${title}`, exact: true })
    .click();
}

export function getPastTimestamp(minutesAgo: number): string {
  return new Date(Date.now() - minutesAgo * MINUTE_MS).toISOString();
}
