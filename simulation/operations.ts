import { randomUUID } from "node:crypto";

import type { Entry } from "@/api/types";
import { HOUR_MS } from "@/lib/time/durations";
import { selectEntryView } from "@/stores/nestView";
import type { EntryDraft } from "@/sync/outbox/EntryCommands";
import type { LocalEntry } from "@/sync/types";

import type { OpenApp } from "./Device";
import type { Ledger } from "./Ledger";
import { PHOTO } from "./photoFiles";
import type { Random } from "./Random";

/** Changes go to the newest entries, so that devices often change the same one. */
const CONTENDED_ENTRY_COUNT = 12;
const CLOCK_TOLERANCE_MS = 500;
const UNDO_PROBABILITY = 0.4;
const DISCARD_PROBABILITY = 0.2;
const INVALID_RUN_PROBABILITY = 0.25;

export interface OperationContext {
  app: OpenApp;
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

/** Creates one entry for each item of `fieldsByEntry`, in one command. */
async function createEntries(
  context: OperationContext,
  fieldsByEntry: Partial<EntryDraft>[],
): Promise<Entry[]> {
  const { app, nestId, trackerId, ledger } = context;
  const drafts = fieldsByEntry.map((fields) => {
    const id = randomUUID();
    const record = ledger.getOrCreateRecord(id);
    record.hasSkewedTimestamp = isClockSkewed(context);
    record.routineRunId = fields.routineRunId ?? null;
    record.photoIds = fields.photos?.map((photo) => photo.id) ?? [];
    return { ...fields, id, trackerId, valueText: record.marker };
  });
  const entries = await app.engine.entries.createEntries(nestId, drafts);
  for (const { id } of entries)
    ledger.getOrCreateRecord(id).isCreateConfirmed = true;
  return entries;
}

function createEntry(context: OperationContext): Promise<Entry[]> {
  return createEntries(context, [{}]);
}

async function createEntryWithPhoto(context: OperationContext): Promise<void> {
  const { path, width, height } = PHOTO;
  const id = randomUUID();
  await context.app.photoFiles.save(id, path);
  await createEntries(context, [{ photos: [{ id, width, height }] }]);
}

/** In some runs one entry lies in the future, so that the server rejects the run. */
async function createRoutineRun(context: OperationContext): Promise<void> {
  const routineRunId = randomUUID();
  const occurredAt = context.random.drawChance(INVALID_RUN_PROBABILITY)
    ? new Date(Date.now() + HOUR_MS).toISOString()
    : undefined;
  await createEntries(context, [
    { routineRunId },
    { routineRunId, occurredAt },
    { routineRunId },
  ]);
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
    ledger.getOrCreateRecord(entryId).isOutcomeOpen = true;
    throw error;
  }
}

async function createAndUndoEntry(context: OperationContext): Promise<void> {
  const { app, ledger } = context;
  for (const entry of await createEntry(context)) {
    await changeDeletion(ledger, entry.id, () =>
      app.engine.entries.deleteEntries([entry]),
    );
    ledger.getOrCreateRecord(entry.id).confirmedDeleteCount += 1;
  }
}

async function editEntry(context: OperationContext): Promise<void> {
  const entry = pickEditableEntry(context);
  if (!entry) return;
  const record = context.ledger.getOrCreateRecord(entry.id);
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
    random.drawChance(UNDO_PROBABILITY) &&
    (await changeDeletion(ledger, entry.id, undoDelete));
  if (!isUndone) ledger.getOrCreateRecord(entry.id).confirmedDeleteCount += 1;
}

/** Corrects or discards the entries that were rejected because they, or one of their run, lie in the future. */
export async function resolveFailedEntries(
  context: OperationContext,
): Promise<void> {
  const { app, ledger, random } = context;
  for (const entry of listEntries(context).filter(
    ({ syncState }) => syncState === "failed",
  )) {
    if (random.drawChance(DISCARD_PROBABILITY)) {
      ledger.getOrCreateRecord(entry.id).isOutcomeOpen = true;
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
  [createEntry, 30],
  [createEntryWithPhoto, 5],
  [createRoutineRun, 5],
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
