import assert from "node:assert/strict";
import { appendFileSync, cpSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { after, test } from "node:test";
import { createCompanyWithBook } from "../../apps/backend/testing/sync-fixtures.ts";
import { waitUntil } from "../../apps/backend/testing/wait-until.ts";
import { pressButton, waitForText } from "./support/actions.ts";
import { waitForSync } from "./support/book.ts";
import { startBrowserSuite, WEB_APP_DIRECTORY } from "./support/browser-suite.ts";
import { goOffline, goOnline, OFFLINE_BANNER_TEXT } from "./support/offline.ts";

// A copy, because one test publishes a new release.
const webAppDirectory = mkdtempSync(join(tmpdir(), "roundbook-web-"));
cpSync(WEB_APP_DIRECTORY, webAppDirectory, { recursive: true });
after(() => rmSync(webAppDirectory, { recursive: true }));

const { server, openPage } = await startBrowserSuite(webAppDirectory);

async function openInstalledApp(t) {
  const { owner } = await createCompanyWithBook(server);
  const page = await openPage(t, owner, "/", { serviceWorkers: "allow" });
  await waitUntil(() => page.evaluate(() => navigator.serviceWorker.controller !== null));
  await waitForSync(page);
  return page;
}

/** Makes the server drop every connection until the test ends. */
function dropConnections(t) {
  const httpServer = server.app.getHttpServer();
  const destroySocket = (socket) => socket.destroy();
  httpServer.on("connection", destroySocket).closeAllConnections();
  t.after(() => httpServer.off("connection", destroySocket));
}

test("the web app starts fully offline and opens a never-opened customer", async (t) => {
  const page = await openInstalledApp(t);
  await goOffline(page);
  await page.goto("/app/customers");
  await waitForText(page, OFFLINE_BANNER_TEXT);
  await pressButton(page, /^Acme Tiles/);
  await waitForText(page, "Ring twice at the back gate.");
  await goOnline(page);
});

test("the server's bare address opens the cached Home while the server is down", async (t) => {
  const page = await openInstalledApp(t);
  dropConnections(t);
  await page.goto("/");
  await waitForText(page, OFFLINE_BANNER_TEXT);
  await waitForText(page, "Open opportunities");
});

test("the service worker caches no API answer", async (t) => {
  const page = await openInstalledApp(t);
  await page.goto("/app/customers");
  await waitForText(page, "Acme Tiles");
  const paths = await page.evaluate(async () => {
    const openCaches = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const requests = await Promise.all(openCaches.map((cache) => cache.keys()));
    return requests.flat().map(({ url }) => new URL(url).pathname);
  });
  assert.deepEqual(
    paths.filter((path) => !/^\/app\/(_expo|assets)\//.test(path)),
    ["/app/index.html"],
  );
});

test("a new release starts at the next load, and offline after that", async (t) => {
  const page = await openInstalledApp(t);
  const releaseMarker = page.locator("#new-release");
  appendFileSync(join(webAppDirectory, "index.html"), '<template id="new-release"></template>');
  await page.reload();
  assert.equal(await releaseMarker.count(), 1);

  await waitUntil(() =>
    page.evaluate(async () => {
      const cacheNames = await caches.keys();
      const { installing, waiting } = await navigator.serviceWorker.ready;
      return cacheNames.length === 2 && !installing && !waiting;
    }),
  );
  dropConnections(t);
  await page.reload();
  assert.equal(await releaseMarker.count(), 1);
});
