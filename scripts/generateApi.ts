// Writes the server's OpenAPI document and the app's files that derive from it.
// With --check it writes nothing and fails if a committed file differs.
import { execFileSync } from "node:child_process";
import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { parseArgs } from "node:util";

import openapiTS, { astToString } from "openapi-typescript";
import { format } from "prettier";

import { getServerExecutable, ROOT_DIRECTORY, SERVER_DIRECTORY } from "./paths";

const HEADER =
  "// Generated from server/openapi.json by `npm run generate:api`. Do not edit.\n\n";

function exportOpenApiDocument(): string {
  return execFileSync(
    getServerExecutable("flask"),
    ["--app", "dev.app", "dev", "export-openapi"],
    { cwd: SERVER_DIRECTORY, encoding: "utf8" },
  );
}

async function generateSchemaTypes(document: string): Promise<string> {
  const nodes = await openapiTS(document, { defaultNonNullable: false });
  return HEADER + astToString(nodes);
}

function generateLimits(document: string): Promise<string> {
  const limits = JSON.stringify(JSON.parse(document)["x-limits"], null, 2);
  return format(`${HEADER}export const LIMITS = ${limits} as const;`, {
    parser: "typescript",
  });
}

async function main(): Promise<void> {
  const { values } = parseArgs({ options: { check: { type: "boolean" } } });
  const document = exportOpenApiDocument();
  const contentByFile = {
    "server/openapi.json": document,
    "client/api/schema.d.ts": await generateSchemaTypes(document),
    "client/constants/limits.ts": await generateLimits(document),
  };

  for (const [file, content] of Object.entries(contentByFile)) {
    const filePath = path.join(ROOT_DIRECTORY, file);
    if (!values.check) {
      writeFileSync(filePath, content);
    } else if (readFileSync(filePath, "utf8") !== content) {
      console.error(`${file} is out of date: run "npm run generate:api"`);
      process.exitCode = 1;
    }
  }
}

void main();
