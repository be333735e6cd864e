import type { Entry } from "@/api/types";

interface EditRecord {
  note: string;
  /** `null` when the app did not confirm the edit. */
  updatedAt: string | null;
  /** The true time of the edit. The server clamps an `updatedAt` that is ahead, but never below this. */
  madeAt: string;
}

export interface EntryRecord {
  /** Stored as the entry's text value, so that a copy under another id is recognized. */
  marker: string;
  isCreateConfirmed: boolean;
  confirmedDeleteCount: number;
  /** A delete or an undo was interrupted, or the user discarded the entry: either outcome is right. */
  isOutcomeOpen: boolean;
  /** With a wrong clock, the last write by `updatedAt` need not be the last one made. */
  hasSkewedTimestamp: boolean;
  edits: EditRecord[];
  routineRunId: string | null;
  photoIds: string[];
}

function findLostEdit(
  record: EntryRecord,
  entry: Entry,
): EditRecord | undefined {
  const appliedEdit = record.edits.find(({ note }) => note === entry.note);
  if (
    record.hasSkewedTimestamp ||
    record.isOutcomeOpen ||
    appliedEdit?.updatedAt === null
  )
    return undefined;
  const appliedAt = appliedEdit?.updatedAt ?? "";
  return record.edits.find(
    ({ updatedAt, madeAt }) =>
      updatedAt !== null && updatedAt > appliedAt && madeAt > appliedAt,
  );
}

function hasLostPhoto(record: EntryRecord, entry: Entry): boolean {
  const storedPhotoIds = entry.photos.map(({ id }) => id);
  return record.photoIds.some((id) => !storedPhotoIds.includes(id));
}

/** What the app told its users, against which the server's final state is checked. */
export class Ledger {
  private readonly records = new Map<string, EntryRecord>();

  getOrCreateRecord(entryId: string): EntryRecord {
    const record = this.records.get(entryId) ?? {
      marker: `marker ${this.records.size}`,
      isCreateConfirmed: false,
      confirmedDeleteCount: 0,
      isOutcomeOpen: false,
      hasSkewedTimestamp: false,
      edits: [],
      routineRunId: null,
      photoIds: [],
    };
    this.records.set(entryId, record);
    return record;
  }

  findViolations(serverEntries: Entry[]): string[] {
    const violations: string[] = [];
    const entriesById = new Map(
      serverEntries.map((entry) => [entry.id, entry]),
    );
    for (const entry of serverEntries) {
      if (this.records.get(entry.id)?.marker !== entry.valueText)
        violations.push(`doubled: entryId=${entry.id}`);
    }
    for (const [entryId, record] of this.records) {
      const entry = entriesById.get(entryId);
      const isDeleted = record.confirmedDeleteCount > 0;
      const mustExist =
        record.isCreateConfirmed && !isDeleted && !record.isOutcomeOpen;
      const lostEdit = entry && findLostEdit(record, entry);
      if (entry && isDeleted)
        violations.push(`resurrected: entryId=${entryId}`);
      if (!entry && mustExist) violations.push(`lost: entryId=${entryId}`);
      if (lostEdit)
        violations.push(`edit lost: entryId=${entryId} note=${lostEdit.note}`);
      if (entry && mustExist && hasLostPhoto(record, entry))
        violations.push(`photo lost: entryId=${entryId}`);
    }
    for (const runId of this.findPartialRunIds(entriesById))
      violations.push(`partial run: routineRunId=${runId}`);
    return violations;
  }

  /** Even an unconfirmed run must have all or none of the entries that no user removed. */
  private findPartialRunIds(entriesById: Map<string, Entry>): string[] {
    const storedRunIds = new Set<string>();
    const missingRunIds = new Set<string>();
    for (const [entryId, record] of this.records) {
      const { routineRunId, confirmedDeleteCount, isOutcomeOpen } = record;
      if (!routineRunId || confirmedDeleteCount > 0 || isOutcomeOpen) continue;
      const isStored = entriesById.get(entryId)?.routineRunId === routineRunId;
      (isStored ? storedRunIds : missingRunIds).add(routineRunId);
    }
    return [...storedRunIds].filter((runId) => missingRunIds.has(runId));
  }
}
