import {
  type ArgumentsHost,
  Catch,
  type ExceptionFilter,
  HttpException,
  Logger,
} from "@nestjs/common";
import type { ErrorBody, ErrorCode } from "@roundbook/domain/errors";
import type { Response } from "express";
import { translateDatabaseError } from "../database/database-errors.ts";
import { REQUEST_ID_HEADER } from "../http/request-log.ts";
import { ApiError } from "./api-error.ts";

const HTTP_STATUSES: Record<ErrorCode, number> = {
  invalid: 400,
  company_not_found: 401,
  wrong_credentials: 401,
  two_step_code_required: 401,
  wrong_two_step_code: 401,
  account_disabled: 401,
  subscription_inactive: 401,
  session_expired: 401,
  signed_out: 401,
  password_change_required: 403,
  two_step_setup_required: 403,
  forbidden: 403,
  not_found: 404,
  conflict: 409,
  already_claimed: 409,
  already_logged: 409,
  too_large: 413,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
};

/** Translates the client errors raised by Express, its body parsers and Nest's router. */
function translateFrameworkError(error: unknown): ApiError | undefined {
  const status =
    error instanceof HttpException ? error.getStatus() : (error as { status?: number }).status;
  if (status === 404) return new ApiError("not_found");
  if (status === 413) return new ApiError("too_large");
  if (status && status < 500) return new ApiError("invalid", "The request could not be read");
  return undefined;
}

@Catch()
export class ApiErrorFilter implements ExceptionFilter {
  private readonly logger = new Logger(ApiErrorFilter.name);

  catch(error: unknown, host: ArgumentsHost): void {
    const { code, message, fields } =
      error instanceof ApiError
        ? error
        : (translateDatabaseError(error) ??
          translateFrameworkError(error) ??
          new ApiError("internal"));
    const response = host.switchToHttp().getResponse<Response>();
    if (code === "internal") {
      this.logger.error({
        msg: "Unhandled error",
        requestId: response.get(REQUEST_ID_HEADER),
        stack: error instanceof Error ? error.stack : String(error),
      });
    }

    if (response.headersSent) {
      // Aborting tells the client that a streamed body is incomplete.
      response.destroy();
      return;
    }
    response.status(HTTP_STATUSES[code]).json({ code, message, fields } satisfies ErrorBody);
  }
}
