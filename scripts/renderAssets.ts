// Renders each SVG file in assets/ to the PNG file of the same name, at the size that the SVG declares.
import { readdir, readFile } from "node:fs/promises";
import path from "node:path";

import { chromium } from "@playwright/test";

import { findChromium } from "./findChromium";
import { ROOT_DIRECTORY } from "./paths";

const ASSETS_DIRECTORY = path.join(ROOT_DIRECTORY, "assets");

async function renderAssets(): Promise<void> {
  const browser = await chromium.launch({
    executablePath: findChromium(),
  });
  const page = await browser.newPage();
  const fileNames = await readdir(ASSETS_DIRECTORY);
  for (const fileName of fileNames.filter((name) => name.endsWith(".svg"))) {
    const svgPath = path.join(ASSETS_DIRECTORY, fileName);
    await page.setContent(await readFile(svgPath, "utf8"));
    await page.locator("svg").screenshot({
      path: svgPath.replace(/svg$/, "png"),
      omitBackground: true,
    });
  }
  await browser.close();
}

void renderAssets();
