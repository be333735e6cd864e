import type { KeyValueStorage } from "@/services/keyValueStorage";
import { tolerateFailure } from "@/sync/tolerateFailure";

export const CLOCK_OFFSET_KEY = "clock-offset-ms";
/** A slower response says too little about when the server read its clock. */
const MAX_ROUND_TRIP_MS = 5_000;
/** A smaller difference is network jitter. */
const MIN_CORRECTION_MS = 2_000;

/** The device's clock, corrected by the last known offset from the server's. */
export class ServerClock {
  private offsetMs = 0;

  constructor(private readonly storage: KeyValueStorage) {}

  async load(): Promise<void> {
    this.offsetMs = Number(await this.storage.getItem(CLOCK_OFFSET_KEY));
  }

  getNow = (): number => Date.now() + this.offsetMs;

  recordServerTime = (serverTime: number, requestedAt: number): void => {
    const roundTripMs = Date.now() - requestedAt;
    if (roundTripMs < 0 || roundTripMs > MAX_ROUND_TRIP_MS) return;
    const offsetMs = Math.round(serverTime - requestedAt - roundTripMs / 2);
    if (
      Math.abs(offsetMs - this.offsetMs) <
      MIN_CORRECTION_MS + roundTripMs / 2
    )
      return;
    this.offsetMs = offsetMs;
    void tolerateFailure(
      "store the clock offset",
      this.storage.setItem(CLOCK_OFFSET_KEY, String(offsetMs)),
    );
  };
}
