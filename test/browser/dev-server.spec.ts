import assert from "node:assert/strict";
import { test } from "node:test";
import { startTestServer } from "../../apps/backend/testing/test-server.ts";
import { waitUntil } from "../../apps/backend/testing/wait-until.ts";
import { spawnExpo } from "../../dev/expo-cli.ts";
import { findFreePort } from "../ops/support/processes.ts";
import { selectTab, signIn, waitForText } from "./support/actions.ts";
import { PHONE_VIEWPORT } from "./support/browser-suite.ts";
import { launchChromium } from "./support/chromium.ts";

const COLD_BUNDLE_TIMEOUT_MS = 10 * 60_000;

const appPort = String(await findFreePort());
const appUrl = `http://127.0.0.1:${appPort}`;
const server = await startTestServer({ environment: { CORS_ORIGINS: appUrl } });

test("Metro's development server opens a lazily loaded screen without a console error", async (t) => {
  const expo = spawnExpo(["start", "--port", appPort], {
    CI: "1",
    EXPO_UNSTABLE_HEADLESS: "1",
    EXPO_PUBLIC_DEV_API_PORT: new URL(server.url).port,
  });
  t.after(() => expo.kill("SIGKILL"));
  const browser = await launchChromium();
  t.after(() => browser.close());
  const page = await browser.newPage({ viewport: PHONE_VIEWPORT });
  const consoleErrors = [];
  page.on("console", (message) => message.type() === "error" && consoleErrors.push(message.text()));
  page.setDefaultTimeout(90_000);

  await waitUntil(() => fetch(`${appUrl}/status`).catch(() => undefined), COLD_BUNDLE_TIMEOUT_MS);
  await page.goto(appUrl, { timeout: COLD_BUNDLE_TIMEOUT_MS });
  await signIn(page, (await server.createCompany()).owner);
  await selectTab(page, "Pipeline");
  await waitForText(page, "Qualified");

  assert.deepEqual(consoleErrors, []);
});
