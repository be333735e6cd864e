import type { Random } from "./Random";

/** The probability of each fault: per request, per storage write or per operation. */
const FAULT_PROBABILITIES = {
  droppedRequest: 0.08,
  lostResponse: 0.08,
  lateDuplicate: 0.08,
  failedWrite: 0.02,
  crashBeforeWrite: 0.005,
  clockSkew: 0.005,
  revokedSession: 0.003,
};

type FaultName = keyof typeof FAULT_PROBABILITIES;

export class InjectedFault extends Error {}

export class Faults {
  isEnabled = true;
  readonly counts: Partial<Record<FaultName, number>> = {};

  constructor(private readonly random: Random) {}

  drawFault(name: FaultName): boolean {
    const isDrawn =
      this.isEnabled && this.random.drawChance(FAULT_PROBABILITIES[name]);
    if (isDrawn) this.counts[name] = (this.counts[name] ?? 0) + 1;
    return isDrawn;
  }
}
