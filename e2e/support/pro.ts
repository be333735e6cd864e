import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";

import type { Routine } from "@/api/types";

import { pressButton } from "./controls";
import type { TestUser } from "./users";

export function createRoutine(
  user: TestUser,
  fields: Pick<Routine, "nestId" | "name" | "trackerIds">,
): Promise<Routine> {
  return user.api.post("/routines", { body: { id: randomUUID(), ...fields } });
}

/** Waits for the tabs, since the header of a nest that is still loading is replaced with its sheet. */
async function openNestSwitcher(page: Page): Promise<void> {
  await page.getByRole("tablist").waitFor();
  await pressButton(page, /switch nest$/);
}

export async function submitNewNest(page: Page, name: string): Promise<void> {
  await openNestSwitcher(page);
  await pressButton(page, "Create a nest");
  await page.getByRole("textbox", { name: "Nest name" }).fill(name);
  await pressButton(page, "Create nest");
}

export async function switchNest(page: Page, name: string): Promise<void> {
  await openNestSwitcher(page);
  await page.getByRole("dialog").getByText(name, { exact: true }).click();
}
