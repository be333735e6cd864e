import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { expect } from "@playwright/test";

import { getEnvironment } from "../harness/environment";

// The worker may still be starting when the first mail is queued.
const DELIVERY_TIMEOUT_MS = 30_000;

interface SignInMail {
  to: string;
  subject: string;
  text: string;
  link: string;
  code: string;
}

function listMails(address: string): SignInMail[] {
  const { mailDirectory } = getEnvironment();
  return readdirSync(mailDirectory)
    .filter((name) => name.endsWith(".json"))
    .sort()
    .map((name): SignInMail =>
      JSON.parse(readFileSync(path.join(mailDirectory, name), "utf8")),
    )
    .filter(({ to }) => to === address);
}

/** Waits for the mail to `address` with the given index, in order of delivery. */
export async function waitForSignInMail(
  address: string,
  index = 0,
): Promise<SignInMail> {
  await expect(() =>
    expect(listMails(address).length).toBeGreaterThan(index),
  ).toPass({
    intervals: [100],
    timeout: DELIVERY_TIMEOUT_MS,
  });
  return listMails(address)[index]!;
}
