import { constants as zlib } from "node:zlib";
import { NestFactory } from "@nestjs/core";
import type { NestExpressApplication } from "@nestjs/platform-express";
import { MAX_BODY_BYTES } from "@roundbook/domain/request-limits";
import compression from "compression";
import type { Logger } from "pino";
import { AppModule } from "../app.module.ts";
import type { Clock } from "../common/clock.ts";
import type { Settings } from "../settings.ts";
import { createLogger, createNestLogger } from "./logger.ts";
import { serveOpenApiDocument } from "./openapi.ts";
import { logRequests, REQUEST_ID_HEADER } from "./request-log.ts";
import { preventCaching, setSecurityHeaders } from "./security-headers.ts";
import { serveWebApp } from "./web-app.ts";

// Longer than a proxy's usual 60 seconds, so the proxy never reuses a connection that is closing.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

// Every API response is compressed anew, so speed counts for more than size. Below the threshold,
// compressing costs the server more time than a list page takes to build.
const API_COMPRESSION = {
  threshold: "32kb",
  level: zlib.Z_BEST_SPEED,
  brotli: { params: { [zlib.BROTLI_PARAM_QUALITY]: 1 } },
};

export type AppOptions = {
  settings: Settings;
  clock?: Clock;
  logger?: Logger;
  webAppDirectory?: string;
};

export async function createApp({
  settings,
  clock,
  logger = createLogger(settings.logLevel),
  webAppDirectory,
}: AppOptions): Promise<NestExpressApplication> {
  const app = await NestFactory.create<NestExpressApplication>(
    AppModule.register(settings, clock),
    { bodyParser: false, abortOnError: false, logger: createNestLogger(logger) },
  );
  app.getHttpServer().keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  app.disable("x-powered-by");
  app.set("etag", false);
  app.set("trust proxy", settings.trustedProxies);

  app.use(logRequests(logger), setSecurityHeaders);
  if (settings.corsOrigins.length > 0) {
    app.enableCors({
      origin: settings.corsOrigins,
      exposedHeaders: ["Content-Disposition", "Retry-After", REQUEST_ID_HEADER],
      maxAge: 7200,
    });
  }
  app.use("/app", compression());
  if (webAppDirectory) serveWebApp(app, webAppDirectory);

  app.use(compression(API_COMPRESSION), preventCaching);
  app.useBodyParser("json", { limit: MAX_BODY_BYTES });
  serveOpenApiDocument(app);
  return app;
}
