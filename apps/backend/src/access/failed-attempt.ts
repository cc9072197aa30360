import { ApiError } from "../common/api-error.ts";

/**
 * A wrong password or code. Unlike after any other error, the transaction is committed, so that the
 * attempt stays counted and audited. Throw it before writing anything else.
 */
export class FailedAttemptError extends ApiError {}

/** A rejection handler for a transaction's work. The caller throws the result after the commit. */
export function returnFailedAttempt(error: unknown): FailedAttemptError {
  if (error instanceof FailedAttemptError) return error;
  throw error;
}
