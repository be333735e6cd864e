// The JSON that the app exchanges with the iOS widgets and the watch.
// targets/_shared/Core mirrors these types, and targets/tests/fixtures holds examples of them.
import type { Entry, Nest, Tracker } from "@/api/types";

export interface WidgetTracker extends Pick<
  Tracker,
  "id" | "name" | "kind" | "unit" | "color" | "icon" | "minIntervalMinutes"
> {
  subjectName: string | null;
}

export interface WidgetEntry extends Pick<
  Entry,
  | "id"
  | "trackerId"
  | "occurredAt"
  | "authorUserId"
  | "authorName"
  | "valueNumber"
  | "valueText"
  | "valueBool"
> {
  syncState: "pending" | "failed" | null;
}

export interface RecentEntry {
  tracker: WidgetTracker;
  entry: WidgetEntry;
}

export interface PinnedTracker {
  tracker: WidgetTracker;
  lastEntry: WidgetEntry | null;
  /** The latest entry that is not a "No". `null` for a tracker without a minimum interval. */
  lastDoneEntry: WidgetEntry | null;
  /** The earlier entry that makes `lastDoneEntry` a possible duplicate. */
  conflictingEntry: WidgetEntry | null;
}

export interface WidgetSnapshot {
  /** A watch app that reads another version shows "not set up" until it is updated. */
  version: 1;
  apiUrl: string;
  /** When the server last confirmed this content. */
  updatedAt: string;
  user: { id: string; displayName: string };
  nest: Pick<Nest, "id" | "name" | "timezone" | "isPrimary" | "proExpiresAt">;
  recentEntries: RecentEntry[];
  pinnedTrackers: PinnedTracker[];
}

export type WidgetState =
  | { status: "ready"; snapshot: WidgetSnapshot }
  | { status: "signedOut" | "sessionExpired" | "notSetUp" };

/** A tap on an iOS widget that the server has not accepted yet. `id` is the id of its entry. */
export interface QueuedTap {
  id: string;
  userId: string;
  nestId: string;
  trackerId: string;
  occurredAt: string;
}

export type WidgetName = "QuickLog" | "RecentActivity";

/** `connecting`: the phone has sent its session, and the watch has not confirmed it yet. */
export type WatchStatus =
  | "unsupported"
  | "notPaired"
  | "appNotInstalled"
  | "disconnected"
  | "connecting"
  | "connected";
