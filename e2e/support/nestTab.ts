import type { Page } from "@playwright/test";

/** Opens the screen behind one of the Nest tab's buttons, such as "Members". */
export async function openFromNestTab(page: Page, name: string): Promise<void> {
  await page.getByRole("tab", { name: "Nest" }).click();
  await page.getByRole("button", { name: new RegExp(`^${name}`) }).click();
}
