/** Refuses one row. The rest of the file is still imported. */
class RowError extends Error {}

export function refuseRow(message: string): never {
  throw new RowError(message);
}

/** Returns the result of `readRow`, or undefined after passing its refusal to `onRefusal`. */
export function catchRefusal<Result>(
  readRow: () => Result,
  onRefusal?: (message: string) => void,
): Result | undefined {
  try {
    return readRow();
  } catch (error) {
    if (!(error instanceof RowError)) throw error;
    onRefusal?.(error.message);
    return undefined;
  }
}
