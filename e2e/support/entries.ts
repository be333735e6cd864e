import { randomUUID } from "node:crypto";

import type { Entry, NewEntry } from "@/api/types";
import { LIMITS } from "@/constants/limits";
import { MINUTE_MS } from "@/lib/time/durations";

import type { TestUser } from "./users";

type EntryFields = Pick<NewEntry, "trackerId"> & Partial<NewEntry>;

export function getPastTimestamp(minutesAgo: number): string {
  return new Date(Date.now() - minutesAgo * MINUTE_MS).toISOString();
}

/** Sends the entries in batches, and throws if the server rejects one. */
export async function createEntries(
  author: TestUser,
  fieldSets: EntryFields[],
): Promise<Entry[]> {
  const now = new Date().toISOString();
  const unsentEntries = fieldSets.map((fields) => ({
    id: randomUUID(),
    occurredAt: now,
    loggedAt: now,
    ...fields,
  }));
  const entries: Entry[] = [];
  while (unsentEntries.length > 0) {
    const { results } = await author.api.post("/entries", {
      body: { entries: unsentEntries.splice(0, LIMITS.entryBatchMaxSize) },
    });
    for (const result of results) {
      if (result.status === "rejected") throw new Error(result.error.message);
      entries.push(result.entry);
    }
  }
  return entries;
}

export async function createEntry(
  author: TestUser,
  fields: EntryFields,
): Promise<Entry> {
  const [entry] = await createEntries(author, [fields]);
  return entry!;
}

/** `time` is `occurredAt` in epoch milliseconds. */
export async function seedEntries(
  author: TestUser,
  seeds: (EntryFields & { time: number })[],
): Promise<void> {
  await createEntries(
    author,
    seeds.map(({ time, ...fields }) => ({
      occurredAt: new Date(time).toISOString(),
      ...fields,
    })),
  );
}

/** The nest's newest entries on the server. */
export async function fetchHistory(
  user: TestUser,
  nestId: string,
): Promise<Entry[]> {
  const { entries } = await user.api.get("/nests/{nestId}/history", {
    path: { nestId },
  });
  return entries;
}
