import type { LoggerService } from "@nestjs/common";
import { destination, type Level, type Logger, pino, stdTimeFunctions } from "pino";

// While nothing reads standard output, lines past this backlog are dropped.
const MAX_BUFFERED_BYTES = 8 * 1024 * 1024;
// A write for each line would cost a tenth of a small request.
const BATCH_BYTES = 8192;
const FLUSH_INTERVAL_MS = 100;

/** Writes JSON lines to standard output without blocking the event loop. */
export function createLogger(level: string): Logger {
  return pino(
    { level, timestamp: stdTimeFunctions.isoTime, formatters: { level: (level) => ({ level }) } },
    destination({
      sync: false,
      maxLength: MAX_BUFFERED_BYTES,
      minLength: BATCH_BYTES,
      periodicFlush: FLUSH_INTERVAL_MS,
    }),
  );
}

/** Sends the output of Nest's Logger to `logger`. An object message becomes the line's fields. */
export function createNestLogger(logger: Logger): LoggerService {
  const createMethod =
    (level: Level) =>
    (message: unknown, ...parameters: unknown[]): void => {
      // Nest passes the context last, after an optional stack trace.
      const fields = { context: parameters.at(-1), stack: parameters.at(-2) };
      // Other properties of an error, such as PostgreSQL's `detail`, can hold row values.
      if (message instanceof Error)
        logger[level]({ ...fields, stack: message.stack }, message.message);
      else if (typeof message === "object") logger[level]({ ...fields, ...message });
      else logger[level](fields, String(message));
    };
  return {
    log: createMethod("debug"), // Nest reports every module and route at this level.
    warn: createMethod("warn"),
    error: createMethod("error"),
    fatal: createMethod("fatal"),
  };
}
