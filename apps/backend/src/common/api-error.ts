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

/** For a create whose client-made id exists: only the record's author may repeat it. */
export function assertRepeatedByAuthor(caller: { userId: string }, authorId: string | null): void {
  if (authorId !== caller.userId) throw new ApiError("not_found");
}
