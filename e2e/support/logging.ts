import type { Locator, Page } from "@playwright/test";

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

/** The texts of `rows` from top to bottom. FlashList recycles its rows, so the DOM order can differ. */
export function readRowTexts(rows: Locator): Promise<string[]> {
  return rows.evaluateAll((elements) =>
    elements
      .sort(
        (first, second) =>
          first.getBoundingClientRect().top -
          second.getBoundingClientRect().top,
      )
      .map((element) => element.textContent ?? ""),
  );
}
