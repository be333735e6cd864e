import type { Page } from "@playwright/test";

/** Delays the matching requests until the returned function is called. */
export async function delayRequests(
  page: Page,
  pattern: string,
): Promise<() => void> {
  let resume = () => {};
  const resumed = new Promise<void>((resolve) => (resume = resolve));
  await page.route(pattern, (route) => resumed.then(() => route.fallback()));
  return resume;
}
