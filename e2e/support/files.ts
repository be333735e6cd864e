import type { Locator } from "@playwright/test";

/** Presses `button` and answers the file chooser that it opens. */
export async function chooseFile(
  button: Locator,
  name: string,
  content: Buffer | string,
): Promise<void> {
  const [chooser] = await Promise.all([
    button.page().waitForEvent("filechooser"),
    button.click(),
  ]);
  await chooser.setFiles({ name, mimeType: "", buffer: Buffer.from(content) });
}
