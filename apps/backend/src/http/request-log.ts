import { randomUUID } from "node:crypto";
import type { RequestHandler } from "express";
import type { Logger } from "pino";
import type { AuthenticatedRequest } from "../access/access.decorators.ts";

export const REQUEST_ID_HEADER = "X-Request-Id";

/** Gives each request an id, and logs one line when its response ends. */
export function logRequests(logger: Logger): RequestHandler {
  return (request: AuthenticatedRequest, response, next) => {
    const requestId = randomUUID();
    const startTime = performance.now();
    const address = request.ip;
    response.setHeader(REQUEST_ID_HEADER, requestId);
    response.on("close", () => {
      logger[response.statusCode >= 500 ? "warn" : "info"](
        {
          requestId,
          method: request.method,
          // The route pattern, never the URL: a URL can hold search text or a calendar secret.
          route: (request.route as { path: string } | undefined)?.path,
          status: response.headersSent ? response.statusCode : undefined,
          durationMs: Math.round((performance.now() - startTime) * 10) / 10,
          address,
          companyId: request.caller?.companyId,
          userId: request.caller?.userId,
        },
        response.writableEnded ? "Request completed" : "Request aborted",
      );
    });
    next();
  };
}
