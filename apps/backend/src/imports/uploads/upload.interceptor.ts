import {
  applyDecorators,
  type CallHandler,
  type ExecutionContext,
  Injectable,
  type NestInterceptor,
  PayloadTooLargeException,
  UseInterceptors,
} from "@nestjs/common";
import { FileInterceptor } from "@nestjs/platform-express";
import { ApiConsumes } from "@nestjs/swagger";
import { FILE_TOO_LARGE_MESSAGE, MAX_IMPORT_BYTES } from "@roundbook/domain/imports";
import { MAX_BODY_BYTES } from "@roundbook/domain/request-limits";
import { catchError, type Observable } from "rxjs";
import { OwnTransactions } from "../../access/access.decorators.ts";
import { ApiError } from "../../common/api-error.ts";

@Injectable()
class FileSizeInterceptor implements NestInterceptor {
  intercept(_context: ExecutionContext, next: CallHandler): Observable<unknown> {
    return next.handle().pipe(
      catchError((error: unknown) => {
        throw error instanceof PayloadTooLargeException
          ? new ApiError("too_large", FILE_TOO_LARGE_MESSAGE)
          : error;
      }),
    );
  }
}

/** The route takes a multipart `file`, and holds no database connection while it arrives. */
export function AcceptsUpload(): MethodDecorator {
  const limits = { fileSize: MAX_IMPORT_BYTES, files: 1, fields: 10, fieldSize: MAX_BODY_BYTES };
  return applyDecorators(
    OwnTransactions(),
    ApiConsumes("multipart/form-data", "application/json"),
    UseInterceptors(
      FileSizeInterceptor,
      FileInterceptor("file", { limits, defParamCharset: "utf8" }),
    ),
  );
}
