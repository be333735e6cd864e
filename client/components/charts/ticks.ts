const MAX_STEP_COUNT = 4;
const STEP_MULTIPLIERS = [1, 2, 5];

/**
 * Returns round, evenly spaced ticks that include zero and cover `values`, in ascending order.
 * `minStep` is a power of ten, such as 1 for counts.
 */
export function computeTicks(
  values: readonly number[],
  minStep: number,
): number[] {
  const minimum = Math.min(0, ...values);
  const maximum = Math.max(0, ...values);
  if (minimum === maximum) return [0, 1];

  const step = roundUpStep(
    Math.max((maximum - minimum) / MAX_STEP_COUNT, minStep),
  );
  const firstIndex = Math.floor(minimum / step);
  const tickCount = Math.ceil(maximum / step) - firstIndex + 1;
  // toPrecision removes binary rounding error, as in 3 × 0.1.
  return Array.from({ length: tickCount }, (_, index) =>
    Number(((firstIndex + index) * step).toPrecision(12)),
  );
}

function roundUpStep(step: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(step));
  return (
    (STEP_MULTIPLIERS.find((multiplier) => multiplier * magnitude >= step) ??
      10) * magnitude
  );
}
