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

/** A carousel turns on velocity, so the events carry timestamps that do not depend on the machine's load. */
export async function swipeLeft(page: Page): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const startSeconds = Date.now() / 1000;
  const eventTypes = [
    "mousePressed",
    ...Array<"mouseMoved">(10).fill("mouseMoved"),
    "mouseReleased",
  ] as const;
  for (const [index, type] of eventTypes.entries()) {
    await session.send("Input.dispatchMouseEvent", {
      type,
      x: 340 - index * 28,
      y: 420,
      button: "left",
      clickCount: 1,
      timestamp: startSeconds + index * 0.016,
    });
  }
}
