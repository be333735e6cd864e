export const UNDO_WINDOW_MS = 5_000;
export const POLL_INTERVAL_MS = 5_000;
/** When the last successful poll is older than this, the app says when it last updated. */
export const STALE_AFTER_MS = 60_000;
/** The usual request timeout is too short for a megabyte on a slow network. */
export const UPLOAD_TIMEOUT_MS = 120_000;
