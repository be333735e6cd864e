// Parses every Swift file, then compiles the Foundation-only ones and tests them against
// the real server. Needs the Swift compiler on PATH (see docs/widgets-and-watch.md).
import { execFileSync } from "node:child_process";
import path from "node:path";

import { globSync } from "tinyglobby";

import { ROOT_DIRECTORY } from "./paths";
import { startBackend } from "../e2e/harness/backend";

const SERVER_LOG_PATH = path.join(ROOT_DIRECTORY, ".build", "server.log");
const OPTIONS = { cwd: ROOT_DIRECTORY, stdio: "inherit" } as const;

async function runSwiftTests(): Promise<void> {
  const files = globSync("{targets,modules}/**/*.swift", {
    cwd: ROOT_DIRECTORY,
  });
  execFileSync("swiftc", ["-frontend", "-parse", ...files], OPTIONS);
  console.log(`Parsed ${files.length} Swift files`);

  const { apiUrl, stopBackend } = await startBackend(SERVER_LOG_PATH);
  try {
    execFileSync("swift", ["test", ...process.argv.slice(2)], {
      ...OPTIONS,
      env: { ...process.env, TENDED_API_URL: apiUrl },
    });
  } finally {
    await stopBackend();
  }
}

void runSwiftTests();
