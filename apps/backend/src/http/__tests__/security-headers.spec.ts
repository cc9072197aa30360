import assert from "node:assert/strict";
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { after, test } from "node:test";
import { startTestServer } from "../../../testing/test-server.ts";

const LISTED_ORIGIN = "https://intranet.example";

const webAppDirectory = mkdtempSync(join(tmpdir(), "roundbook-web-"));
after(() => rmSync(webAppDirectory, { recursive: true }));
mkdirSync(join(webAppDirectory, "_expo"));
writeFileSync(join(webAppDirectory, "index.html"), "<!doctype html>");
writeFileSync(join(webAppDirectory, "_expo/entry-0123.js"), "");

const server = await startTestServer({ webAppDirectory });
const corsServer = await startTestServer({ environment: { CORS_ORIGINS: LISTED_ORIGIN } });

async function getHeader(path: string, name: string) {
  return (await server.anonymous.send("GET", path)).headers.get(name) ?? "";
}

async function getAllowedOrigin({ anonymous }: typeof server, origin: string) {
  const { headers } = await anonymous.send("GET", "/health", undefined, { origin });
  return headers.get("access-control-allow-origin");
}

test("the web app can run scripts from, and connect to, only its own origin", async () => {
  const directives = (await getHeader("/app/customers", "content-security-policy")).split(";");
  for (const expected of ["default-src 'none'", "script-src 'self'", "connect-src 'self'"]) {
    assert.ok(directives.includes(expected), expected);
  }
});

test("the web app cannot be framed", async () => {
  assert.match(await getHeader("/app", "content-security-policy"), /frame-ancestors 'none'/);
});

test("the content policy permits plain HTTP", async () => {
  assert.doesNotMatch(await getHeader("/app", "content-security-policy"), /upgrade-insecure/);
});

test("API responses and errors are not cacheable", async () => {
  for (const path of ["/health", "/users", "/missing"]) {
    assert.equal(await getHeader(path, "cache-control"), "no-store", path);
  }
});

test("hashed files are cached, and the page that names them is revalidated", async () => {
  assert.match(await getHeader("/app/_expo/entry-0123.js", "cache-control"), /immutable/);
  assert.match(await getHeader("/app", "cache-control"), /max-age=0/);
});

test("CORS is closed by default", async () => {
  assert.equal(await getAllowedOrigin(server, LISTED_ORIGIN), null);
});

test("CORS_ORIGINS allows only the listed origins", async () => {
  assert.equal(await getAllowedOrigin(corsServer, LISTED_ORIGIN), LISTED_ORIGIN);
  assert.equal(await getAllowedOrigin(corsServer, "https://other.example"), null);
});
