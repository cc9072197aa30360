import { ERROR_MESSAGES, type ErrorCode, type FieldErrors } from "@roundbook/domain/errors";

export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string = ERROR_MESSAGES[code],
    readonly fields?: FieldErrors,
  ) {
    super(message);
  }
}

export class InvalidFieldsError extends ApiError {
  constructor(fields: FieldErrors) {
    super("invalid", Object.values(fields)[0], fields);
  }
}

/** The user is deactivated, or the company's subscription is not active. */
export function isAccessDenial(error: unknown): error is ApiError {
  return (
    error instanceof ApiError && ["account_disabled", "subscription_inactive"].includes(error.code)
  );
}

/** A missing record and a hidden one get the same answer. */
export function requireFound<T>(record: T | undefined | null): T {
  if (record === undefined || record === null) throw new ApiError("not_found");
  return record;
}

/** The optimistic-lock check. `stored` must be a row that this transaction has locked. */
export function assertUnchanged(
  stored: { updatedAt: string },
  request: { updatedAt: string },
): void {
  if (Date.parse(stored.updatedAt) !== Date.parse(request.updatedAt))
    throw new ApiError("conflict");
}

/** A new order that does not name each item once was made from an outdated list. */
export function assertSameIds(items: readonly { id: string }[], ids: readonly string[]): void {
  if (ids.length !== items.length || !items.every(({ id }) => ids.includes(id))) {
    throw new ApiError("conflict");
  }
}

/** For a create whose client-made id exists: only the record's author may repeat it. */
export function assertRepeatedByAuthor(caller: { userId: string }, authorId: string | null): void {
  if (authorId !== caller.userId) throw new ApiError("not_found");
}
