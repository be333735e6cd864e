import {
  unsafeUniformIntDistribution,
  xoroshiro128plus,
  type RandomGenerator,
} from "pure-rand";

const PROBABILITY_SCALE = 1_000_000;

export class Random {
  private readonly generator: RandomGenerator;

  constructor(seed: number) {
    this.generator = xoroshiro128plus(seed);
  }

  /** From `minimum` to `maximum`, both included. */
  drawInteger(minimum: number, maximum: number): number {
    return unsafeUniformIntDistribution(minimum, maximum, this.generator);
  }

  drawChance(probability: number): boolean {
    return (
      this.drawInteger(1, PROBABILITY_SCALE) <= probability * PROBABILITY_SCALE
    );
  }

  pickItem<Item>(items: readonly Item[]): Item | undefined {
    return items.length > 0
      ? items[this.drawInteger(0, items.length - 1)]
      : undefined;
  }
}
