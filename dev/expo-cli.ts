import { type ChildProcess, spawn } from "node:child_process";
import { createRequire } from "node:module";
import { fileURLToPath } from "node:url";

export const DEV_APP_DIRECTORY = fileURLToPath(new URL("mobile", import.meta.url));

/** Runs the Expo CLI on the dev entry, with no Expo account and no calls to Expo's servers. */
export function spawnExpo(
  commandArguments: string[],
  environment: NodeJS.ProcessEnv = {},
): ChildProcess {
  const cliPath = createRequire(import.meta.url).resolve("expo/bin/cli");
  return spawn(process.execPath, [cliPath, ...commandArguments], {
    cwd: DEV_APP_DIRECTORY,
    stdio: "inherit",
    env: {
      ...process.env,
      EXPO_OFFLINE: "1",
      // Metro cannot serve a lazy chunk from outside its project, and the app lies outside dev/mobile.
      EXPO_NO_METRO_LAZY: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_NO_TYPESCRIPT_SETUP: "1",
      ...environment,
    },
  });
}
