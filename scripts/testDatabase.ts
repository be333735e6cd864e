import { randomBytes } from "node:crypto";

/** The address of a database with a new random name, on the server of TEST_DATABASE_URL. */
export function createTestDatabaseUrl(purpose: string): string {
  const url = new URL(process.env.TEST_DATABASE_URL ?? "postgresql:///");
  url.pathname = `/tended_${purpose}_${randomBytes(6).toString("hex")}`;
  return url.href;
}
