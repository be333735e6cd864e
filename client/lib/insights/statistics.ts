/** `values` must not be empty. */
export function computeMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value) / values.length;
}

/** Returns the percentile at `fraction` (0 to 1), interpolated linearly between the two closest ranks. */
export function computePercentile(
  values: readonly number[],
  fraction: number,
): number {
  const sortedValues = new Float64Array(values).sort();
  const rank = (sortedValues.length - 1) * fraction;
  const lowerValue = sortedValues[Math.floor(rank)];
  const upperValue = sortedValues[Math.ceil(rank)];
  if (lowerValue === undefined || upperValue === undefined) {
    throw new RangeError(
      `No percentile at fraction=${fraction} for values.length=${values.length}`,
    );
  }
  return lowerValue + (upperValue - lowerValue) * (rank - Math.floor(rank));
}

export function computeMedian(values: readonly number[]): number {
  return computePercentile(values, 0.5);
}

/** Divides by `values.length - 1`, so `values` must hold at least two numbers. */
export function computeSampleStandardDeviation(
  values: readonly number[],
): number {
  const mean = computeMean(values);
  const sumOfSquares = values.reduce(
    (sum, value) => sum + (value - mean) ** 2,
    0,
  );
  return Math.sqrt(sumOfSquares / (values.length - 1));
}
