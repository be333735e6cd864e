export const UNDO_WINDOW_MS = 5_000;
export const POLL_INTERVAL_MS = 5_000;
/** When the last successful poll is older than this, the app says when it last updated. */
export const STALE_AFTER_MS = 60_000;
