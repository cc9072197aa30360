import { fileURLToPath } from "node:url";
import type { INestApplication } from "@nestjs/common";
import type { Logger } from "pino";
import { runCommand } from "./common/run-command.ts";
import { assertDatabaseReady } from "./database/readiness.ts";
import { createApp } from "./http/create-app.ts";
import { createLogger } from "./http/logger.ts";
import { Settings } from "./settings.ts";

const SHUTDOWN_TIMEOUT_MS = 25_000;

/** Stops accepting connections, finishes the requests in flight, and exits. */
async function shutDown(app: INestApplication, logger: Logger): Promise<void> {
  logger.info("Shutting down");
  setTimeout(() => {
    logger.error(`Work was still running after ${SHUTDOWN_TIMEOUT_MS} ms`);
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS);
  await app.close();
  process.exit(0);
}

await runCommand(async () => {
  const settings = new Settings(process.env);
  await assertDatabaseReady(settings.databaseUrl);

  const logger = createLogger(settings.logLevel);
  const webAppDirectory = fileURLToPath(new URL("../../mobile/dist", import.meta.url));
  const app = await createApp({ settings, logger, webAppDirectory });
  await app.listen(settings.port, settings.listenAddress);
  for (const signal of ["SIGTERM", "SIGINT"]) process.on(signal, () => void shutDown(app, logger));
  logger.info(`Roundbook is listening on ${await app.getUrl()}`);
});
