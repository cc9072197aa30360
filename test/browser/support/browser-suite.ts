import assert from "node:assert/strict";
import { join } from "node:path";
import { after, type TestContext } from "node:test";
import type { BrowserContextOptions, Page } from "playwright-core";
import type { TestUser } from "../../../apps/backend/testing/test-company.ts";
import { startTestServer } from "../../../apps/backend/testing/test-server.ts";
import { DEV_APP_DIRECTORY } from "../../../dev/expo-cli.ts";
import { launchChromium } from "./chromium.ts";

export const WEB_APP_DIRECTORY = join(DEV_APP_DIRECTORY, "dist");
export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const WIDE_VIEWPORT = { width: 1280, height: 800 };

// Chromium logs every refused or failed request, including those that a test provokes.
const NETWORK_MESSAGE =
  /^(Failed to load resource|WebSocket connection to|Service Worker registration blocked)/;

function buildSignedInState(origin: string, user: TestUser) {
  const { token, ...session } = user.session;
  const localStorage = [
    { name: "roundbook.token", value: token },
    { name: "roundbook:v1:session:current", value: JSON.stringify(session) },
  ];
  return { cookies: [], origins: [{ origin, localStorage }] };
}

/** Call at the top of a test file. Starts a server with the exported web app, and Chromium. */
export async function startBrowserSuite(webAppDirectory = WEB_APP_DIRECTORY) {
  const browser = await launchChromium();
  after(() => browser.close());
  const server = await startTestServer({ webAppDirectory });

  /** Opens `path` on a device of its own. The test fails on any console error or warning. */
  async function openPage(
    test: TestContext,
    user: TestUser | undefined,
    path = "/",
    options: BrowserContextOptions = {},
  ): Promise<Page> {
    const context = await browser.newContext({
      baseURL: server.url,
      viewport: PHONE_VIEWPORT,
      locale: "en-US",
      timezoneId: "UTC",
      serviceWorkers: "block",
      storageState: user && buildSignedInState(server.url, user),
      ...options,
    });
    context.setDefaultTimeout(20_000);
    // Without the service worker, this keeps each route's script available offline.
    if (options.serviceWorkers !== "allow") {
      await context.route("**/app/_expo/**", (route) => {
        const { pathname } = new URL(route.request().url());
        return route.fulfill({
          path: join(webAppDirectory, decodeURIComponent(pathname.replace("/app", ""))),
        });
      });
    }
    const consoleProblems: string[] = [];
    context.on("weberror", (error) => consoleProblems.push(String(error.error().stack)));
    context.on("console", (message) => {
      if (["error", "warning"].includes(message.type()) && !NETWORK_MESSAGE.test(message.text())) {
        consoleProblems.push(message.text());
      }
    });
    test.after(async () => {
      await context.close();
      assert.deepEqual(consoleProblems, []);
    });
    const page = await context.newPage();
    await page.goto(`/app${path}`);
    return page;
  }

  return { server, openPage };
}
