import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";

import type { Routine } from "@/api/types";

import type { TestUser } from "./users";

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole("button", { name, exact: true }).click();
}

export function createRoutine(
  user: TestUser,
  fields: Pick<Routine, "nestId" | "name" | "trackerIds">,
): Promise<Routine> {
  return user.api.post("/routines", { body: { id: randomUUID(), ...fields } });
}

export async function submitNewNest(page: Page, name: string): Promise<void> {
  await pressButton(page, /switch nest$/);
  await pressButton(page, "Create a nest");
  await page.getByRole("textbox", { name: "Nest name" }).fill(name);
  await pressButton(page, "Create nest");
}

export async function switchNest(page: Page, name: string): Promise<void> {
  await pressButton(page, /switch nest$/);
  await page.getByRole("dialog").getByText(name, { exact: true }).click();
}
