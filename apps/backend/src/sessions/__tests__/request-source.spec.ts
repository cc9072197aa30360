import assert from "node:assert/strict";
import { test } from "node:test";
import { describeUserAgent, normalizeAddress } from "../request-source.ts";

for (const [userAgent, expected] of Object.entries({
  "okhttp/4.12.0": "Roundbook app on Android",
  "Roundbook/1 CFNetwork/1568.100.1 Darwin/24.0.0": "Roundbook app on iOS",
  "Mozilla/5.0 (Windows NT 10.0; Win64; x64) Chrome/140.0 Safari/537.36 Edg/140.0":
    "Edge on Windows",
  "Mozilla/5.0 (Linux; Android 10; K) Chrome/140.0 Mobile Safari/537.36": "Chrome on Android",
  "Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X) Version/18.0 Safari/604.1":
    "Safari on iOS",
  "curl/8.5.0": undefined,
})) {
  test(`the user agent ${userAgent} is described as ${expected}`, () => {
    assert.equal(describeUserAgent(userAgent), expected);
  });
}

for (const [ip, expected] of Object.entries({
  "::ffff:192.0.2.1": "192.0.2.1",
  "fe80::1%eth0": "fe80::1",
  unknown: "0.0.0.0",
})) {
  test(`the address ${ip} is stored as ${expected}`, () => {
    assert.equal(normalizeAddress(ip), expected);
  });
}
