import assert from "node:assert/strict";
import { test } from "node:test";
import { MAX_BODY_BYTES, MAX_OBJECT_KEYS } from "@roundbook/domain/request-limits";
import { startTestServer } from "../../apps/backend/testing/test-server.ts";

const server = await startTestServer();

async function sendRawLogin(body: string) {
  const response = await fetch(`${server.url}/auth/login`, {
    method: "POST",
    headers: { "content-type": "application/json" },
    body,
  });
  return { status: response.status, code: (await response.json()).code };
}

test("a body past the size limit answers 413", async () => {
  assert.deepEqual(await sendRawLogin(JSON.stringify({ account: "a".repeat(MAX_BODY_BYTES) })), {
    status: 413,
    code: "too_large",
  });
});

for (const [description, body] of Object.entries({
  "malformed JSON": "{",
  "an array": "[]",
  "deep nesting": `{"account":${"[".repeat(50_000)}${"]".repeat(50_000)}}`,
  "a NUL character": '{"companyCode":"a\\u0000","account":"a","password":"a"}',
  "a lone surrogate": '{"companyCode":"a\\ud800","account":"a","password":"a"}',
})) {
  test(`a body with ${description} answers 400`, async () => {
    assert.deepEqual(await sendRawLogin(body), { status: 400, code: "invalid" });
  });
}

test("an object past the key limit answers 400", async () => {
  const login = { companyCode: "a", account: "a", password: "a" };
  const body = JSON.stringify({ ...login, ...Array(MAX_OBJECT_KEYS).fill(0) });
  assert.deepEqual(await sendRawLogin(body), { status: 400, code: "invalid" });
});
