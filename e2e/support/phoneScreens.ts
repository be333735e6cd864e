import type { CDPSession, Page } from "@playwright/test";

export interface PhoneScreen {
  viewport: { width: number; height: number };
  insets: { top: number; bottom: number };
}

export const STANDARD_SCREEN: PhoneScreen = {
  viewport: { width: 390, height: 844 },
  insets: { top: 47, bottom: 34 },
};

export const SMALL_SCREEN: PhoneScreen = {
  viewport: { width: 320, height: 568 },
  insets: { top: 20, bottom: 0 },
};

// An override lasts only as long as the session that set it.
const cdpSessionByPage = new WeakMap<Page, CDPSession>();

/** Sets the viewport and the safe area that a phone's status bar and home bar leave. */
export async function emulateScreen(
  page: Page,
  { viewport, insets }: PhoneScreen,
): Promise<void> {
  const session =
    cdpSessionByPage.get(page) ?? (await page.context().newCDPSession(page));
  cdpSessionByPage.set(page, session);
  await session.send("Emulation.setSafeAreaInsetsOverride", { insets });
  await page.setViewportSize(viewport);
}
