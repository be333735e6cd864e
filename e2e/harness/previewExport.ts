import { execFile } from "node:child_process";
import { createHash } from "node:crypto";
import { existsSync, readFileSync, writeFileSync } from "node:fs";
import { availableParallelism } from "node:os";
import path from "node:path";
import { promisify } from "node:util";

import { globSync } from "tinyglobby";

import { DEV_DIRECTORY, ROOT_DIRECTORY } from "../../scripts/paths";

const OUTPUT_DIRECTORY = path.join(DEV_DIRECTORY, "dist");
const SOURCE_PATTERNS = [
  "{assets,client,dev}/**",
  "{app.json,package-lock.json}",
  "!dev/{dist,node_modules}/**",
  "!client/testing/**",
  "!**/*.test.*",
];

function hashSources(): string {
  const hash = createHash("sha256");
  for (const file of globSync(SOURCE_PATTERNS, {
    cwd: ROOT_DIRECTORY,
  }).sort()) {
    hash.update(file).update(readFileSync(path.join(ROOT_DIRECTORY, file)));
  }
  return hash.digest("hex");
}

/** Exports the dev entry for the web, unless the last export has the same sources. */
export async function exportPreview(): Promise<string> {
  const stampPath = path.join(OUTPUT_DIRECTORY, `${hashSources()}.stamp`);
  if (!existsSync(stampPath)) {
    await promisify(execFile)(
      path.join(ROOT_DIRECTORY, "node_modules", ".bin", "expo"),
      [
        "export",
        "--platform=web",
        "--no-minify",
        // The default would leave one of two cores idle.
        `--max-workers=${availableParallelism()}`,
      ],
      {
        cwd: DEV_DIRECTORY,
        env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
      },
    );
    writeFileSync(stampPath, "");
  }
  return OUTPUT_DIRECTORY;
}
