const INITIAL_DELAY_MS = 1_000;
const MAX_DELAY_MS = 60_000;

/** Schedules retries without limit, with a capped and jittered exponential delay. */
export class Backoff {
  private failureCount = 0;
  private timer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly retry: () => void,
    private readonly signal: AbortSignal,
  ) {
    signal.addEventListener("abort", () => this.reset());
  }

  scheduleRetry(): void {
    if (this.signal.aborted) return;
    const delayMs = Math.min(
      INITIAL_DELAY_MS * 2 ** this.failureCount,
      MAX_DELAY_MS,
    );
    this.failureCount += 1;
    clearTimeout(this.timer);
    this.timer = setTimeout(this.retry, delayMs * (0.5 + Math.random() / 2));
  }

  reset(): void {
    this.failureCount = 0;
    clearTimeout(this.timer);
  }
}
