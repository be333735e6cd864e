/** Awaits an operation whose failure loses no data, and logs the failure. */
export async function tolerateFailure(
  description: string,
  operation: Promise<unknown>,
): Promise<void> {
  try {
    await operation;
  } catch (error) {
    console.warn(`Failed to ${description}`, error);
  }
}
