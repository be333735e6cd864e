import type { Page } from "@playwright/test";

import { waitForSignInMail } from "./mail";

/** Asks for a sign-in mail on the Welcome screen, and returns it once it is delivered. */
export async function requestSignInMail(
  page: Page,
  address: string,
): ReturnType<typeof waitForSignInMail> {
  await page.getByRole("textbox", { name: "E-mail address" }).fill(address);
  await page.getByRole("button", { name: "E-mail me a sign-in link" }).click();
  return waitForSignInMail(address);
}

export async function submitSignInCode(
  page: Page,
  code: string,
): Promise<void> {
  await page.getByRole("textbox", { name: "Sign-in code" }).fill(code);
  await page.getByRole("button", { name: "Sign in", exact: true }).click();
}

export async function submitDisplayName(
  page: Page,
  name: string,
): Promise<void> {
  await page.getByRole("textbox", { name: "Your name" }).fill(name);
  await page.getByRole("button", { name: "Continue" }).click();
}
