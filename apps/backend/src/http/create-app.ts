import { NestFactory } from "@nestjs/core";
import type { NestExpressApplication } from "@nestjs/platform-express";
import { MAX_BODY_BYTES } from "@roundbook/domain/request-limits";
import compression from "compression";
import { AppModule } from "../app.module.ts";
import type { Clock } from "../common/clock.ts";
import type { Settings } from "../settings.ts";
import { serveOpenApiDocument } from "./openapi.ts";
import { serveWebApp } from "./web-app.ts";

export type AppOptions = { settings: Settings; clock?: Clock; webAppDirectory?: string };

export async function createApp({
  settings,
  clock,
  webAppDirectory,
}: AppOptions): Promise<NestExpressApplication> {
  const app = await NestFactory.create<NestExpressApplication>(
    AppModule.register(settings, clock),
    {
      bodyParser: false,
      logger: ["warn", "error"],
    },
  );
  app.disable("x-powered-by");
  app.set("etag", false);
  if (settings.corsOrigins.length > 0)
    app.enableCors({ origin: settings.corsOrigins, maxAge: 7200 });
  // Below this size, compressing costs the server more time than a list page takes to build.
  app.use(compression({ threshold: "32kb" }));
  app.useBodyParser("json", { limit: MAX_BODY_BYTES });
  serveOpenApiDocument(app);
  if (webAppDirectory) serveWebApp(app, webAppDirectory);
  return app;
}
