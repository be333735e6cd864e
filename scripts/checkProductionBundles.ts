// Exports the production iOS and Android bundles, prints their sizes, and fails if one holds
// a file of dev/ or a test helper. Arguments are passed on to `expo export`.
import { execFileSync } from "node:child_process";
import { readFileSync, statSync } from "node:fs";
import path from "node:path";

import { ROOT_DIRECTORY } from "./paths";

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, "dist", "production");
const PLATFORMS = ["ios", "android"] as const;
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|client\/testing)\//;

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
}

function readOutputJson<Content>(file: string): Content {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, file), "utf8"));
}

execFileSync(
  "expo",
  [
    "export",
    "--source-maps",
    "--output-dir",
    OUTPUT_DIRECTORY,
    ...process.argv.slice(2),
  ],
  {
    cwd: ROOT_DIRECTORY,
    env: { EXPO_PUBLIC_API_URL: "https://tended.example.com", ...process.env },
    stdio: "inherit",
  },
);

const { fileMetadata } = readOutputJson<ExportMetadata>("metadata.json");
for (const platform of PLATFORMS) {
  const { bundle } = fileMetadata[platform];
  const sizeMb = statSync(path.join(OUTPUT_DIRECTORY, bundle)).size / 1e6;
  console.log(
    `${platform}: ${path.basename(bundle)} has ${sizeMb.toFixed(2)} MB`,
  );

  const { sources } = readOutputJson<{ sources: string[] }>(`${bundle}.map`);
  for (const source of sources) {
    if (DEVELOPMENT_SOURCE_PATTERN.test(source)) {
      console.error(`${platform}: the production bundle contains ${source}`);
      process.exitCode = 1;
    }
  }
}
