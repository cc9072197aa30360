import type { TestContext } from "node:test";
import { createApp } from "../../../../apps/backend/src/http/create-app.ts";
import { Settings } from "../../../../apps/backend/src/settings.ts";
import type { TestServer } from "../../../../apps/backend/testing/test-server.ts";

/** A second server on `server`'s database. A restart cuts its connections and replaces it. */
export async function startRestartableServer(
  test: TestContext,
  { databaseUrl, clock }: TestServer,
) {
  const startApp = async () => {
    const settings = new Settings({ DATABASE_URL: databaseUrl, LOG_LEVEL: "error" });
    const app = await createApp({ settings, clock });
    await app.listen(0, "127.0.0.1");
    return { app, url: await app.getUrl() };
  };
  let instance = await startApp();
  const stopApp = async () => {
    instance.app.getHttpServer().closeAllConnections();
    await instance.app.close();
  };
  test.after(stopApp);
  return {
    getUrl: () => instance.url,
    restart: async () => {
      await stopApp();
      instance = await startApp();
    },
  };
}
