export const MAX_VISIT_TARGET = 10_000;

/** Returns the error message, or undefined when `value` is a valid monthly number of visits. */
export function validateVisitTarget(label: string, value: unknown): string | undefined {
  const isValid =
    typeof value === "number" && Number.isInteger(value) && value >= 0 && value <= MAX_VISIT_TARGET;
  return isValid ? undefined : `${label} must be a whole number from 0 to ${MAX_VISIT_TARGET}`;
}
