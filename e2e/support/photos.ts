import { expect, type Locator, type Page } from "@playwright/test";

import { pressInQuickLog } from "./logging";

export async function openEntryForm(page: Page, title: string): Promise<void> {
  await pressInQuickLog(page, `${title} with details`);
}

/** Takes a picture in the open camera. The stand-in's is 3000 × 4000 pixels. */
export async function takePicture(
  page: Page,
  facing: "back" | "front" = "back",
): Promise<void> {
  const camera = page.getByRole("dialog", { name: "Camera" });
  if (facing === "front")
    await camera.getByRole("button", { name: "Switch camera" }).click();
  await camera.getByRole("button", { name: "Take photo" }).click();
  await expect(camera).toBeHidden();
}

export async function addCameraPhoto(
  page: Page,
  facing?: "back" | "front",
): Promise<void> {
  await page.getByRole("button", { name: "Camera", exact: true }).click();
  await takePicture(page, facing);
}

/** Waits until the last image inside `container` has been decoded with this width in pixels. */
export async function expectImageWidth(
  container: Locator,
  width: number,
): Promise<void> {
  await expect(container.locator("img").last()).toHaveJSProperty(
    "naturalWidth",
    width,
  );
}
