import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { test } from "node:test";

const { android, ios } = JSON.parse(
  execFileSync("npx", ["expo", "config", "--type", "introspect", "--json"], {
    cwd: new URL("../../apps/mobile", import.meta.url),
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    encoding: "utf8",
  }),
)._internal.modResults;

test("the Android manifest requests only network permissions", () => {
  const permissions = android.manifest.manifest["uses-permission"]
    .filter(({ $: attributes }) => attributes["tools:node"] !== "remove")
    .map(({ $: attributes }) => attributes["android:name"]);
  assert.deepEqual(permissions.sort(), [
    "android.permission.ACCESS_NETWORK_STATE",
    "android.permission.INTERNET",
  ]);
});

test("the iOS app requests no permission", () => {
  assert.deepEqual(
    Object.keys(ios.infoPlist).filter((key) => key.endsWith("UsageDescription")),
    [],
  );
});

test("the iOS app refuses plain HTTP", () => {
  assert.deepEqual(ios.infoPlist.NSAppTransportSecurity, { NSAllowsArbitraryLoads: false });
});
