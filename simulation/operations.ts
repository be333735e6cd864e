import { randomUUID } from "node:crypto";

import { HOUR_MS } from "@/lib/time/durations";
import type { ActiveSession } from "@/stores/AppRuntime";
import { selectEntryView } from "@/stores/nestView";
import type { LocalEntry } from "@/sync/types";

import type { Ledger } from "./Ledger";
import type { Random } from "./Random";

/** Changes go to the newest entries, so that devices often change the same one. */
const CONTENDED_ENTRY_COUNT = 12;
const CLOCK_TOLERANCE_MS = 500;

export interface OperationContext {
  app: ActiveSession & { getNow: () => number };
  nestId: string;
  ownerId: string;
  trackerId: string;
  ledger: Ledger;
  random: Random;
}

type Operation = (context: OperationContext) => Promise<unknown>;

export function listEntries({
  app,
  nestId,
}: OperationContext): readonly LocalEntry[] {
  return selectEntryView(app.engine.store.getState(), nestId)?.entries ?? [];
}

function pickEditableEntry(context: OperationContext): LocalEntry | undefined {
  const { app, ownerId, random } = context;
  const entries = listEntries(context).slice(0, CONTENDED_ENTRY_COUNT);
  return random.pickItem(
    entries.filter(({ authorUserId }) =>
      [authorUserId, ownerId].includes(app.user.id),
    ),
  );
}

function isClockSkewed({ app }: OperationContext): boolean {
  return Math.abs(app.getNow() - Date.now()) > CLOCK_TOLERANCE_MS;
}

async function createEntry(context: OperationContext): Promise<string> {
  const { app, nestId, trackerId, ledger } = context;
  const id = randomUUID();
  const record = ledger.getRecord(id);
  record.hasSkewedTimestamp = isClockSkewed(context);
  await app.engine.entries.createEntries(nestId, [
    { id, trackerId, valueText: record.marker },
  ]);
  record.isCreateConfirmed = true;
  return id;
}

/** Leaves the entry's outcome open if `change` is interrupted. */
async function changeDeletion<Result>(
  ledger: Ledger,
  entryId: string,
  change: () => Promise<Result>,
): Promise<Result> {
  try {
    return await change();
  } catch (error) {
    ledger.getRecord(entryId).isOutcomeOpen = true;
    throw error;
  }
}

async function createAndUndoEntry(context: OperationContext): Promise<void> {
  const { app, nestId, ledger } = context;
  const id = await createEntry(context);
  await changeDeletion(ledger, id, () =>
    app.engine.entries.deleteEntries([{ id, nestId }]),
  );
  ledger.getRecord(id).confirmedDeleteCount += 1;
}

async function editEntry(context: OperationContext): Promise<void> {
  const entry = pickEditableEntry(context);
  if (!entry) return;
  const record = context.ledger.getRecord(entry.id);
  const edit = {
    note: `edit ${record.edits.length}`,
    updatedAt: null as string | null,
    madeAt: new Date().toISOString(),
  };
  record.edits.push(edit);
  record.hasSkewedTimestamp ||= isClockSkewed(context);
  await context.app.engine.entries.editEntry(entry, { note: edit.note });
  edit.updatedAt =
    listEntries(context).find(
      ({ id, note }) => id === entry.id && note === edit.note,
    )?.updatedAt ?? null;
}

async function deleteEntry(context: OperationContext): Promise<void> {
  const { app, ledger, random } = context;
  const entry = pickEditableEntry(context);
  if (!entry) return;
  const undoDelete = await changeDeletion(ledger, entry.id, () =>
    app.engine.entries.deleteEntryWithUndo(entry),
  );
  const isUndone =
    random.drawChance(0.4) &&
    (await changeDeletion(ledger, entry.id, undoDelete));
  if (!isUndone) ledger.getRecord(entry.id).confirmedDeleteCount += 1;
}

/** Corrects or discards the entries that were rejected because a skewed clock put them in the future. */
export async function resolveFailedEntries(
  context: OperationContext,
): Promise<void> {
  const { app, ledger, random } = context;
  for (const entry of listEntries(context).filter(
    ({ syncState }) => syncState === "failed",
  )) {
    if (random.drawChance(0.2)) {
      ledger.getRecord(entry.id).isOutcomeOpen = true;
      await app.engine.entries.discardEntryChanges(entry.id);
    } else {
      await app.engine.entries.editEntry(entry, {
        occurredAt: new Date(Date.now() - HOUR_MS).toISOString(),
      });
    }
  }
}

const pollNest: Operation = ({ app, nestId }) => app.engine.syncNest(nestId);
const resumeApp: Operation = ({ app }) => app.engine.syncAll();

const WEIGHTED_OPERATIONS: [Operation, number][] = [
  [createEntry, 40],
  [createAndUndoEntry, 5],
  [editEntry, 22],
  [deleteEntry, 10],
  [resolveFailedEntries, 3],
  [pollNest, 14],
  [resumeApp, 6],
];

export const OPERATIONS = WEIGHTED_OPERATIONS.flatMap(([operation, weight]) =>
  Array<Operation>(weight).fill(operation),
);
