import { createStore, type StoreApi } from "zustand/vanilla";

import type { Entry, Routine, Tracker } from "@/api/types";

/** An entry that is within its tracker's minimum interval of the one being logged. */
export interface IntervalConflict {
  tracker: Tracker;
  entry: Entry;
}

export type LoggingSheet =
  | { type: "quickLog" }
  | { type: "entryForm"; tracker: Tracker }
  | { type: "routineForm"; routine: Routine }
  | { type: "duplicateWarning"; conflict: IntervalConflict };

export interface LoggingState {
  sheet: LoggingSheet | null;
  /** The latest one-tap log, by which the second press of a double press is recognized. */
  lastPress: { trackerId: string; time: number } | null;
}

export function createLoggingStore(): StoreApi<LoggingState> {
  return createStore<LoggingState>(() => ({ sheet: null, lastPress: null }));
}
