import type { ErrorCode, FieldErrors } from "@roundbook/domain/errors";

export type ApiErrorDetails = {
  /** Absent when no response arrived. */
  status?: number;
  code: ErrorCode | "network" | "timeout";
  message: string;
  fields?: FieldErrors;
};

export class ApiError extends Error {
  constructor(readonly details: ApiErrorDetails) {
    super(details.message);
  }

  /** The server read the request and refused it, so sending it again unchanged cannot succeed. */
  get isRefusal(): boolean {
    const { status = 0 } = this.details;
    return (
      status >= 400 && status < 500 && ![401, 408, 429].includes(status) && !this.isSetupRequired
    );
  }

  get isSetupRequired(): boolean {
    return ["password_change_required", "two_step_setup_required"].includes(this.details.code);
  }
}

export function hasErrorCode(error: unknown, code: ApiErrorDetails["code"]): boolean {
  return error instanceof ApiError && error.details.code === code;
}

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : "Something went wrong";
}
