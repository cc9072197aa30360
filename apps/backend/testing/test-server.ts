import { randomUUID } from "node:crypto";
import { after } from "node:test";
import type { NestExpressApplication } from "@nestjs/platform-express";
import type { QueryResultRow } from "pg";
import { DatabaseService } from "../src/database/database.service.ts";
import { applyMigrations } from "../src/database/migrations.ts";
import { createApp } from "../src/http/create-app.ts";
import { Settings } from "../src/settings.ts";
import { AdjustableClock } from "./adjustable-clock.ts";
import { ApiClient } from "./api-client.ts";
import { dropDatabase, ensureDatabase } from "./postgres-server.ts";
import { createTestCompany, type TestCompany, type TestCompanyOptions } from "./test-company.ts";

export type TestServer = {
  app: NestExpressApplication;
  url: string;
  databaseUrl: string;
  /** Tokens expire after 30 idle days: set the latest time of a test before createCompany. */
  clock: AdjustableClock;
  anonymous: ApiClient;
  createCompany: (options?: TestCompanyOptions) => Promise<TestCompany>;
  /** Runs SQL inside one company. Column names stay in snake_case. */
  query: (company: { id: string }, text: string, values?: unknown[]) => Promise<QueryResultRow[]>;
};

type TestServerOptions = { environment?: NodeJS.ProcessEnv; webAppDirectory?: string };

/** Call at the top of a test file. The server and its new database last until the file ends. */
export async function startTestServer({
  environment,
  webAppDirectory,
}: TestServerOptions = {}): Promise<TestServer> {
  const databaseName = `roundbook_test_${randomUUID().slice(0, 8)}`;
  const databaseUrl = await ensureDatabase(databaseName);
  await applyMigrations(databaseUrl);

  const clock = new AdjustableClock();
  const settings = new Settings({ DATABASE_URL: databaseUrl, LOG_LEVEL: "error", ...environment });
  const app = await createApp({ settings, clock, webAppDirectory });
  await app.listen(0, "127.0.0.1");
  after(async () => {
    app.getHttpServer().closeAllConnections();
    await app.close();
    await dropDatabase(databaseName);
  });

  const url = await app.getUrl();
  return {
    app,
    url,
    databaseUrl,
    clock,
    anonymous: new ApiClient(url),
    createCompany: (options) => createTestCompany(app, url, options),
    query: (company, text, values) =>
      app
        .get(DatabaseService)
        .runAsTenant(company.id, async ({ db }) => (await db.client.query(text, values)).rows),
  };
}
