import { DatabaseError } from "pg";
import { ApiError } from "../common/api-error.ts";

// SQLSTATE: connection exception, transaction rollback (deadlock), insufficient resources, lock
// not available, operator intervention (shutdown, statement timeout), idle-transaction timeout.
const RETRYABLE_SQLSTATE = /^(08|40|53|55P03|57|25P03)/;
// SQLSTATE: data exception (overflow, malformed value), program limit exceeded.
const BAD_VALUE_SQLSTATE = /^(22|54)/;
// pg reports a lost connection with these messages and no code.
const CONNECTION_FAILURE =
  /Connection terminated|not queryable|ECONNRESET|EPIPE|ETIMEDOUT|E(HOST|NET)UNREACH/;

export function translateDatabaseError(error: unknown): ApiError | undefined {
  if (error instanceof DatabaseError) {
    if (RETRYABLE_SQLSTATE.test(error.code ?? "")) return new ApiError("unavailable");
    if (BAD_VALUE_SQLSTATE.test(error.code ?? ""))
      return new ApiError("invalid", "A value is out of range");
    return undefined;
  }
  const isConnectionFailure = error instanceof Error && CONNECTION_FAILURE.test(error.message);
  return isConnectionFailure ? new ApiError("unavailable") : undefined;
}

/** When every address of a host refuses, Node throws an AggregateError with an empty message. */
export function describeConnectionError(error: NodeJS.ErrnoException): string {
  return error.message || String(error.code);
}
