import { randomUUID } from "node:crypto";

import type { NewEntry } from "@/api/types";
import { LIMITS } from "@/constants/limits";

import type { TestUser } from "./users";

type EntrySeed = Pick<NewEntry, "trackerId"> &
  Partial<NewEntry> & { time: number };

/** Creates many entries in batches. `time` is `occurredAt` in epoch milliseconds. */
export async function seedEntries(
  author: TestUser,
  seeds: EntrySeed[],
): Promise<void> {
  const loggedAt = new Date().toISOString();
  const entries = seeds.map(({ time, ...fields }) => ({
    id: randomUUID(),
    occurredAt: new Date(time).toISOString(),
    loggedAt,
    ...fields,
  }));
  while (entries.length > 0) {
    const { results } = await author.api.post("/entries", {
      body: { entries: entries.splice(0, LIMITS.entryBatchMaxSize) },
    });
    const rejection = results.find((result) => result.status === "rejected");
    if (rejection) throw new Error(rejection.error.message);
  }
}
