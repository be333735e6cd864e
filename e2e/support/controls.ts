import type { Page } from "@playwright/test";

/** Presses the last button named exactly `name`, which is the topmost one while a sheet is open. */
export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole("button", { name, exact: true }).last().click();
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole("tab", { name }).click();
}

/** Opens the screen behind one of the Nest tab's buttons, such as "Members". */
export async function openFromNestTab(page: Page, name: string): Promise<void> {
  await openTab(page, "Nest");
  await pressButton(page, new RegExp(`^${name}`));
}

export async function swipeLeft(page: Page): Promise<void> {
  await page.mouse.move(340, 420);
  await page.mouse.down();
  await page.mouse.move(30, 420, { steps: 10 });
  await page.mouse.up();
}
