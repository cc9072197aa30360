import assert from "node:assert/strict";
import { readdirSync } from "node:fs";
import { basename, join } from "node:path";
import { test } from "node:test";
import type { Page } from "playwright-core";
import { waitUntil } from "../../apps/backend/testing/wait-until.ts";
import { assertAccessible } from "./support/accessibility.ts";
import { findButton, pressButton, signIn, waitForText } from "./support/actions.ts";
import { startBrowserSuite, WEB_APP_DIRECTORY } from "./support/browser-suite.ts";

const { server, openPage } = await startBrowserSuite();
const { owner } = await server.createCompany();

async function listLoadedScripts(page: Page) {
  const urls = await page.evaluate(() =>
    performance.getEntriesByType("resource").map(({ name }) => name),
  );
  const names = urls
    .filter((url) => url.endsWith(".js"))
    .map((url) => decodeURIComponent(basename(url)));
  return [...new Set(names)];
}

test("Sign-in loads only the entry scripts", async (t) => {
  const page = await openPage(t, undefined);
  await findButton(page, "Sign in").waitFor();
  const names = (await listLoadedScripts(page)).map((name) => name.replace(/-\w+\.js$/, ""));
  assert.deepEqual(names.sort(), ["__common", "__expo-metro-runtime", "index"]);
});

test("every screen's script loads after sign-in, without a tap", async (t) => {
  const page = await openPage(t, undefined);
  await signIn(page, owner);
  const expected = readdirSync(join(WEB_APP_DIRECTORY, "_expo/static/js/web"));
  await waitUntil(async () => (await listLoadedScripts(page)).length >= expected.length);
  assert.deepEqual((await listLoadedScripts(page)).sort(), expected.sort());
});

test("a screen whose script did not download opens after a restart", async (t) => {
  const page = await openPage(t, owner);
  await page.route("**/follow-ups-*.js", (route) => route.abort());
  // React logs the error that the boundary catches.
  await page.addInitScript(() => (console.error = () => undefined));
  await page.goto("/app/follow-ups");
  await waitForText(page, "This screen could not open");
  await assertAccessible(page, "error-screen");
  await page.unrouteAll();
  await pressButton(page, "Restart Roundbook");
  await waitForText(page, "Nothing due today");
});

test("a screen opened by a link has Home beneath it", async (t) => {
  const page = await openPage(t, owner, "/settings/profile");
  await pressButton(page, "Back");
  await waitForText(page, "Weighted pipeline");
});
