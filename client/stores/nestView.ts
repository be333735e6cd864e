import type { Subject, Tracker } from "@/api/types";
import { groupEntriesByTracker } from "@/lib/insights/selectEntries";
import { applyOutbox } from "@/sync/outbox/applyOutbox";
import type { OutboxItem } from "@/sync/outbox/items";
import type {
  CachedNest,
  LocalEntry,
  NestMetadata,
  SyncState,
} from "@/sync/types";

export interface NestView extends NestMetadata {
  /** Archived ones included, as are `trackers` and `subjects`. */
  trackersById: ReadonlyMap<string, Tracker>;
  subjectsById: ReadonlyMap<string, Subject>;
  /** Not archived, in the nest's order. */
  activeTrackers: Tracker[];
  activeSubjects: Subject[];
}

export interface EntryView {
  /** Newest first, unsent changes included. */
  entries: readonly LocalEntry[];
  entriesByTrackerId: ReadonlyMap<string, readonly LocalEntry[]>;
  /** Entries that occurred before this timestamp may be missing. */
  completeFrom: string;
}

// A selector must return the same object until its inputs change.
const nestViews = new WeakMap<NestMetadata, NestView>();
const entryViews = new WeakMap<
  CachedNest,
  { outbox: OutboxItem[]; view: EntryView }
>();

function buildNestView(metadata: NestMetadata): NestView {
  const { trackers, subjects } = metadata;
  return {
    ...metadata,
    trackersById: new Map(trackers.map((tracker) => [tracker.id, tracker])),
    subjectsById: new Map(subjects.map((subject) => [subject.id, subject])),
    activeTrackers: trackers
      .filter(({ archived }) => !archived)
      .sort((first, second) => first.sortOrder - second.sortOrder),
    activeSubjects: subjects.filter(({ archived }) => !archived),
  };
}

function buildEntryView(cached: CachedNest, outbox: OutboxItem[]): EntryView {
  const items = outbox.filter(
    ({ nestId }) => nestId === cached.metadata.nest.id,
  );
  const entries = applyOutbox(cached.entries, items);
  const entriesByTrackerId = groupEntriesByTracker(entries);
  return { entries, entriesByTrackerId, completeFrom: cached.completeFrom };
}

/** `null` until the nest's first load. */
export function selectNestView(
  state: Pick<SyncState, "cachedNests">,
  nestId: string,
): NestView | null {
  const metadata = state.cachedNests[nestId]?.metadata;
  if (!metadata) return null;
  const view = nestViews.get(metadata) ?? buildNestView(metadata);
  nestViews.set(metadata, view);
  return view;
}

/** `null` until the nest's first load. */
export function selectEntryView(
  state: Pick<SyncState, "cachedNests" | "outbox">,
  nestId: string,
): EntryView | null {
  const cached = state.cachedNests[nestId];
  if (!cached) return null;
  const memo = entryViews.get(cached);
  if (memo?.outbox === state.outbox) return memo.view;
  const view = buildEntryView(cached, state.outbox);
  entryViews.set(cached, { outbox: state.outbox, view });
  return view;
}
